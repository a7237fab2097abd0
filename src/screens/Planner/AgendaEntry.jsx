import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { AgendaRow } from '../../components/AgendaRow';
import { IconButton } from '../../components/IconButton';
import { Tag } from '../../components/Tag';
import { getRecordParams } from '../../data/plans/planView';
import { formatTime } from '../../format/dates';
import { formatLaterMonth } from '../../format/events';
import { formatPlanTargets, getPlanTitle } from '../../format/plans';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { EventRow } from '../Events/EventRow';

const STATUS_TAGS = {
  upcoming: { color: 'accent' },
  done: { color: 'success', icon: Check },
  missed: { color: 'neutral' },
};

export function PlanStatusTag({ status }) {
  const { t } = useTranslation();
  return <Tag title={t(`plans.status.${status}`)} {...STATUS_TAGS[status]} />;
}

function PlanEntry({ entry: plan, now, isSelected }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitFormat = useUnitFormat();
  const title = getPlanTitle(plan);
  const isUpcoming = plan.status === 'upcoming';
  const isDueToday = isUpcoming && isSameDay(plan.startAt, now);

  return (
    <AgendaRow
      date={plan.startAt}
      sport={plan.sport}
      title={title}
      subtitle={joinDetails(
        plan.title && plan.sport !== 'run' && t(`common.sports.${plan.sport}`),
        formatLaterMonth(plan.startAt, now),
        isUpcoming && formatTime(plan.startAt),
        formatPlanTargets(plan, unitFormat),
      )}
      trailing={!isUpcoming && <PlanStatusTag status={plan.status} />}
      action={
        isDueToday && (
          <IconButton
            icon={Play}
            isIconFilled
            variant="contrast"
            label={t('plans.start', { title })}
            onPress={() => navigation.navigate('Record', getRecordParams(plan))}
          />
        )
      }
      isSelected={isSelected}
      isPast={!isUpcoming}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
    />
  );
}

function EventEntry({ entry: event, now, isSelected }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EventRow
      event={event}
      subtitle={joinDetails(
        formatLaterMonth(event.startAt, now),
        formatTime(event.startAt),
        event.crewName ? t('plans.withCrew', { crew: event.crewName }) : t('plans.event'),
      )}
      isSelected={isSelected}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}

/** A row for `entry`, which is a plan or an event. */
export function AgendaEntry(props) {
  return props.entry.isEvent ? <EventEntry {...props} /> : <PlanEntry {...props} />;
}
