import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { PinMarker } from '../../components/map/markers';
import { TrackMap } from '../../components/map/TrackMap';
import { getBoundsAround } from '../../track/geometry';

const WORLD_BOUNDS = { minLat: -55, minLng: -130, maxLat: 70, maxLng: 150 };

/** A map of `radiusM` around `center`, or of the world without one, with a pin at `point`. */
export function MeetingPointMap({ point, center = point, radiusM = 500, ...mapProps }) {
  const { t } = useTranslation();
  const { lat, lng } = center ?? {};
  const bounds = useMemo(
    () => (lat === undefined ? WORLD_BOUNDS : getBoundsAround({ lat, lng }, radiusM)),
    [lat, lng, radiusM],
  );
  const pin = {
    id: 'meeting-point',
    coordinate: point,
    anchor: 'bottom',
    label: t('events.detail.meetingPoint'),
    content: <PinMarker />,
  };
  return <TrackMap bounds={bounds} markers={point ? [pin] : []} {...mapProps} />;
}
