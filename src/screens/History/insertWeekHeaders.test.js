import { insertWeekHeaders } from './insertWeekHeaders';

function listWeeks(localDates, options) {
  const sessions = localDates.map((localDate) => ({ id: localDate, localDate, distanceM: 5000 }));
  return insertWeekHeaders(sessions, options).filter(({ isWeek }) => isWeek);
}

test('sums a week that spans two years', () => {
  expect(listWeeks(['2027-01-02', '2026-12-31'], { isComplete: true })).toMatchObject([
    { weekStart: '2026-12-28', distanceM: 10_000 },
  ]);
});

test('omits the distance of a week that may continue on the next page', () => {
  expect(listWeeks(['2026-03-02', '2026-03-01'], { isComplete: false })).toMatchObject([
    { weekStart: '2026-03-02', distanceM: 5000 },
    { weekStart: '2026-02-23', distanceM: null },
  ]);
});
