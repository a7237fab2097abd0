import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PositionMarker } from '../../components/map/markers';
import { TrackMap } from '../../components/map/TrackMap';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getMeetingPoint } from '../../data/events';
import { formatDay } from '../../format/dates';
import { joinDetails } from '../../format/text';
import { colors } from '../../theme/colors';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/metrics';
import { getPaddedBounds } from '../../track/geometry';
import { DayMarker } from './DayMarker';

const MAP_HEIGHT_FRACTION = 0.29;
const MIN_MAP_HEIGHT = 176;
const MAP_PADDING = { top: 76, right: 32, bottom: 16, left: 32 };
// Keeps streets around a lone pin in view.
const POINT_MARGIN_M = 300;

export function useMapHeight() {
  return Math.max(useWindowDimensions().height * MAP_HEIGHT_FRACTION, MIN_MAP_HEIGHT);
}

/** A pin for each of `events`. The selected event also gets a button that opens it. */
export function EventsMap({ events, position, caption, selectedId, onSelect, onOpen }) {
  const { t } = useTranslation();
  const height = useMapHeight();
  const selectedEvent = events.find(({ id }) => id === selectedId);
  // A refetch that moves no pin must not reset a camera that the user has moved.
  const pointsKey = JSON.stringify([position, ...events.map(getMeetingPoint)].filter(Boolean));
  const bounds = useMemo(() => getPaddedBounds(JSON.parse(pointsKey), POINT_MARGIN_M), [pointsKey]);

  // Later markers are drawn on top: the earliest events, and above them the selected one.
  const stackedEvents = [
    ...events.filter((event) => event !== selectedEvent).reverse(),
    selectedEvent,
  ];
  const markers = stackedEvents.filter(Boolean).map((event) => ({
    id: event.id,
    coordinate: getMeetingPoint(event),
    anchor: 'bottom',
    label: t('events.pinLabel', { title: event.title }),
    content: <DayMarker date={event.startAt} isSelected={event === selectedEvent} />,
    onPress: () => onSelect(event === selectedEvent ? null : event.id),
  }));
  if (position)
    markers.unshift({ id: 'position', coordinate: position, content: <PositionMarker /> });

  return (
    <View style={styles.card}>
      <TrackMap
        isInteractive
        bounds={bounds}
        padding={MAP_PADDING}
        markers={markers}
        style={{ height }}
      />
      {selectedEvent ? (
        <Touchable
          label={t('events.openEvent', { title: selectedEvent.title })}
          onPress={() => onOpen(selectedId)}
          style={[styles.overlay, styles.callout]}
        >
          <Text variant="label" color="inverse" numberOfLines={1} style={styles.calloutTitle}>
            {joinDetails(formatDay(selectedEvent.startAt), selectedEvent.title)}
          </Text>
          <ChevronRight size={18} color={colors.white} />
        </Touchable>
      ) : (
        caption && <Tag color="overlay" title={caption} style={styles.overlay} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: -spacing.sm, borderRadius: radii.map, overflow: 'hidden' },
  overlay: { position: 'absolute', top: spacing.md, right: spacing.lg },
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '90%',
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.mapOverlay,
  },
  calloutTitle: { flexShrink: 1 },
});
