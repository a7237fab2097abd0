import { createUnitFormat } from './units';

const metric = createUnitFormat('km');
const imperial = createUnitFormat('mi');

test('carries rounded pace seconds into the minute', () => {
  expect(metric.formatPace(1498 / 5, 'run')).toBe('5:00');
});

test.each([60 / 0, 0 / 0, 0, null])('shows a dash for the pace %p of no distance', (pace) => {
  expect(metric.formatPace(pace, 'run')).toBe('–');
});

test('converts pace to minutes per mile', () => {
  expect(imperial.formatPaceWithUnit(300, 'run')).toBe('8:03 /mi');
});

test('shows speed instead of pace for a ride', () => {
  expect(metric.getPaceStat(144, 'ride')).toEqual({ label: 'Speed, km/h', value: '25.0' });
});

test('converts distance to miles', () => {
  expect(imperial.formatDistanceWithUnit(42_195)).toBe('26.22 mi');
});

test('converts elevation to feet', () => {
  expect(imperial.getElevationStat(1000)).toEqual({ label: 'Elevation, ft', value: '3,281' });
});

test.each([
  [10_000, '10 km'],
  [21_097.5, '21.1 km'],
])('shortens %d m to %s', (distanceM, expected) => {
  expect(metric.formatShortDistance(distanceM)).toBe(expected);
});
