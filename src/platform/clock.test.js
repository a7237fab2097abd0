import { Platform } from 'react-native';
import { createClock } from './clock';

jest.mock('expo', () => ({ requireNativeModule: () => ({ now: () => 5000 }) }));

afterEach(() => jest.restoreAllMocks());

test('iOS reads the native clock, which includes system sleep', () => {
  expect(createClock().getMonotonicTimeMs()).toBe(5000);
});

test('Android reads performance.now', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(performance, 'now').mockReturnValue(1234);

  expect(createClock().getMonotonicTimeMs()).toBe(1234);
});

test('wall time follows the device clock', () => {
  const clock = createClock();
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);

  expect(clock.getWallTimeMs()).toBe(1_800_000_000_000);
});
