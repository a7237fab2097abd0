import { getEventPhase } from '../../data/events';
import { useGroupRuns } from '../../data/hooks/events';
import { formatNextGroupRun } from '../../format/events';

/** `Ride on Sunday` for the crew's next group run, or null while none is known. */
export function useNextGroupRunLabel(crewId) {
  const event = useGroupRuns(crewId).data?.find((item) => getEventPhase(item) === 'scheduled');
  return event ? formatNextGroupRun(event) : null;
}
