import { getEventPhase } from '../../data/events';

/** The names of the actions that the user `userId` can take on `event`. */
export function listMenuActions(event, userId) {
  const canChange = event.canManage && getEventPhase(event) === 'scheduled';
  const cancelActions = event.repeatsWeekly ? ['cancelWeek', 'cancelSeries'] : ['cancel'];
  return [
    ...(canChange ? ['edit', ...cancelActions] : []),
    ...(event.hostId === userId ? [] : ['report']),
  ];
}
