import { sumField } from '../../track/sumField';
import { getMonth, matchesFilter } from './sessionView';

/** The row of `GET /session-totals` that adds `session`, or with a `sign` of -1 subtracts it. */
function toTotalsRow(session, sign) {
  return {
    month: getMonth(session),
    sport: session.sport,
    sessionCount: sign,
    distanceM: sign * session.distanceM,
    movingTimeS: sign * session.movingTimeS,
    elevGainM: sign * session.elevGainM,
  };
}

/** Returns `rows` as they would be if `addedSessions` replaced `removedSessions`. */
export function adjustTotals(rows, { removedSessions, addedSessions }) {
  return [
    ...rows,
    ...removedSessions.map((session) => toTotalsRow(session, -1)),
    ...addedSessions.map((session) => toTotalsRow(session, 1)),
  ];
}

export function sumTotals(rows, filter) {
  const matchingRows = rows.filter((row) => matchesFilter(row, filter));
  // Subtraction can leave a rounding error below zero, which would be formatted as "-0".
  const getTotal = (name) => Math.max(0, sumField(matchingRows, name));
  return {
    sessionCount: getTotal('sessionCount'),
    distanceM: getTotal('distanceM'),
    movingTimeS: getTotal('movingTimeS'),
    elevGainM: getTotal('elevGainM'),
  };
}

/** The totals of each month that has a session of `sport`, newest first. */
export function listMonthTotals(rows, sport) {
  return [...new Set(rows.map(({ month }) => month))]
    .sort()
    .reverse()
    .map((month) => ({ month, ...sumTotals(rows, { sport, month }) }))
    .filter(({ sessionCount }) => sessionCount > 0);
}
