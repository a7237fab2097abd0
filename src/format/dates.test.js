import { formatDay, formatTimeAgo, getWeekStart } from './dates';

const NOW = new Date(2027, 0, 8, 9, 0);

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-03', 'Sun 3 Jan'],
  ['2026-12-12', '12 Dec 2026'],
])('formats the day %s as %s', (date, expected) => {
  expect(formatDay(date, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08T09:05', 'Just now'],
  ['2027-01-08T08:48', '12 min ago'],
  ['2027-01-07T22:00', '11 h ago'],
  ['2027-01-07T08:00', 'Yesterday'],
])('formats the age of %s as %s', (time, expected) => {
  expect(formatTimeAgo(time, NOW)).toBe(expected);
});

test('starts the week of a Sunday on the Monday before, across a year', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});
