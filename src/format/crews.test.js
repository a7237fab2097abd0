import { formatPresence } from './crews';

test.each([
  [{ mode: 'run', since: '2027-01-08T07:59:30Z' }, 'Running'],
  [{ mode: 'walk', since: '2027-01-08T08:03:00Z' }, 'Walking'],
  [{ mode: 'ride', since: '2027-01-08T06:55:00Z' }, 'Riding · 1 h 5 min'],
  [{ mode: 'run', since: '2027-01-08T07:36:00Z', isPaused: true }, 'Paused · 24 min'],
])('formats %j as %j at 08:00', (presence, expected) => {
  expect(formatPresence(presence, new Date('2027-01-08T08:00:00Z'))).toBe(expected);
});
