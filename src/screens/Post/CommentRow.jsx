import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { ErrorNotice } from '../../components/state/Notice';
import { useIsOnline } from '../../components/state/useIsOnline';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatTimeAgo } from '../../format/dates';
import { MIN_TARGET_SIZE, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';

const AVATAR_SIZE = 38;

/** @param {{ comment: import('../../data/feed/postView').Comment }} props */
export function CommentRow({ comment, onOpenAthlete, onOpenMenu, onRetry }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isOnline = useIsOnline();
  const { user, text, createdAt, isUnsent, syncError } = comment;

  function getStatusText() {
    if (syncError) return t('feed.comments.rejected');
    if (isUnsent) return t(isOnline ? 'feed.comments.sending' : 'feed.comments.waiting');
    return formatTimeAgo(createdAt);
  }

  return (
    <Row role="listitem" gap={6} style={styles.row}>
      <Touchable label={user.displayName} onPress={onOpenAthlete} style={styles.target}>
        <Avatar user={user} size={AVATAR_SIZE} />
      </Touchable>
      <View style={styles.texts}>
        <Row style={styles.heading}>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {user.displayName}
          </Text>
          <Text variant="caption" color="muted">
            {getStatusText()}
          </Text>
        </Row>
        <Text selectable>{text}</Text>
        <ErrorNotice error={syncError} action={{ title: t('common.retry'), onPress: onRetry }} />
      </View>
      <Touchable
        label={t('feed.comments.menu', { name: user.displayName })}
        onPress={onOpenMenu}
        style={[styles.target, styles.menuButton]}
      >
        <Ellipsis size={18} color={palette.muted} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: 10 },
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  texts: { flex: 1, gap: 2 },
  heading: { paddingRight: spacing.xxl },
  name: { flexShrink: 1 },
  menuButton: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', paddingTop: 10 },
});
