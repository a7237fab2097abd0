import { createFakeSecureStorage } from '../../../dev/fakes/secureStorage';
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
  expect(auth.store.getState()).toEqual({ credentials: null, wasRevoked: true });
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
