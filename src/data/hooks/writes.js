import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../accountContext';

/**
 * The queued writes that satisfy `predicate`, oldest first. Hooks lay them over server data, so an
 * unsent change survives a refetch and a restart.
 *
 * @returns {import('../writeQueue/writeQueue').Write[]}
 */
export function useQueuedWrites(predicate = () => true) {
  const { writeQueue } = useAccount();
  return useStore(
    writeQueue.store,
    useShallow(({ writes }) => writes.filter(predicate)),
  );
}
