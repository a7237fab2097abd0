import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { ErrorNotice, Notice } from '../../components/state/Notice';
import { Text } from '../../components/Text';
import { getEventPhase } from '../../data/events';
import { useEventActions } from '../../data/hooks/events';
import { usePlatform } from '../../platformContext';

function RsvpButtons({ event }) {
  const { t } = useTranslation();
  const { haptics, notifications } = usePlatform();
  const { setRsvp } = useEventActions();
  const rsvp = useMutation({
    mutationFn: (isGoing) => setRsvp(event.id, isGoing),
    onError: () => haptics.trigger('warning'),
    onSuccess({ going }) {
      haptics.trigger(going ? 'success' : 'selection');
      // An attendee has a reason to allow notifications: a cancellation or a new time.
      if (going) notifications.requestPermission().catch(console.warn);
    },
  });

  function getAnswerProps(isGoing) {
    return {
      icon: event.going === isGoing ? Check : undefined,
      'aria-selected': event.going === isGoing,
      isLoading: rsvp.isPending && rsvp.variables === isGoing,
      onPress: rsvp.isPending ? undefined : () => rsvp.mutate(isGoing),
    };
  }

  const hasDeclined = event.going === false;
  return (
    <>
      <ErrorNotice error={rsvp.error} />
      {event.going !== null && !rsvp.isError && (
        <Text
          aria-live="polite"
          variant="captionStrong"
          color={hasDeclined ? 'muted' : 'success'}
          align="center"
        >
          {t(`events.rsvp.${hasDeclined ? 'notGoingStatus' : 'goingStatus'}`)}
        </Text>
      )}
      <Row>
        <Button
          title={t('events.rsvp.notGoing')}
          variant={hasDeclined ? 'contrast' : 'secondary'}
          style={styles.notGoing}
          {...getAnswerProps(false)}
        />
        <Button
          title={t('events.rsvp.going')}
          variant={hasDeclined ? 'secondary' : 'primary'}
          style={styles.going}
          {...getAnswerProps(true)}
        />
      </Row>
    </>
  );
}

/** Going and Not going, or the reason that the event takes no more answers. */
export function RsvpFooter({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = getEventPhase(event);
  if (phase === 'scheduled') return <RsvpButtons event={event} />;

  const isCancelled = phase === 'cancelled';
  return (
    <>
      <Notice
        icon={isCancelled ? CalendarX : Flag}
        color={isCancelled ? 'danger' : 'accent'}
        message={t(`events.detail.closed.${phase}`)}
      />
      {phase === 'started' && (
        <Button
          title={t('events.rsvp.record')}
          icon={Play}
          isIconFilled
          onPress={() =>
            navigation.navigate('Record', {
              mode: event.sport,
              routeId: event.routeId ?? undefined,
            })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notGoing: { flexGrow: 1 }, going: { flexGrow: 3 } });
