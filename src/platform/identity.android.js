import { GoogleSignin } from '@react-native-google-signin/google-signin';

/**
 * @param {{ googleWebClientId?: string }} options The audience of the identity token.
 * @returns {import('./types').Identity}
 */
export function createIdentity({ googleWebClientId }) {
  return {
    provider: googleWebClientId ? 'google' : null,

    async signIn() {
      GoogleSignin.configure({ webClientId: googleWebClientId });
      await GoogleSignin.hasPlayServices();
      const { type, data } = await GoogleSignin.signIn();
      if (type === 'cancelled') return null;
      // Otherwise the next sign-in skips the account chooser and reuses this account.
      await GoogleSignin.signOut();
      if (!data.idToken) throw new Error('Google Sign-In returned no idToken');
      return { identityToken: data.idToken, displayName: data.user.name ?? undefined };
    },
  };
}
