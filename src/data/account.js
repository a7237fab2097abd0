import { createStore } from 'zustand/vanilla';
import { accountTasks } from './accountTasks';
import { createAccountApi } from './api/apiClient';
import { createFileImport } from './files/fileImport';
import { getProfile } from './profile';
import { createQueryClient } from './queries/queryClient';
import { createQueryPersistence } from './queries/queryPersistence';
import { createRealtimeClient } from './realtime/realtimeClient';
import { createSettingsStore } from './settings';
import { writeHandlers } from './writeQueue/writeHandlers';
import { createWriteQueue } from './writeQueue/writeQueue';

/** @typedef {Awaited<ReturnType<typeof openAccount>>['account']} Account */

/** Reads one user's stored data and builds their services. `start` returns its stop function. */
export async function openAccount({ user, platform, publicApi, auth, recordings }) {
  const userId = user.id;
  const tokens = auth.bindUser(userId);
  const queryClient = createQueryClient();
  const queryPersistence = createQueryPersistence({ userId, queryClient });
  const { recorder, localSessions } = recordings.open(userId);
  const context = {
    userId,
    platform,
    tokens,
    queryClient,
    recorder,
    localSessions,
    userStore: createStore(() => user),
    settings: createSettingsStore(userId),
    api: createAccountApi(publicApi, tokens),
    realtime: createRealtimeClient({ apiUrl: platform.config.apiUrl, tokens }),
  };
  const writeQueue = createWriteQueue({ userId, handlers: writeHandlers, context });
  const fileImport = createFileImport({ ...context, writeQueue });
  const account = { ...context, writeQueue, fileImport };

  await Promise.all([
    writeQueue.load(),
    account.settings.persist.rehydrate(),
    // An unreadable cache is dropped by the persister, and its queries are fetched again.
    queryPersistence.restore().catch(console.warn),
  ]);

  function start() {
    // Not undone by `stop`: a recording and its notification outlast a forced sign-out.
    recordings.activate(userId, () => getProfile(account).units);
    const stopFunctions = [
      queryPersistence.start(),
      writeQueue.start(),
      account.realtime.start(),
      fileImport.cancel,
      ...accountTasks.map((startTask) => startTask(account)),
    ];
    return function stop() {
      stopFunctions.reverse().forEach((stopTask) => stopTask());
    };
  }

  return { account, start };
}
