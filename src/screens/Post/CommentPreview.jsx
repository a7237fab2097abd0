import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getFirstName } from '../../format/text';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/tone';

export function CommentPreview({ comment, onPress }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.preview}>
      <Text variant="caption" color="muted" numberOfLines={2}>
        <Text variant="captionStrong">{`${getFirstName(comment.user.displayName)}: `}</Text>
        {comment.text}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  preview: {
    marginHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
}));
