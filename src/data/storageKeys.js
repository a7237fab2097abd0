/** The AsyncStorage key of one account's `name`. With no `name`, the prefix of all its keys. */
export function getStorageKey(userId, name = '') {
  return `account/${userId}/${name}`;
}
