import { useTranslation } from 'react-i18next';
import { AgendaRow } from '../../components/AgendaRow';
import { Tag } from '../../components/Tag';
import { getEventPhase, getMeetingPoint, getRemainingCapacity } from '../../data/events';
import { formatTime } from '../../format/dates';
import { formatDistanceAway, formatLaterMonth } from '../../format/events';
import { joinShortDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';

export const EVENT_ROW_HEIGHT = 65;

const MAX_DETAIL_COUNT = 3;
const TAG_COLORS = { cancelled: 'danger', started: 'accent', going: 'success', full: 'warning' };

function getTagName(event) {
  const phase = getEventPhase(event);
  if (phase !== 'scheduled') return phase;
  if (event.going) return 'going';
  return getRemainingCapacity(event) === 0 ? 'full' : null;
}

function formatEventDetails(details) {
  return joinShortDetails(...details.filter(Boolean).slice(0, MAX_DETAIL_COUNT));
}

/** With the user's `position`, it shows how far away the event is instead of how long it is. */
export function EventRow({ event, position, ...rowProps }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const tagName = getTagName(event);
  const isScheduled = event.status === 'scheduled';
  const distanceAway = formatDistanceAway(getMeetingPoint(event), position, unitFormat);
  const hasRoomForCount = !(tagName && distanceAway);
  const details = [
    event.sport !== 'run' && t(`common.sports.${event.sport}`),
    formatLaterMonth(event.startAt),
    formatTime(event.startAt),
    distanceAway ?? unitFormat.formatShortDistance(event.targetDistanceM),
    isScheduled &&
      hasRoomForCount &&
      event.goingCount > 0 &&
      t('events.goingCount', { count: event.goingCount }),
  ];
  return (
    <AgendaRow
      date={event.startAt}
      sport={event.sport}
      title={event.title}
      subtitle={formatEventDetails(details)}
      trailing={tagName && <Tag title={t(`events.tags.${tagName}`)} color={TAG_COLORS[tagName]} />}
      isPast={!isScheduled}
      {...rowProps}
    />
  );
}
