import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { truncateText } from '../../format/text';
import { useAccount } from '../accountContext';
import { ignoreNotFound } from '../api/ignoreNotFound';
import { refetchCrewContent } from '../crews/crewSync';
import { queryKeys } from '../queries/queryKeys';
import { getQueryKey, useApiQuery, usePagedQuery } from '../queries/useApiQuery';

/** @typedef {import('../api/schema').components['schemas']['Crew']} Crew */

const MAX_SEARCH_LENGTH = 100;

function getCrewQueryKey(crewId) {
  return getQueryKey(queryKeys.crews, `/crews/${crewId}`);
}

function getSearchOptions(search) {
  if (!search) return {};
  return {
    params: { search: truncateText(search, MAX_SEARCH_LENGTH) },
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  };
}

function selectItems(page) {
  return page.items;
}

/** `data` is all of the user's crews. */
export function useOwnCrews() {
  return useApiQuery(queryKeys.crews, '/crews', { select: selectItems });
}

export function usePublicCrews(search) {
  return usePagedQuery(queryKeys.crews, '/public-crews', getSearchOptions(search));
}

/** `data` is null for a crew that is deleted or hidden, which also replaces its cached copy. */
export function useCrew(crewId) {
  const { api, queryClient } = useAccount();
  const ownCrews = queryClient.getQueryData(getQueryKey(queryKeys.crews, '/crews'));
  return useQuery({
    queryKey: getCrewQueryKey(crewId),
    initialData: ownCrews?.items.find((crew) => crew.id === crewId),
    initialDataUpdatedAt: 0,
    queryFn: () => api.get(`/crews/${encodeURIComponent(crewId)}`).catch(ignoreNotFound),
  });
}

/** `data` is the crew that `inviteCode` opens. */
export function useInvitePreview(inviteCode) {
  const { api } = useAccount();
  return useQuery({
    queryKey: getQueryKey(queryKeys.crews, '/crews/preview', { inviteCode }),
    queryFn: () => api.post('/crews/preview', { inviteCode }),
    // Each request counts against the rate limit of invite codes.
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useCrewComparison(crewId, { weekStart, sport }) {
  return useApiQuery(queryKeys.crews, `/crews/${crewId}/comparison`, {
    params: { weekStart, sport },
  });
}

export function useCrewMembers(crewId, search) {
  return usePagedQuery(queryKeys.crews, `/crews/${crewId}/members`, getSearchOptions(search));
}

export function useCrewBans(crewId) {
  return usePagedQuery(queryKeys.crews, `/crews/${crewId}/bans`);
}

/** Each action needs a connection. Those that return a crew resolve to it. */
export function useCrewActions(crewId) {
  const { api, queryClient } = useAccount();
  const endpoint = `/crews/${crewId}`;

  async function applyResponse(request) {
    const crew = await request;
    if (crew) queryClient.setQueryData(getCrewQueryKey(crew.id), crew);
    refetchCrewContent(queryClient);
    return crew;
  }

  return {
    createCrew: (fields) => applyResponse(api.post('/crews', fields)),
    joinByInvite: (inviteCode) => applyResponse(api.post('/crews/join', { inviteCode })),
    joinCrew: () => applyResponse(api.put(`${endpoint}/membership`)),
    leaveCrew: () => applyResponse(api.delete(`${endpoint}/membership`)),
    setPositionSharing: (sharesPosition) =>
      applyResponse(api.patch(`${endpoint}/membership`, { sharesPosition })),
    updateCrew: (fields) => applyResponse(api.patch(endpoint, fields)),
    deleteCrew: () => applyResponse(api.delete(endpoint)),
    rotateInviteCode: () => applyResponse(api.post(`${endpoint}/invite-code`)),
    transferOwnership: (userId) => applyResponse(api.put(`${endpoint}/owner`, { userId })),
    removeMember: (userId) => applyResponse(api.delete(`${endpoint}/members/${userId}`)),
    deleteBan: (userId) => applyResponse(api.delete(`${endpoint}/bans/${userId}`)),
    refreshCrews: () => refetchCrewContent(queryClient),
  };
}
