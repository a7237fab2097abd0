import { formatLaterMonth, formatNextGroupRun } from './events';

const FRIDAY_EVENING = new Date('2027-01-08T18:00');

test.each([
  ['2027-01-08T19:00', 'Ride today'],
  ['2027-01-09T06:00', 'Ride tomorrow'],
  ['2027-01-14T06:00', 'Ride on Thursday'],
  ['2027-01-15T06:00', 'Ride on 15 Jan'],
])('on a Friday, a ride at %s is "%s"', (startAt, expected) => {
  expect(formatNextGroupRun({ sport: 'ride', startAt }, FRIDAY_EVENING)).toBe(expected);
});

test('the month is named only when the day number alone is ambiguous', () => {
  expect(formatLaterMonth('2027-02-01T09:00', FRIDAY_EVENING)).toBeNull();
  expect(formatLaterMonth('2027-02-09T09:00', FRIDAY_EVENING)).toBe('Feb 2027');
});
