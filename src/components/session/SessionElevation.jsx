import { useMemo, useState } from 'react';
import { getElevationProfile } from '../../track/elevationProfile';
import { ElevationCard, getCursorPoint } from './ElevationCard';
import { SessionMapInset } from './SessionMapInset';

/** The elevation chart with a map of its own, because the hero has scrolled away by then. */
export function SessionElevation({ session, track }) {
  const profile = useMemo(() => getElevationProfile(track.points), [track.points]);
  const [selectedPoint, setSelectedPoint] = useState(null);
  return (
    <ElevationCard
      profile={profile}
      elevGainM={session.elevGainM}
      selectedPoint={selectedPoint}
      onSelect={setSelectedPoint}
    >
      <SessionMapInset
        session={session}
        track={track}
        position={getCursorPoint(profile, selectedPoint)}
      />
    </ElevationCard>
  );
}
