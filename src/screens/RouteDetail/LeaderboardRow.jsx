import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Medal } from '../../components/Medal';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDuration, formatNumber, formatOrdinal } from '../../format/numbers';
import { palettes } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

const METALS_BY_RANK = { 1: 'gold', 2: 'cobalt', 3: 'graphite' };
const MEDAL_SIZE = 28;

/** An entry, which opens the session that set its time. */
export function LeaderboardRow({ entry: { rank, user, timeS, sessionId }, isOwn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = isOwn ? t('common.you') : user.displayName;
  const time = formatDuration(timeS);
  const metal = METALS_BY_RANK[rank];
  return (
    <Touchable
      label={t('routes.leaderboard.entry', { rank: formatOrdinal(rank), name, time })}
      onPress={() => navigation.navigate(isOwn ? 'SessionSummary' : 'SharedSession', { sessionId })}
      style={[styles.row, isOwn ? styles.ownRow : styles.otherRow]}
    >
      <View style={styles.rank}>
        {metal ? (
          <Medal text={String(rank)} shape="circle" metal={metal} size={MEDAL_SIZE} fontSize={12} />
        ) : (
          <Text variant="label" color={isOwn ? 'text' : 'muted'} isTabular>
            {formatNumber(rank)}
          </Text>
        )}
      </View>
      <Avatar user={user} size={32} />
      <Text variant="row" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="button" isTabular>
        {time}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.md,
  },
  otherRow: { borderBottomWidth: 1, borderColor: palettes.dark.border },
  ownRow: {
    marginTop: -1,
    borderRadius: radii.row,
    backgroundColor: palettes.dark.accentFill,
  },
  rank: { minWidth: MEDAL_SIZE, alignItems: 'center' },
  name: { flex: 1 },
});
