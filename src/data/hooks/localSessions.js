import { useStore } from 'zustand';
import { useAccount } from '../accountContext';

/** The summaries of the finished sessions that are only on this phone. */
export function useLocalSummaries() {
  return useStore(useAccount().localSessions.store, (state) => state.sessions);
}
