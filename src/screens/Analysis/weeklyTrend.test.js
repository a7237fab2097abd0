import { sumTrendPeriods, trimLeadingWeeks } from './weeklyTrend';

function buildYear(lastDistancesKm) {
  const distancesKm = [...Array(52 - lastDistancesKm.length).fill(0), ...lastDistancesKm];
  return distancesKm.map((distanceKm) => ({
    sessionCount: Math.sign(distanceKm),
    distanceM: distanceKm * 1000,
    movingTimeS: distanceKm * 300,
  }));
}

test('trend periods leave out the current week', () => {
  const periods = sumTrendPeriods(buildYear([99, 10, 10, 10, 10, 20, 20, 20, 20, 1]));

  expect(periods).toMatchObject({ recent: { distanceM: 80_000 }, earlier: { distanceM: 40_000 } });
});

test('the chart starts at the first active week', () => {
  expect(trimLeadingWeeks(buildYear([5, ...Array(19).fill(0)]))).toHaveLength(20);
});

test('the chart has at least 12 weeks', () => {
  expect(trimLeadingWeeks(buildYear([5]))).toHaveLength(12);
});
