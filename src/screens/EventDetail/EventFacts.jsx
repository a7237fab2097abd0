import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../data/accountContext';
import { getMeetingPoint } from '../../data/events';
import { useCurrentLocation } from '../../data/hooks/location';
import { formatDistanceAway } from '../../format/events';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { MeetingPointSheet } from '../Events/MeetingPointSheet';

/** The rows for the meeting point, the host, the crew and the weekly repeat. */
export function EventFacts({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitFormat = useUnitFormat();
  const { position } = useCurrentLocation();
  const isHost = event.hostId === useAccount().userId;
  const [isMapOpen, setIsMapOpen] = useState(false);

  return (
    <View>
      <ListRow
        hasDivider
        icon={MapPin}
        title={event.meetLabel || t('events.detail.meetAtPin')}
        subtitle={joinDetails(
          t('events.detail.meetingPoint'),
          formatDistanceAway(getMeetingPoint(event), position, unitFormat),
        )}
        onPress={() => setIsMapOpen(true)}
      />
      <ListRow
        hasDivider
        leading={<Avatar user={event.host} />}
        title={t(`events.detail.${isHost ? 'hostedByYou' : 'hostedBy'}`, {
          name: event.host.displayName,
        })}
        onPress={() => navigation.navigate('Athlete', { userId: event.hostId })}
      />
      {event.crewId !== null && (
        <ListRow
          hasDivider
          icon={Users}
          title={event.crewName}
          subtitle={t(`events.detail.audiences.${event.visibility}`)}
          onPress={() => navigation.navigate('CrewDetail', { crewId: event.crewId })}
        />
      )}
      {event.repeatsWeekly && (
        <ListRow
          hasDivider
          icon={Repeat}
          title={t('events.detail.repeats')}
          subtitle={t('events.detail.repeatsHint')}
        />
      )}
      <MeetingPointSheet
        isOpen={isMapOpen}
        onClose={() => setIsMapOpen(false)}
        title={event.meetLabel || t('events.detail.meetingPoint')}
        mapProps={{ point: getMeetingPoint(event), radiusM: 300 }}
      />
    </View>
  );
}
