import { useQuery } from '@tanstack/react-query';
import { decodePolyline } from '../../track/polyline';
import { useAccount } from '../accountContext';
import { readCurrentLocation } from '../currentLocation';
import { queryKeys } from '../queries/queryKeys';
import { useApiQuery } from '../queries/useApiQuery';

const POSITION_STALE_TIME_MS = 60_000;

function selectSessionStart({ items: [session] }) {
  return decodePolyline(session?.polylines[0] ?? '')[0] ?? null;
}

/**
 * Where to search for nearby things. It never prompts until `requestAccess` is called.
 *
 * `status` is `loading`, `located`, `undetermined`, `denied` or `unavailable` (no signal).
 * `position` is where the user is, to about 100 m, or null. `searchCenter` is `position`, or else
 * the start of the user's last session, or null. `LocationNotice` and `LocationPrompt` take the
 * whole result, and explain the last two cases.
 */
export function useCurrentLocation() {
  const { platform, queryClient } = useAccount();
  const { data, refetch } = useQuery({
    queryKey: queryKeys.location,
    networkMode: 'always',
    // Any other status is read again on focus, because the user may be back from Settings.
    staleTime: ({ state }) => (state.data?.status === 'located' ? POSITION_STALE_TIME_MS : 0),
    queryFn: ({ queryKey }) =>
      readCurrentLocation(platform.location, queryClient.getQueryData(queryKey)?.coordinate),
  });
  const position = data?.coordinate ?? null;
  const sessionStart = useApiQuery(queryKeys.location, '/sessions', {
    params: { limit: 1 },
    enabled: data !== undefined && position === null,
    select: selectSessionStart,
  });
  const status = !data || sessionStart.isLoading ? 'loading' : data.status;

  async function requestAccess() {
    if (status === 'denied') await platform.location.openSettings();
    if (status === 'undetermined') await platform.location.requestForegroundPermission();
    await refetch();
  }

  const searchCenter = position ?? sessionStart.data ?? null;
  return { status, position, searchCenter, requestAccess, refetch };
}
