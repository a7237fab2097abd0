import { formatDuration, formatNumber, formatOrdinal } from './numbers';

test.each([
  [0, '0:00'],
  [59.5, '1:00'],
  [1450, '24:10'],
  [3599.6, '1:00:00'],
  [45_296, '12:34:56'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test('groups thousands', () => {
  expect(formatNumber(1234.5, 1)).toBe('1,234.5');
});

test.each([
  [1, '1st'],
  [2, '2nd'],
  [4, '4th'],
  [11, '11th'],
  [23, '23rd'],
  [112, '112th'],
])('formats rank %d as %s', (rank, expected) => {
  expect(formatOrdinal(rank)).toBe(expected);
});
