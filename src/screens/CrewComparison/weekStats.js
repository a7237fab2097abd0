import { formatNumber, MISSING_VALUE } from '../../format/numbers';
import { i18n } from '../../i18n/i18n';

/** From this many kilometers or miles on, a crew's total has no fraction. */
const WHOLE_TOTAL_THRESHOLD = 100;

/** The `StatRow` figures of a crew's week. `totals` is undefined while it loads. */
export function getWeekStats(totals, { unitFormat, sport, labelKeys }) {
  const { distanceUnit, unitLengthM, formatDistance, formatPace, getPaceUnit } = unitFormat;
  const fractionDigits = totals?.distanceM >= WHOLE_TOTAL_THRESHOLD * unitLengthM ? 0 : 1;
  return [
    {
      label: i18n.t(labelKeys.distance, { unit: distanceUnit }),
      value: totals ? formatDistance(totals.distanceM, fractionDigits) : MISSING_VALUE,
    },
    {
      label: i18n.t('crews.detail.sessions'),
      value: totals ? formatNumber(totals.sessionCount) : MISSING_VALUE,
    },
    {
      label: i18n.t(labelKeys.best, { unit: getPaceUnit(sport) }),
      value: formatPace(totals?.bestPaceSPerKm, sport),
    },
  ];
}
