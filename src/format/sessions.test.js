import { formatImprovement, getSessionTitle } from './sessions';

describe('getSessionTitle', () => {
  test.each([
    ['03:59', 'run', 'Night run'],
    ['06:42', 'run', 'Morning run'],
    ['12:00', 'walk', 'Afternoon walk'],
    ['21:59', 'ride', 'Evening ride'],
  ])('names an untitled session after its local start of %s', (time, sport, expected) => {
    expect(getSessionTitle({ title: '', sport, localStartedAt: `2027-01-08T${time}:00` })).toBe(
      expected,
    );
  });

  test('prefers the stored title', () => {
    expect(getSessionTitle({ title: 'Tempo' })).toBe('Tempo');
  });
});

describe('formatImprovement', () => {
  test('equals the difference of the displayed times', () => {
    expect(formatImprovement({ previousTimeS: 1500.4, timeS: 1449.6 })).toBe('−0:50');
  });

  test('never shows a zero improvement', () => {
    expect(formatImprovement({ previousTimeS: 1500.3, timeS: 1500.1 })).toBe('< 1 s');
  });
});
