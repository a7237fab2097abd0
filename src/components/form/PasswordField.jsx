import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';
import { Touchable } from '../Touchable';
import { TextField } from './TextField';

/** A password that can be revealed. `isNew` lets the system suggest and save one. */
export function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isRevealed, setIsRevealed] = useState(false);
  const RevealIcon = isRevealed ? EyeOff : Eye;
  return (
    <TextField
      icon={Lock}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <Touchable
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        >
          <RevealIcon size={18} color={palette.muted} />
        </Touchable>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  revealButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    marginRight: -spacing.md,
  },
});
