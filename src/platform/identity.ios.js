import { appleAuth } from '@invertase/react-native-apple-authentication';

async function signIn() {
  try {
    const { identityToken, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    if (!identityToken) throw new Error('Sign in with Apple returned no identityToken');
    // Apple sends the name with the first authorization only.
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return {
      identityToken,
      authorizationCode: authorizationCode ?? undefined,
      displayName: displayName || undefined,
    };
  } catch (error) {
    if (error.code === appleAuth.Error.CANCELED) return null;
    throw error;
  }
}

/** @returns {import('./types').Identity} */
export function createIdentity() {
  return { provider: 'apple', signIn };
}
