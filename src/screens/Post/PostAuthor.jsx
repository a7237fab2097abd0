import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../data/hooks/clock';
import { formatTimeAgo } from '../../format/dates';
import { joinDetails } from '../../format/text';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

export function PostAuthor({ post: { user, session, createdAt, crewName } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The card is memoized, so its age would otherwise never change.
  useNow();
  return (
    <Touchable
      onPress={() => navigation.navigate('Athlete', { userId: user.id })}
      style={styles.author}
    >
      <Avatar user={user} />
      <View style={styles.texts}>
        <Text variant="row" isDense numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="caption" isDense numberOfLines={1} style={styles.details}>
          {joinDetails(t(`common.sports.${session.sport}`), formatTimeAgo(createdAt), crewName)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  author: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
  },
  texts: { flexShrink: 1 },
  // The muted color would lose its contrast over a road.
  details: { opacity: 0.78 },
});
