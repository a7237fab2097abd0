import { createQueryClient } from './queryClient';
import { createQueryPersistence } from './queryPersistence';

/** Lets `fillCache` write to Maya's cache, and returns the cache that `userId` then restores. */
async function restoreAfter(fillCache, userId = 'maya') {
  const queryClient = createQueryClient();
  const stop = createQueryPersistence({ userId: 'maya', queryClient }).start();
  await fillCache(queryClient);
  await jest.advanceTimersByTimeAsync(5000);
  stop();

  const restoredClient = createQueryClient();
  await createQueryPersistence({ userId, queryClient: restoredClient }).restore();
  return restoredClient;
}

beforeEach(() => jest.useFakeTimers());

test('restores the data of a query whose last refetch failed', async () => {
  const restored = await restoreAfter(async (queryClient) => {
    queryClient.setQueryData(['posts'], ['cached']);
    await queryClient.prefetchQuery({
      queryKey: ['posts'],
      staleTime: 0,
      queryFn: () => Promise.reject(new Error('timeout')),
    });
  });

  expect(restored.getQueryData(['posts'])).toEqual(['cached']);
});

test('restores nothing of another account', async () => {
  const restored = await restoreAfter((client) => client.setQueryData(['posts'], ['own']), 'jonas');

  expect(restored.getQueryData(['posts'])).toBeUndefined();
});

test('stores only the first pages of a list', async () => {
  const list = { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] };

  const restored = await restoreAfter((client) => client.setQueryData(['posts'], list));

  expect(restored.getQueryData(['posts']).pages).toEqual([1, 2, 3]);
});

test('leaves out a response that exceeds the storage limit', async () => {
  const restored = await restoreAfter((client) => {
    client.setQueryData(['small'], 'x');
    client.setQueryData(['large'], 'x'.repeat(2_000_000));
  });

  expect(restored.getQueriesData({})).toEqual([[['small'], 'x']]);
});
