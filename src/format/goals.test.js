import {
  formatDailyRate,
  formatDistanceGap,
  formatPaceGap,
  formatProgress,
  formatWeekRange,
  getDistanceStatus,
  getPercent,
} from './goals';
import { createUnitFormat } from './units';

const KM = createUnitFormat('km');
const MI = createUnitFormat('mi');
const GOAL = {
  distanceTargetM: 40_000,
  distanceM: 33_200,
  dailyDistancesM: [0, 0, 0, 0, 33_200, 0, 0],
};

test('a goal that is 4 m short does not look met', () => {
  expect([formatProgress(9996, KM), formatDistanceGap(4, KM), getPercent(9996, 10_000)]).toEqual([
    '9.9',
    '0.1 km',
    99,
  ]);
});

test('an exact gap in miles is not rounded up', () => {
  expect(formatDistanceGap(10 * 1609.34 - 5.8 * 1609.34, MI)).toBe('4.2 mi');
});

test('the pace gap follows the units', () => {
  const goal = { paceSPerKm: 348, paceTargetSPerKm: 330 };

  expect([formatPaceGap(goal, KM), formatPaceGap(goal, MI)]).toEqual(['18 s /km', '29 s /mi']);
});

test.each([
  [4, '3.4 km a day gets you there'],
  [5, '3.4 km a day gets you there'],
  [6, 'Last day of the week'],
])('the daily rate on day %d', (todayIndex, expected) => {
  expect(formatDailyRate(GOAL, todayIndex, KM)).toBe(expected);
});

test.each([
  [5, 'onTrack'],
  [6, 'behind'],
])('the status on day %d is %s', (todayIndex, expected) => {
  expect(getDistanceStatus(GOAL, todayIndex)).toBe(expected);
});

test.each([
  ['2027-01-04', '4–10 January'],
  ['2026-12-28', '28 Dec–3 Jan'],
])('the week of %s is %s', (weekStart, expected) => {
  expect(formatWeekRange(weekStart)).toBe(expected);
});
