import { isCelebrated } from './isCelebrated';

const NOW_MS = Date.parse('2027-01-08T08:00:00Z');

test.each([
  ['phone', '2027-01-08T07:00:00Z', true],
  ['import', '2027-01-08T07:00:00Z', false],
  ['phone', '2027-01-07T07:00:00Z', false],
])('source %s with endedAt %s gives %s', (source, endedAt, expected) => {
  expect(isCelebrated({ source, endedAt }, NOW_MS)).toBe(expected);
});
