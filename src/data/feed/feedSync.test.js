import { onlineManager, QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { createFakeRealtime } from '../../../dev/testing/fakeRealtime';
import { flushPromises } from '../../../dev/testing/flushPromises';
import { createAccountApi } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import { queryKeys } from '../queries/queryKeys';
import { getQueryKey } from '../queries/useApiQuery';
import { createWriteQueue } from '../writeQueue/writeQueue';
import { feedWrites } from '../writes/feed';
import { createFeedActions } from './feedActions';
import { findCachedPost } from './feedCache';
import { startFeedSync } from './feedSync';
import { applyPostWrites, mergeComments } from './postView';

const FEED_KEY = getQueryKey(queryKeys.posts, '/feed');
const BEN = { id: 'ben', displayName: 'Ben', avatarUrl: null };
const NOT_FOUND = new ApiError({ status: 404, code: 'not_found' });
const POST = {
  id: 'a',
  sessionId: 'a',
  cheerCount: 0,
  commentCount: 0,
  isCheered: false,
  latestCheerers: [],
  latestComment: null,
};
const FEED = { pages: [{ items: [POST] }] };

const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** An offline account whose cached feed holds `POST`, and whose API records its requests. */
function createOfflineAccount() {
  onlineManager.setOnline(false);
  const user = { id: createUuid(), displayName: 'Ana', avatarUrl: null };
  const request = jest.fn(async () => POST);
  const context = {
    userId: user.id,
    userStore: createStore(() => user),
    realtime: createFakeRealtime(),
    api: createAccountApi({ request }, { getAccessToken: () => 'token' }),
    queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
  };
  const writeQueue = createWriteQueue({ userId: user.id, handlers: feedWrites, context });
  const getWrites = () => writeQueue.store.getState().writes;
  context.queryClient.setQueryData(FEED_KEY, FEED);
  stopFunctions.push(writeQueue.start(), startFeedSync(context));

  return {
    ...context,
    user,
    request,
    getWrites,
    actions: createFeedActions({ ...context, writeQueue }),
    getShownPost: () => applyPostWrites(findCachedPost(context.queryClient, 'a'), getWrites()),
    listMethods: () => request.mock.calls.map(([{ method }]) => method),
    async flushQueue() {
      onlineManager.setOnline(true);
      await waitFor(() => expect(getWrites().filter(({ error }) => !error)).toEqual([]));
    },
  };
}

test('toggles during a request collapse into one further request with the last state', async () => {
  const { actions, request, listMethods, flushQueue } = createOfflineAccount();
  let resolveRequest;
  request.mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
  onlineManager.setOnline(true);

  for (const isCheered of [true, false, true, false, true, false]) {
    await actions.setCheer('a', isCheered);
  }
  resolveRequest({ ...POST, isCheered: true, cheerCount: 1 });
  await flushQueue();

  expect(listMethods()).toEqual(['PUT', 'DELETE']);
});

test('a queued cheer and comment count once when their messages precede the responses', async () => {
  const { actions, realtime, user, getShownPost, getWrites } = createOfflineAccount();
  await actions.addComment('a', 'Nice');
  await actions.setCheer('a', true);
  const expected = { isCheered: true, cheerCount: 1, commentCount: 1 };
  expect(getShownPost()).toMatchObject(expected);

  realtime.receive({ type: 'cheer.added', postId: 'a', user });
  realtime.receive({ type: 'comment.added', ...getWrites()[0].payload });

  expect(getShownPost()).toMatchObject(expected);
});

test("another user's cheer changes the count but not the user's own state", () => {
  const { realtime, getShownPost } = createOfflineAccount();

  realtime.receive({ type: 'cheer.added', postId: 'a', user: BEN });
  expect(getShownPost()).toEqual({ ...POST, cheerCount: 1, latestCheerers: [BEN] });

  realtime.receive({ type: 'cheer.removed', postId: 'a', user: BEN });
  expect(getShownPost()).toEqual(POST);
});

test('a fetch that started before a cheer does not undo it', async () => {
  const { realtime, queryClient, getShownPost } = createOfflineAccount();
  onlineManager.setOnline(true);
  const fetched = queryClient.fetchQuery({ queryKey: FEED_KEY, queryFn: async () => FEED });

  realtime.receive({ type: 'cheer.added', postId: 'a', user: BEN });
  await fetched;
  await flushPromises();

  expect(getShownPost().cheerCount).toBe(1);
});

test('a cheer of a removed post drops both the write and the post', async () => {
  const { actions, request, queryClient, getWrites, flushQueue } = createOfflineAccount();
  request.mockRejectedValue(NOT_FOUND);

  await actions.setCheer('a', true);
  await flushQueue();

  expect(getWrites()).toEqual([]);
  expect(findCachedPost(queryClient, 'a')).toBeUndefined();
});

test("a share of a session that became private does not block the session's edits", async () => {
  const { actions, request, getWrites, flushQueue } = createOfflineAccount();
  request.mockRejectedValue(new ApiError({ status: 409, code: 'session_private' }));

  await actions.shareSession({ id: 'b', title: 'Easy run', visibility: 'crew' });
  await flushQueue();

  expect(getWrites()).toEqual([]);
});

test('a rejected comment keeps its text and is not counted', async () => {
  const { actions, request, getShownPost, getWrites, flushQueue } = createOfflineAccount();
  request.mockRejectedValue(NOT_FOUND);

  await actions.addComment('a', 'Nice');
  await flushQueue();

  expect(mergeComments('a', [], getWrites())).toMatchObject([
    { text: 'Nice', syncError: { code: 'not_found' } },
  ]);
  expect(getShownPost().commentCount).toBe(0);
});

test('a comment that is deleted before it is sent is never posted', async () => {
  const { actions, getShownPost, listMethods, flushQueue } = createOfflineAccount();
  await actions.addComment('a', 'Nice');

  await actions.deleteComment(getShownPost(), getShownPost().latestComment);
  expect(getShownPost()).toEqual(POST);
  await flushQueue();

  expect(listMethods()).toEqual(['DELETE']);
});

test('a zone change erases the cached lines that are not on screen', () => {
  const { realtime, queryClient } = createOfflineAccount();

  realtime.receive({ type: 'feed.changed' });

  expect(findCachedPost(queryClient, 'a')).toBeUndefined();
});

test.each([
  { type: 'setSharing', payload: { sessionId: 'a', isShared: false } },
  { type: 'updateSession', payload: { sessionId: 'a', changes: { visibility: 'private' } } },
  { type: 'deleteSession', payload: { sessionId: 'a' } },
])('a queued $type hides the post', (write) => {
  expect(applyPostWrites(POST, [write])).toBeNull();
});
