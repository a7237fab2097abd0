import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('%s plays %s', (kind, expectedType) => {
  haptics.trigger(kind);

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType);
});
