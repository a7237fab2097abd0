import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError';
import { markAccountDeleted } from './accountErasure';

const STORAGE_KEY = 'credentials';
const FORMAT_VERSION = 1;

/**
 * Holds the signed-in user and their tokens, in memory and in the keychain. The user is stored
 * with the tokens so that an offline launch opens signed in.
 */
export function createAuth({ publicApi, secureStorage }) {
  const store = createStore(() => ({
    credentials: null,
    wasRevoked: false,
    wasDeleted: false,
    suggestedName: '',
  }));
  let pendingReset = null;

  async function saveCredentials({ accessToken, refreshToken, user }) {
    const credentials = { version: FORMAT_VERSION, accessToken, refreshToken, user };
    store.setState({ credentials, wasRevoked: false, wasDeleted: false });
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
  }

  async function clearCredentials({ wasRevoked = false, wasDeleted = false } = {}) {
    store.setState({ credentials: null, wasRevoked, wasDeleted });
    await secureStorage.removeItem(STORAGE_KEY);
  }

  async function load() {
    const storedText = await secureStorage.getItem(STORAGE_KEY);
    store.setState({ credentials: storedText && JSON.parse(storedText) });
  }

  /**
   * Signs in through `endpoint`, which answers `body` with tokens and a user. First launch offers
   * `suggestedName` as the display name.
   */
  async function signIn(endpoint, body, { suggestedName = '' } = {}) {
    store.setState({ suggestedName });
    await saveCredentials(await publicApi.post(endpoint, body));
  }

  function requestResetCode(email) {
    return publicApi.post('/auth/reset-code', { email });
  }

  /** @param {{ email: string, code: string, newPassword: string }} body */
  function resetPassword(body) {
    pendingReset = signIn('/auth/reset-password', body);
    return pendingReset;
  }

  async function signOut() {
    const { refreshToken } = store.getState().credentials;
    await clearCredentials();
    // Signing out works offline: the token is gone from the phone, and expires on the server.
    publicApi.post('/auth/logout', { refreshToken }).catch(() => {});
  }

  /** Access to the credentials of `userId`. Each function throws once that user has signed out. */
  function bindUser(userId) {
    let pendingRefresh = null;

    function getCredentials() {
      const { credentials } = store.getState();
      if (credentials?.user.id === userId) return credentials;
      throw new ApiError({ status: 401, code: 'signed_out', message: 'the user is signed out' });
    }

    /** Signs out, and has the phone erase the account. The server must have deleted it. */
    async function reportDeletion() {
      await markAccountDeleted(userId).catch(console.warn);
      if (store.getState().credentials?.user.id === userId)
        await clearCredentials({ wasDeleted: true });
    }

    async function refreshTokens() {
      const { refreshToken } = getCredentials();
      // A sign-in or a password change can replace the tokens while this request is in flight.
      const isCurrent = () => getCredentials().refreshToken === refreshToken;
      try {
        const tokens = await publicApi.post('/auth/refresh', { refreshToken });
        if (isCurrent()) await saveCredentials({ ...getCredentials(), ...tokens });
      } catch (error) {
        if (error.code === 'account_deleted') await reportDeletion();
        if (error.code !== 'invalid_refresh_token') throw error;
        // A reset on this phone revokes the old tokens before its response brings the new ones.
        await Promise.allSettled([pendingReset]);
        if (isCurrent()) await clearCredentials({ wasRevoked: true });
      }
    }

    /** Resolves to a token newer than `expiredToken`. Concurrent callers share one refresh. */
    async function replaceAccessToken(expiredToken) {
      if (getCredentials().accessToken === expiredToken) {
        pendingRefresh ??= refreshTokens().finally(() => {
          pendingRefresh = null;
        });
        await pendingRefresh;
      }
      return getCredentials().accessToken;
    }

    return {
      getAccessToken: () => getCredentials().accessToken,
      replaceAccessToken,
      reportDeletion,
      update: (changes) => saveCredentials({ ...getCredentials(), ...changes }),
    };
  }

  return { store, load, signIn, requestResetCode, resetPassword, signOut, bindUser };
}
