import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

/** @type {import('./types').Platform['haptics']} */
export const haptics = {
  trigger: (kind) => HapticFeedback.trigger(FEEDBACK_TYPES[kind]),
};
