import { onlineManager, QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { createTrack, START_TIME_MS } from '../../../dev/testing/syntheticTrack';
import { createLocalSessions } from '../../recording/localSessions';
import { trimTrack } from '../../track/trim';
import { createAccountApi } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import { createWriteQueue } from '../writeQueue/writeQueue';
import { sessionWrites } from '../writes/sessions';
import { createSessionActions } from './sessionActions';
import { startSessionUploads } from './sessionUploads';

const TRACK = createTrack([{ durationS: 1500, distanceM: 4000 }]);
const UPLOAD_REQUESTS = [
  'PUT /sessions/a',
  'PUT /sessions/a/batches/0',
  'PUT /sessions/a/batches/1',
  'POST /sessions/a/finish',
];

const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/** An offline account with the finished session `a`, whose API records its requests. */
async function createOfflineAccount(details) {
  onlineManager.setOnline(false);
  const userId = createUuid();
  const request = jest.fn(async () => ({ id: 'a' }));
  const localSessions = createLocalSessions({ userId });
  const context = {
    localSessions,
    api: createAccountApi({ request }, { getAccessToken: () => 'token' }),
    queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
  };
  const writeQueue = createWriteQueue({ userId, handlers: sessionWrites, context });
  const getWrites = () => writeQueue.store.getState().writes;
  const session = await localSessions.add({
    id: 'a',
    startedAt: START_TIME_MS,
    timeZone: 'UTC',
    track: TRACK,
    ...details,
  });
  stopFunctions.push(writeQueue.start(), startSessionUploads({ localSessions, writeQueue }));
  await waitFor(() => expect(getWrites()).toHaveLength(1));

  return {
    session,
    request,
    localSessions,
    actions: createSessionActions({ localSessions, writeQueue }),
    listRequests: () => request.mock.calls.map(([{ method, url }]) => `${method} ${url}`),
    getFinishBody: () => request.mock.calls.find(([{ url }]) => url.endsWith('/finish'))[0].data,
    async flushQueue() {
      onlineManager.setOnline(true);
      await waitFor(() => expect(getWrites()).toEqual([]));
    },
    async rejectUpload() {
      request.mockRejectedValueOnce(new ApiError({ status: 400, code: 'validation_failed' }));
      onlineManager.setOnline(true);
      await waitFor(() => expect(getWrites()[0].error).toBeDefined());
    },
  };
}

test('uploads a stored session that was never enqueued, then deletes the local copy', async () => {
  const account = await createOfflineAccount();

  await account.flushQueue();

  expect(account.listRequests()).toEqual(UPLOAD_REQUESTS);
  expect(account.localSessions.getSummary('a')).toBeNull();
});

test('keeps the points of a rejected upload', async () => {
  const account = await createOfflineAccount();

  await account.rejectUpload();

  expect((await account.localSessions.readTrack('a')).points).toEqual(TRACK.points);
});

test('drops the local copy of a session that the server has discarded', async () => {
  const account = await createOfflineAccount();
  account.request.mockRejectedValue(new ApiError({ status: 410, code: 'session_discarded' }));

  await account.flushQueue();

  expect(account.localSessions.getSummary('a')).toBeNull();
});

test('falls back to a fixed offset when the server does not know the time zone', async () => {
  const account = await createOfflineAccount({ timeZone: 'GMT+05:30' });
  account.request.mockRejectedValueOnce(
    new ApiError({ status: 400, code: 'validation_failed', fields: { timeZone: 'unknown' } }),
  );

  await account.flushQueue();

  expect(account.request.mock.calls[1][0].data.timeZone).toMatch(/^Etc\/GMT[+-]\d+$/);
});

test('truncates an imported title to the limit of the API', async () => {
  const account = await createOfflineAccount({ title: '🏃'.repeat(150) });

  await account.flushQueue();

  expect(account.getFinishBody().title).toBe('🏃'.repeat(100));
});

test('sends offline edits as one request after the upload', async () => {
  const account = await createOfflineAccount();
  await account.actions.updateSession('a', { title: 'Tempo' });
  await account.actions.updateSession('a', { visibility: 'crew' });

  await account.flushQueue();

  expect(account.listRequests()).toEqual([...UPLOAD_REQUESTS, 'PATCH /sessions/a']);
  expect(account.request.mock.lastCall[0].data).toEqual({ title: 'Tempo', visibility: 'crew' });
});

test('never uploads the part of a session that was trimmed offline', async () => {
  const account = await createOfflineAccount();
  await account.actions.trimSession(account.session, trimTrack(TRACK, 300));

  await account.flushQueue();

  expect(account.getFinishBody()).toMatchObject({ batchCount: 1, segments: [{ endS: 300 }] });
});

test('sends only the deletion of a session that was discarded offline', async () => {
  const account = await createOfflineAccount();
  await account.actions.deleteSession('a');

  await account.flushQueue();

  expect(account.listRequests()).toEqual(['DELETE /sessions/a']);
});

test('deletes a session whose upload was rejected', async () => {
  const account = await createOfflineAccount();
  await account.rejectUpload();

  await account.actions.deleteSession('a');
  await account.flushQueue();

  expect(account.listRequests().at(-1)).toBe('DELETE /sessions/a');
});
