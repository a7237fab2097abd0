import { QueryObserver } from '@tanstack/react-query';
import { queryKeys } from './queries/queryKeys';

/** @typedef {import('./api/schema').components['schemas']['User']} User */

export function isProfileChange(write) {
  return write.type === 'updateProfile' && !write.error;
}

/** @returns {User} `user` as it will be once `writes` have been sent. */
export function applyProfileChanges(user, writes) {
  return writes.reduce((profile, write) => ({ ...profile, ...write.payload }), user);
}

/** @returns {User} The user with their unsent changes, for code outside React. */
export function getProfile({ userStore, writeQueue }) {
  const changes = writeQueue.store.getState().writes.filter(isProfileChange);
  return applyProfileChanges(userStore.getState(), changes);
}

function storeUser({ userStore, tokens }, user) {
  userStore.setState(user, true);
  return tokens.update({ user });
}

/** Stores the `user` that a write returned, and refetches whatever shows their name or settings. */
export async function saveProfile(account, user) {
  await account.queryClient.cancelQueries({ queryKey: queryKeys.me });
  await storeUser(account, user);
  account.queryClient.invalidateQueries();
}

/** Refetches the user at launch, on focus and on reconnect, for changes made on other devices. */
export function startProfileSync(account) {
  const observer = new QueryObserver(account.queryClient, {
    queryKey: queryKeys.me,
    meta: { isPersisted: false },
    async queryFn({ signal }) {
      const user = await account.api.get('/me', { signal });
      await storeUser(account, user);
      return user;
    },
  });
  return observer.subscribe(() => {});
}
