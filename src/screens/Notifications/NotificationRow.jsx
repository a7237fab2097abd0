import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flame from 'lucide-react-native/icons/flame';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { formatTimeAgo } from '../../format/dates';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/tone';

const PICTURE_SIZE = 44;

const TILES_BY_KIND = {
  cheer: { icon: Flame },
  comment: { icon: MessageCircle },
  crew: { icon: Users },
  event_cancelled: { icon: CalendarX, color: 'danger' },
  event_changed: { icon: CalendarClock, color: 'warning' },
  event_scheduled: { icon: CalendarPlus, color: 'success' },
  route: { icon: Route },
};

function NotificationPicture({ notification: { actor, kind } }) {
  const styles = useStyles();
  const tile = TILES_BY_KIND[kind] ?? { icon: Bell };
  if (!actor) return <IconTile {...tile} size={PICTURE_SIZE} />;
  return (
    <View>
      <Avatar user={actor} size={PICTURE_SIZE} />
      <View style={styles.kindBadge}>
        <IconTile {...tile} size={22} />
      </View>
    </View>
  );
}

export function NotificationRow({ notification, isUnread, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { actor, title, body, createdAt } = notification;
  return (
    <Card onPress={onPress} style={[styles.row, !isUnread && styles.readRow]}>
      <NotificationPicture notification={notification} />
      <View style={styles.texts}>
        <Text variant={actor ? 'body' : 'row'} numberOfLines={3}>
          {actor && <Text variant="row">{`${actor.displayName} `}</Text>}
          {title}
        </Text>
        {Boolean(body) && (
          <Text variant="caption" color="muted" numberOfLines={3}>
            {body}
          </Text>
        )}
        <Text variant="captionStrong" color={isUnread ? 'accent' : 'muted'}>
          {formatTimeAgo(createdAt)}
        </Text>
      </View>
      {isUnread && <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.md },
  readRow: { borderColor: 'transparent', backgroundColor: 'transparent' },
  texts: { flex: 1, gap: 2 },
  kindBadge: {
    position: 'absolute',
    right: -8,
    bottom: -11,
    padding: 2,
    borderRadius: 9,
    backgroundColor: palette.card,
  },
  dot: {
    width: 10,
    height: 10,
    margin: 5,
    borderRadius: radii.full,
    backgroundColor: palette.accentGraphic,
  },
}));
