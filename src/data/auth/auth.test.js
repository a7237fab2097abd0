import { createFakeSecureStorage } from '../../../dev/fakes/secureStorage';
import { flushPromises } from '../../../dev/testing/flushPromises';
import { createAccountApi } from '../api/apiClient';
import { ApiError } from '../api/ApiError';
import { createAuth } from './auth';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

function createError(status, code) {
  return new ApiError({ status, code, message: code });
}

/** Signs Maya in with an access token that the server treats as expired. */
async function signInWithExpiredToken(refresh) {
  const publicApi = {
    async post(endpoint, body) {
      if (endpoint === '/auth/refresh') return refresh(body);
      return { accessToken: 'access-1', refreshToken: 'refresh-1', user: { id: body.name } };
    },
    async request({ headers }) {
      if (headers.Authorization !== 'Bearer access-2') throw createError(401, 'unauthorized');
      return 'response';
    },
  };
  const secureStorage = createFakeSecureStorage();
  const auth = createAuth({ publicApi, secureStorage });
  await auth.signIn('/auth/login', { name: 'maya' });
  return { auth, secureStorage, api: createAccountApi(publicApi, auth.bindUser('maya')) };
}

test('concurrent requests with an expired token share one refresh', async () => {
  const refresh = jest.fn(async () => NEW_TOKENS);
  const { api } = await signInWithExpiredToken(refresh);

  const responses = await Promise.all([api.get('/me'), api.get('/sessions')]);

  expect(responses).toEqual(['response', 'response']);
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('the next launch finds the rotated tokens without a connection', async () => {
  const { api, secureStorage } = await signInWithExpiredToken(async () => NEW_TOKENS);
  await api.get('/me');

  const relaunchedAuth = createAuth({ publicApi: {}, secureStorage });
  await relaunchedAuth.load();

  expect(relaunchedAuth.store.getState().credentials).toMatchObject(NEW_TOKENS);
});

test('a rejected refresh token signs out', async () => {
  const { api, auth } = await signInWithExpiredToken(() =>
    Promise.reject(createError(401, 'invalid_refresh_token')),
  );

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
  expect(auth.store.getState()).toMatchObject({
    credentials: null,
    wasRevoked: true,
    wasDeleted: false,
  });
});

test.each([
  [0, 'network_unavailable'],
  [429, 'rate_limited'],
  [500, 'internal_error'],
])('a refresh that fails with %d %s keeps the user signed in', async (status, code) => {
  const { api, auth } = await signInWithExpiredToken(() =>
    Promise.reject(createError(status, code)),
  );

  await expect(api.get('/me')).rejects.toMatchObject({ code });
  expect(auth.store.getState().credentials.user.id).toBe('maya');
});

test('a request of the previous user is not sent with the next user’s token', async () => {
  const { api, auth } = await signInWithExpiredToken(async () => NEW_TOKENS);
  await auth.signOut();
  await auth.signIn('/auth/login', { name: 'jonas' });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'signed_out' });
});

test('a refresh that reports a deleted account signs out as deleted', async () => {
  const { auth, api } = await signInWithExpiredToken(() =>
    Promise.reject(createError(401, 'account_deleted')),
  );

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'account_deleted' });

  expect(auth.store.getState()).toMatchObject({ credentials: null, wasDeleted: true });
});

test('a password reset on this phone does not sign it out', async () => {
  let resolveReset;
  const publicApi = {
    post: jest
      .fn()
      .mockResolvedValueOnce({
        accessToken: 'access-1',
        refreshToken: 'refresh-1',
        user: { id: 'maya' },
      })
      .mockReturnValueOnce(
        new Promise((resolve) => {
          resolveReset = resolve;
        }),
      )
      .mockRejectedValueOnce(createError(401, 'invalid_refresh_token')),
  };
  const auth = createAuth({ publicApi, secureStorage: createFakeSecureStorage() });
  await auth.signIn('/auth/login', {});

  auth.resetPassword({});
  const accessToken = auth.bindUser('maya').replaceAccessToken('access-1');
  await flushPromises();
  resolveReset({ ...NEW_TOKENS, user: { id: 'maya' } });

  await expect(accessToken).resolves.toBe('access-2');
});
