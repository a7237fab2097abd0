import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { createLiveActivity } from './liveActivity';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const CONTENT = { mode: 'run', isPaused: false, movingTimeS: 60 };
const nativeModule = { start: jest.fn(), update: jest.fn(), end: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  requireNativeModule.mockReturnValue(nativeModule);
});

test.each(['start', 'update'])('%s passes the content to the module', async (methodName) => {
  await createLiveActivity()[methodName](CONTENT);

  expect(nativeModule[methodName]).toHaveBeenCalledWith(CONTENT);
});

test('end waits for a start in progress', async () => {
  const completedCalls = [];
  nativeModule.start.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    completedCalls.push('start');
  });
  nativeModule.end.mockImplementation(async () => completedCalls.push('end'));
  const liveActivity = createLiveActivity();

  await Promise.all([liveActivity.start(CONTENT), liveActivity.end()]);

  expect(completedCalls).toEqual(['start', 'end']);
});

test('a failed call does not block the next one', async () => {
  nativeModule.start.mockRejectedValue(new Error('The app is in the background'));
  const liveActivity = createLiveActivity();

  await expect(liveActivity.start(CONTENT)).rejects.toThrow('background');
  await liveActivity.end();

  expect(nativeModule.end).toHaveBeenCalledTimes(1);
});

test('Android does not load the module', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createLiveActivity().start(CONTENT);

  expect(requireNativeModule).not.toHaveBeenCalled();
});
