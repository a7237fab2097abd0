import { getDistanceFractionDigits } from '../../format/sessions';
import { useUnitFormat } from '../../format/useUnitFormat';
import { StatRow } from '../StatRow';

/** The distance, time, and pace or speed of a session. */
export function SessionStats({ session, fontSize }) {
  const unitFormat = useUnitFormat();
  return (
    <StatRow
      fontSize={fontSize}
      stats={[
        unitFormat.getDistanceStat(session.distanceM, getDistanceFractionDigits(session)),
        unitFormat.getTimeStat(session.movingTimeS),
        unitFormat.getPaceStat(session.avgPaceSPerKm, session.sport),
      ]}
    />
  );
}
