import { getSessionTitle } from '../../format/sessions';
import { MapHero } from '../map/MapHero';
import { SessionMap } from './SessionMap';

export function SessionHero({ session, track }) {
  return (
    <MapHero
      title={getSessionTitle(session)}
      canExpand={session.polylines.length > 0}
      renderMap={(mapProps) => <SessionMap session={session} track={track} {...mapProps} />}
    />
  );
}
