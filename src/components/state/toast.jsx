import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { colors, palettes } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';
import { Text } from '../Text';

function ToastMessage({ icon: Icon, iconColor, message }) {
  return (
    <View style={styles.toast}>
      <Icon size={20} color={iconColor} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <ToastMessage icon={CircleCheck} iconColor={palettes.dark.success} message={text1} />
    ),
  error: ({ text1, isVisible }) =>
    isVisible && (
      <ToastMessage icon={CircleAlert} iconColor={palettes.dark.danger} message={text1} />
    ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} visibilityTime={3000} />;
}

/** `type` is `success` or `error`. A toast is hidden by an open sheet; use `Notice` there. */
export function showToast(message, type = 'success') {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), 'error');
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '92%',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.slate,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  message: { flexShrink: 1, color: colors.white },
});
