import {
  getChangedFields,
  getStoredEventValues,
  validateMaxAttendees,
  validateStart,
} from './eventForm';

const storedValues = getStoredEventValues({
  title: 'Social 5K',
  description: '',
  sport: 'run',
  startAt: '2027-01-09T09:00:00.123456Z',
  meetLat: 39.74,
  meetLng: -104.99,
  meetLabel: 'Boathouse steps',
  targetDistanceM: 5000,
  targetPaceSPerKm: 360,
  visibility: 'public',
  maxAttendees: 20,
});

test('an edited title is the only changed field', () => {
  expect(
    getChangedFields(storedValues, { ...storedValues, title: 'Fast 5K', includesLaterWeeks: true }),
  ).toEqual({ title: 'Fast 5K' });
});

test('an emptied limit is sent as null', () => {
  expect(getChangedFields(storedValues, { ...storedValues, maxAttendees: ' ' })).toEqual({
    maxAttendees: null,
  });
});

test('a start in the past is refused', () => {
  expect(validateStart(new Date(Date.now() - 1000))).toBe('Pick a time in the future.');
});

test.each(['0', '2.5', '1e3', 'ten', '10001'])('the limit %p is refused', (text) => {
  expect(validateMaxAttendees(text)).toBe('Enter between 1 and 10,000.');
});

test('a limit below the number going is refused', () => {
  expect(validateMaxAttendees('17', 18)).toBe('Enter between 18 and 10,000.');
});
