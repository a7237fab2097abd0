import { randomUUID } from 'node:crypto';
import demoLogin from '../../dev/data/demoLogin.json';
import { createApiClient } from './apiClient';

/** @typedef {{ id: string, email: string, password: string, displayName: string, api: object }} TestUser */

export function logIn({ email, password }) {
  return createApiClient().post('/auth/login', { email, password });
}

/**
 * Signs up an account that has completed first launch. `profile` takes the fields of `PATCH /me`.
 *
 * @returns {Promise<TestUser>}
 */
export async function createUser(profile = {}) {
  const login = { email: `${randomUUID().slice(0, 8)}@paceflock.test`, password: 'test-password' };
  const { accessToken } = await createApiClient().post('/auth/signup', login);
  const api = createApiClient(accessToken);
  const user = await api.patch('/me', { displayName: 'Alex Rivera', units: 'km', ...profile });
  return { ...user, ...login, api };
}

/**
 * The seeded account, which all tests of a run share; tests that change data call `createUser`.
 *
 * @returns {Promise<TestUser>}
 */
export async function getDemoUser() {
  const { accessToken, user } = await logIn(demoLogin);
  return { ...user, ...demoLogin, api: createApiClient(accessToken) };
}
