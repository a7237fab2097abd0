import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HighlightTile } from '../../components/session/HighlightTile';
import { formatNumber, formatOrdinal, MISSING_VALUE } from '../../format/numbers';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';

function RankTile({ rank, sport }) {
  const { t } = useTranslation();
  if (!rank) return <HighlightTile value={MISSING_VALUE} caption={t('summary.rank.none')} />;
  const { position, sessionCount } = rank;
  return (
    <HighlightTile
      value={formatOrdinal(position)}
      caption={t(`summary.rank.${sport}`, {
        count: sessionCount,
        total: formatNumber(sessionCount),
      })}
    />
  );
}

export function Highlights({ session }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  return (
    <View style={styles.tiles}>
      <RankTile rank={session.rank} sport={session.sport} />
      <HighlightTile
        value={unitFormat.formatElevationWithUnit(session.elevGainM)}
        caption={t('summary.elevationGain')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
