import { formatBadgeValue, formatLockedValue } from './badges';
import { createUnitFormat } from './units';

test.each([
  [21_097.5, 'distance', '13.1 mi'],
  [8849, 'elevation', '29,032 ft'],
  [1450, 'time', '24:10'],
  [1, 'weeks', '1 week'],
  [1200, 'sessions', '1,200 sessions'],
])('formats %d in %s as %s for a user of miles', (value, unit, expected) => {
  expect(formatBadgeValue(value, unit, createUnitFormat('mi'))).toBe(expected);
});

test('a distance just below its target does not read as the target', () => {
  const badge = { value: 9996, target: 10_000, unit: 'distance' };

  expect(formatLockedValue(badge, createUnitFormat('km'))).toBe('9.99 km');
});
