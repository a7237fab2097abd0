import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createRecordingRegistry } from '../recording/recordingRegistry';
import { openAccount } from './account';
import { createPublicApi } from './api/apiClient';
import { eraseAccount, eraseMarkedAccounts } from './auth/accountErasure';
import { createAuth } from './auth/auth';

/**
 * Everything that lives as long as the process. `store` holds the open account, which follows
 * sign-in and sign-out; `account` is null while signed out.
 */
export function createServices(platform) {
  const publicApi = createPublicApi(platform.config.apiUrl);
  const auth = createAuth({ publicApi, secureStorage: platform.secureStorage });
  const recordings = createRecordingRegistry(platform);
  const store = createStore(() => ({ isLoaded: false, account: null, error: null }));
  const getUser = () => auth.store.getState().credentials?.user;
  let stopAccount = null;
  let switchCount = 0;

  function openUserAccount(user) {
    return openAccount({ user, platform, publicApi, auth, recordings });
  }

  async function eraseClosedAccount(userId) {
    const { account } = await openUserAccount({ id: userId });
    await eraseAccount(account, recordings);
  }

  async function switchAccount() {
    const switchNumber = ++switchCount;
    const user = getUser();
    stopAccount?.();
    stopAccount = null;
    const { account: previousAccount } = store.getState();
    if (previousAccount && auth.store.getState().wasDeleted) {
      // After a failure, the next launch erases what is left.
      await eraseAccount(previousAccount, recordings).catch(console.warn);
    }
    const opened = user && (await openUserAccount(user));
    if (switchNumber !== switchCount) return;
    stopAccount = opened?.start();
    store.setState({ isLoaded: true, account: opened?.account ?? null, error: null });
  }

  function reportFailure(error) {
    store.setState({ error });
  }

  /** Reads the stored sign-in. After a failure, `store` has the `error` and this can run again. */
  async function load() {
    await eraseMarkedAccounts(eraseClosedAccount).catch(console.warn);
    await auth.load().then(switchAccount).catch(reportFailure);
  }

  auth.store.subscribe(({ credentials }, { credentials: previousCredentials }) => {
    const hasUserChanged = credentials?.user.id !== previousCredentials?.user.id;
    if (store.getState().isLoaded && hasUserChanged) switchAccount().catch(reportFailure);
  });
  onlineManager.setEventListener(platform.network.subscribe);
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

  return { store, publicApi, auth, recordings, load };
}
