import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { HeroScrollContent } from '../../components/page/HeroScrollContent';
import { Screen } from '../../components/page/Screen';
import { showErrorToast } from '../../components/state/toast';
import { useAccount } from '../../data/accountContext';
import { getMeetingPoint } from '../../data/events';
import { useRoute } from '../../data/hooks/routes';
import { queryKeys } from '../../data/queries/queryKeys';
import { formatDate, formatTime } from '../../format/dates';
import { usePlatform } from '../../platformContext';
import { palettes } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { EventLoader } from '../Events/EventLoader';
import { Attendees } from './Attendees';
import { EventFacts } from './EventFacts';
import { EventHeading } from './EventHeading';
import { EventMap } from './EventMap';
import { EventMenu } from './EventMenu';
import { EventRoute } from './EventRoute';
import { listMenuActions } from './listMenuActions';
import { RsvpFooter } from './RsvpFooter';

const MAP_HEIGHT_FRACTION = 0.38;
const MAP_PADDING = { top: 80, right: 32, bottom: 40, left: 32 };

function EventDetail({ event }) {
  const { t } = useTranslation();
  const { share } = usePlatform();
  const { queryClient, userId } = useAccount();
  const { height } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const route = useRoute(event.routeId).data;
  const actionNames = listMenuActions(event, userId);

  function shareEvent() {
    const message = t('events.detail.shareMessage', {
      title: event.title,
      start: `${formatDate(event.startAt, 'EEEE d MMMM')}, ${formatTime(event.startAt)}`,
      url: `paceflock://events/${event.id}`,
    });
    share.shareText(message).catch(showErrorToast);
  }

  return (
    <Screen isFullBleed footer={<RsvpFooter event={event} />}>
      <HeroScrollContent
        title={event.title}
        hero={
          <EventMap
            route={route}
            point={getMeetingPoint(event)}
            padding={MAP_PADDING}
            style={{ height: height * MAP_HEIGHT_FRACTION }}
          />
        }
        actions={
          <>
            <IconButton
              icon={Share}
              label={t('events.detail.share')}
              variant="overlay"
              onPress={shareEvent}
            />
            {actionNames.length > 0 && (
              <IconButton
                icon={Ellipsis}
                label={t('common.more')}
                variant="overlay"
                onPress={() => setIsMenuOpen(true)}
              />
            )}
          </>
        }
        gap={spacing.md}
        bodyStyle={styles.body}
        onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.events })}
      >
        <EventHeading event={event} route={route} />
        <EventFacts event={event} />
        <Attendees event={event} />
        {route && <EventRoute route={route} />}
      </HeroScrollContent>
      <EventMenu
        event={event}
        actionNames={actionNames}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}

export function EventDetailScreen({ route }) {
  return (
    <EventLoader eventId={route.params.eventId}>
      {(event) => <EventDetail key={event.id} event={event} />}
    </EventLoader>
  );
}

const styles = StyleSheet.create({
  body: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palettes.light.page,
  },
});
