import { createFakeStore } from './fakeStore';

export const IDENTITY_PROVIDERS = ['apple', 'google'];
export const IDENTITY_OUTCOMES = ['success', 'cancel', 'failure'];

/** Issues the unsigned tokens that the dev server accepts (server/dev/fakeidentity). */
export function createFakeIdentity({ storage } = {}) {
  const store = createFakeStore(
    {
      provider: 'apple',
      outcome: 'success',
      user: { email: 'robin@paceflock.test', displayName: 'Robin Okafor' },
    },
    { name: 'identity', storage },
  );

  return {
    get provider() {
      return store.getState().provider;
    },
    async signIn() {
      const { outcome, user } = store.getState();
      if (outcome === 'failure') throw new Error('Platform sign-in failed: outcome is "failure"');
      if (outcome === 'cancel') return null;
      return { identityToken: `dev-identity:${user.email}`, displayName: user.displayName };
    },

    // Controls
    store,
    setProvider: (provider) => store.setState({ provider }),
    setOutcome: (outcome) => store.setState({ outcome }),
    setUser: (user) => store.setState({ user }),
  };
}
