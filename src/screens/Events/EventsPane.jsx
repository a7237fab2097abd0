import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { PagedList } from '../../components/page/PagedList';
import { ScrollContent } from '../../components/page/ScrollContent';
import { Row } from '../../components/Row';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { LocationNotice, LocationPrompt } from '../../components/state/LocationPrompt';
import { Skeleton } from '../../components/state/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useNearbyEvents, useOwnEvents } from '../../data/hooks/events';
import { useCurrentLocation } from '../../data/hooks/location';
import { useUnitFormat } from '../../format/useUnitFormat';
import { radii, spacing } from '../../theme/metrics';
import { EventRow } from './EventRow';
import { EventsHeadline } from './EventsHeadline';
import { EventsMap, useMapHeight } from './EventsMap';

const NEARBY_RADIUS_M = 25_000;

export function EventsPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const location = useCurrentLocation();
  const queries = { nearby: useNearbyEvents(location.searchCenter), own: useOwnEvents() };
  const [listName, setListName] = useState('nearby');
  const [selectedId, setSelectedId] = useState(null);
  const distance = useUnitFormat().formatShortDistance(NEARBY_RADIUS_M);
  const mapHeight = useMapHeight();
  const query = queries[listName];
  const isNearby = listName === 'nearby';

  function openEvent(eventId) {
    setSelectedId(eventId);
    navigation.navigate('EventDetail', { eventId });
  }

  function openEditor() {
    navigation.navigate('EventEditor');
  }

  const header = (
    <View style={styles.header}>
      <EventsHeadline listName={listName} query={query} />
      <Row isSpread>
        <Row role="radiogroup" gap={6}>
          {Object.keys(queries).map((name) => (
            <Chip
              key={name}
              title={t(`events.lists.${name}`)}
              isSelected={name === listName}
              onPress={() => setListName(name)}
            />
          ))}
        </Row>
        <TextButton
          title={t('events.host')}
          label={t('events.hostEvent')}
          icon={Plus}
          onPress={openEditor}
        />
      </Row>
      {isNearby && <LocationNotice location={location} />}
      {query.data?.length > 0 && (
        <EventsMap
          events={query.data}
          position={isNearby ? location.position : null}
          caption={isNearby && t('events.within', { distance })}
          selectedId={selectedId}
          onSelect={setSelectedId}
          onOpen={openEvent}
        />
      )}
    </View>
  );

  if (isNearby && location.status !== 'loading' && !location.searchCenter) {
    return (
      <ScrollContent gap={0}>
        {header}
        <LocationPrompt location={location} purpose={t('events.locationPurpose')} />
      </ScrollContent>
    );
  }
  return (
    <PagedList
      query={query}
      header={header}
      onRefresh={() => Promise.all([location.refetch(), query.isEnabled && query.refetch()])}
      skeleton={
        <>
          <Skeleton height={mapHeight} radius={radii.map} />
          <RowSkeleton leading="tile" count={3} />
        </>
      }
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t(`events.empty.${listName}Title`)}
          message={t(`events.empty.${listName}Message`, { distance })}
          action={{ title: t('events.hostEvent'), onPress: openEditor }}
        />
      }
      renderItem={({ item }) => (
        <EventRow
          event={item}
          position={location.position}
          isSelected={item.id === selectedId}
          onPress={() => openEvent(item.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, marginBottom: spacing.md } });
