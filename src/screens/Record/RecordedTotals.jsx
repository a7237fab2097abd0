import { StatRow } from '../../components/StatRow';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';
import { getAveragePaceSPerKm } from '../../track/pace';

export function RecordedTotals({ state }) {
  const { getDistanceStat, getTimeStat, getPaceStat } = useUnitFormat();
  return (
    <StatRow
      stats={[
        getDistanceStat(state.distanceM),
        getTimeStat(state.movingTimeS),
        getPaceStat(getAveragePaceSPerKm(state), state.mode),
      ]}
      style={{ marginVertical: spacing.sm }}
    />
  );
}
