import { MAX_DURATION_MS, MAX_POINT_COUNT } from '../limits';
import { MODES } from '../modes';
import { ZERO_TOTALS } from '../points';
import { buildTrack } from '../segments';

const TOTAL_KEYS = Object.keys(ZERO_TOTALS);

function arePointsOrdered(points) {
  return points.every((point, index) => {
    const previous = points[index - 1] ?? { t: -1, ...ZERO_TOTALS };
    return point.t > previous.t && TOTAL_KEYS.every((key) => point[key] >= previous[key]);
  });
}

function areModeChangesValid(modeChanges) {
  return (
    modeChanges.length > 0 &&
    modeChanges.every(
      ({ mode, startS }, index) =>
        MODES.includes(mode) && startS >= (modeChanges[index - 1]?.startS ?? 0),
    )
  );
}

/**
 * Rebuilds the `Track` of a session that Paceflock exported, because measuring it again would
 * smooth it twice. Returns null for any other leg, and for one whose points were added or removed.
 */
export function restoreTrack({ exported, lines }) {
  if (!exported) return null;
  const { startedAt, endedAt, pointCount, modeChanges } = exported;
  const durationMs = endedAt - startedAt;
  const points = lines.flatMap((line) =>
    line.map(({ totals, ...fix }, index) => ({
      ...fix,
      ...totals,
      t: fix.t - startedAt,
      startsLine: index === 0,
    })),
  );
  const isUnchanged =
    points.length === pointCount &&
    points.at(-1).t <= durationMs &&
    arePointsOrdered(points) &&
    areModeChangesValid(modeChanges);
  if (!isUnchanged || pointCount > MAX_POINT_COUNT || durationMs > MAX_DURATION_MS) return null;
  return { ...buildTrack(points, modeChanges, Math.ceil(durationMs / 1000)), startedAt };
}
