import { getCopiedPlanValues, getNewPlanValues, validateStart } from './planForm';

const NOW = new Date('2027-01-08T23:10');

test.each([
  ['2027-01-12', '2027-01-12T07:00'],
  ['2027-01-08', '2027-01-09T01:00'],
  ['2026-12-01', '2027-01-09T01:00'],
])('a new plan for %s starts at %s', (date, expected) => {
  expect(getNewPlanValues(date, NOW).startAt).toEqual(new Date(expected));
});

test.each([
  ['2026-12-22T18:30', '2027-01-12T18:30'],
  ['2027-01-20T07:00', '2027-01-27T07:00'],
])('a copy of a plan at %s starts at %s', (startAt, expected) => {
  expect(getCopiedPlanValues({ startAt }, NOW).startAt).toEqual(new Date(expected));
});

test('a past start is valid only when it is unchanged', () => {
  const startAt = new Date('2027-01-08T07:00');

  expect(validateStart(startAt, { now: NOW })).toBe('Pick a time in the future.');
  expect(validateStart(startAt, { now: NOW, storedStartAt: startAt.toISOString() })).toBe(true);
});

test('a start past the limit names the limit', () => {
  expect(validateStart(new Date('2033-01-01T07:00'), { now: NOW })).toBe(
    'Pick a date within 5 years.',
  );
});
