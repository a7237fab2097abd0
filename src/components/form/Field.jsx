import { View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/tone';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** The `label` above a form control, and its `error` or `hint` beneath. */
export function Field({ label, error, hint, style, children }) {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text aria-hidden variant="captionStrong" color="muted">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="captionStrong" color="danger">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** `box` and its states give every kind of control the same frame. */
export const useFieldStyles = createStylesHook((palette) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.row,
    backgroundColor: palette.fill,
  },
  focusedBox: { borderColor: palette.accentGraphic },
  invalidBox: { borderColor: palette.danger },
}));
