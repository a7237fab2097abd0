import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../platformContext';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/tone';
import { Avatar } from '../Avatar';
import { showToast } from '../state/toast';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const AVATAR_SIZE = 104;

/** The avatar of `user`, pressed to pick a photo. `value` is the picked file or null. */
export function AvatarField({ user, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { imagePicker } = usePlatform();

  async function pickPhoto() {
    try {
      const file = await imagePicker.pickImage();
      if (file) onChange(file);
    } catch {
      showToast(t('profile.photoUnavailable'), 'error');
    }
  }

  return (
    <Touchable onPress={pickPhoto} style={styles.field}>
      <View>
        <Avatar user={user} size={AVATAR_SIZE} />
        {!user.displayName.trim() && !user.avatarUrl && (
          <View style={styles.cover}>
            <UserRound size={44} color={colors.white} />
          </View>
        )}
        {value && <Image source={{ uri: value.uri }} style={styles.cover} />}
        <View style={styles.cameraBadge}>
          <Camera size={16} color={colors.white} />
        </View>
      </View>
      <Text variant="label" color="accent">
        {t(value || user.avatarUrl ? 'profile.changePhoto' : 'profile.addPhoto')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  cover: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
  },
  cameraBadge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: spacing.sm,
    borderWidth: 3,
    borderColor: palette.page,
    borderRadius: radii.full,
    backgroundColor: colors.ink,
  },
}));
