import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 15_000;
const CACHE_TIME_MS = 14 * 24 * 60 * 60 * 1000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_TIME_MS,
        retry: (failureCount, error) => Boolean(error.isTransient) && failureCount < 1,
      },
      // A mutation is an action whose answer the user must see, so offline it fails at once.
      // Writes that can wait go through the write queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
