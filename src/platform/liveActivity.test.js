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

test('end calls the module without a start, for an activity of an earlier process', async () => {
  await createLiveActivity().end();

  expect(nativeModule.end).toHaveBeenCalledTimes(1);
});

test('Android does not load the module', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createLiveActivity().start(CONTENT);

  expect(requireNativeModule).not.toHaveBeenCalled();
});
