import { StatRow } from '../../components/StatRow';
import { useUnitFormat } from '../../format/useUnitFormat';
import { getAveragePaceSPerKm } from '../../recording/recorderState';
import { spacing } from '../../theme/metrics';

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
