import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../format/text';
import { usePlatform } from '../platformContext';
import { avatarColors, colors } from '../theme/colors';
import { radii } from '../theme/metrics';
import { usePalette } from '../theme/tone';
import { Text } from './Text';

function getAvatarColor(name) {
  const hash = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return avatarColors[hash % avatarColors.length];
}

/**
 * The photo of `user` (`{ displayName, avatarUrl }`) over their initials, which show until it
 * loads. `isActive` adds the green ring of someone who is out now.
 */
export function Avatar({ user, size = 38, radius = radii.full, isActive = false }) {
  const { config } = usePlatform();
  const { displayName, avatarUrl } = user;
  const backgroundColor = getAvatarColor(displayName);
  const fontSize = Math.max(12, size * 0.36);
  return (
    <View aria-hidden style={isActive && styles.activeRing}>
      <View
        style={[
          styles.avatar,
          { width: size, height: size, borderRadius: radius, backgroundColor },
        ]}
      >
        <Text
          variant="row"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3, color: colors.white }}
        >
          {getInitials(displayName)}
        </Text>
        {Boolean(avatarUrl) && (
          <Image
            source={{ uri: config.apiUrl + avatarUrl }}
            recyclingKey={avatarUrl}
            transition={150}
            style={styles.photo}
          />
        )}
      </View>
    </View>
  );
}

/** Overlapping avatars of `users`, outlined in the color of the surface behind them. */
export function AvatarStack({ users, size = 30, surface = 'card' }) {
  const palette = usePalette();
  return (
    <View style={styles.stack}>
      {users.map((user, index) => (
        <View
          key={index}
          style={[styles.stacked, { borderColor: palette[surface] }, index > 0 && styles.overlap]}
        >
          <Avatar user={user} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  photo: { position: 'absolute', width: '100%', height: '100%' },
  activeRing: { padding: 2, borderWidth: 2, borderColor: colors.green, borderRadius: radii.full },
  stack: { flexDirection: 'row' },
  stacked: { borderWidth: 2, borderRadius: radii.full },
  overlap: { marginLeft: -8 },
});
