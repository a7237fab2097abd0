/**
 * The release has no push transport, so it registers no token and receives no message.
 *
 * @type {import('./types').Push}
 */
export const unavailablePush = {
  getToken: async () => null,
  onMessage: () => () => {},
};
