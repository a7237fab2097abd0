import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { radii, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { useAnnouncement } from '../useAnnouncement';

/** An inline message. `color` is `accent`, `success`, `warning` or `danger`. */
export function Notice({ icon: Icon = CircleAlert, color = 'warning', message, action, style }) {
  const palette = usePalette();
  const isAlert = color === 'danger';
  useAnnouncement(isAlert && message);
  return (
    <View style={[styles.notice, { backgroundColor: palette[`${color}Fill`] }, style]}>
      <Icon size={18} color={palette[color]} />
      <Text
        role={isAlert ? 'alert' : undefined}
        variant="captionStrong"
        color={color}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <TextButton color="text" {...action} />}
    </View>
  );
}

/** The reason that an action failed, or nothing while `error` is null. */
export function ErrorNotice({ error, ...noticeProps }) {
  if (!error) return null;
  return <Notice color="danger" message={getErrorMessage(error)} {...noticeProps} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.row,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
