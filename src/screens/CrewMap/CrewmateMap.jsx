import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TrackMap } from '../../components/map/TrackMap';
import { useContentInsets } from '../../components/page/Screen';
import { useRetainedValue } from '../../components/state/useRetainedValue';
import { getPaddedBounds } from '../../track/geometry';
import { CrewmateMarker } from './CrewmateMarker';

const MARGIN_M = 350;
const HEADER_CLEARANCE = 110;

/**
 * `crewmates`, who all have a position. The camera follows the one with `focus.userId`, or all of
 * them, until the user moves the map. A new `focus` object makes it follow again.
 */
export function CrewmateMap({ crewmates, focus, onSelect }) {
  const { t } = useTranslation();
  const insets = useContentInsets();
  const [pannedFocus, setPannedFocus] = useState(null);
  const isFollowing = pannedFocus !== focus;
  const selected = crewmates.find(({ userId }) => userId === focus.userId);
  const { minLat, minLng, maxLat, maxLng } = getPaddedBounds(
    (selected ? [selected] : crewmates).map(({ position }) => position),
    MARGIN_M,
  );
  // The camera moves when `bounds` changes identity, which following again must also cause.
  const followedBounds = useMemo(
    () => isFollowing && { minLat, minLng, maxLat, maxLng },
    [isFollowing, minLat, minLng, maxLat, maxLng],
  );
  const bounds = useRetainedValue(followedBounds, !isFollowing);

  return (
    <TrackMap
      isInteractive
      bounds={bounds}
      padding={{ top: insets.top + HEADER_CLEARANCE, right: 32, bottom: 48, left: 32 }}
      markers={crewmates.map(({ user, position }) => ({
        id: user.id,
        coordinate: position,
        anchor: 'bottom',
        label: t('crews.presence.follow', { name: user.displayName }),
        content: <CrewmateMarker user={user} isSelected={user.id === focus.userId} />,
        onPress: () => onSelect(user.id),
      }))}
      onPan={() => setPannedFocus(focus)}
      style={StyleSheet.absoluteFill}
    />
  );
}
