import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/metrics';
import { createStylesHook, usePalette } from '../../theme/tone';
import { Touchable } from '../Touchable';
import { TextField } from './TextField';

const DEBOUNCE_DELAY_MS = 250;

/** The trimmed `text` once typing has paused. An empty text applies at once. */
export function useDebouncedSearch(text) {
  const trimmedText = text.trim();
  const [search, setSearch] = useState(trimmedText);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(trimmedText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [trimmedText]);
  return trimmedText && search;
}

export function SearchField({ value, onChange, ...textFieldProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextField
      isLabelHidden
      icon={Search}
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      boxStyle={styles.box}
      trailing={
        value !== '' && (
          <Touchable label={t('common.clear')} onPress={() => onChange('')} style={styles.clear}>
            <X size={18} color={palette.muted} />
          </Touchable>
        )
      }
      {...textFieldProps}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  box: { borderColor: palette.border, borderRadius: radii.full, backgroundColor: palette.card },
  clear: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    marginRight: -spacing.md,
  },
}));
