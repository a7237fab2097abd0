import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSubmit } from '../../components/form/useSubmit';
import { ErrorNotice } from '../../components/state/Notice';
import { useServices } from '../../data/accountContext';
import { usePlatform } from '../../platformContext';
import { LinkAccountSheet } from './LinkAccountSheet';
import { ProviderButton } from './ProviderButton';

function throwPlatformError(cause) {
  const error = new Error('the identity provider returned no token', { cause });
  throw Object.assign(error, { code: 'platform_sign_in_failed' });
}

/** Continue with Apple or Google, whichever the phone has. */
export function PlatformSignIn() {
  const { auth } = useServices();
  const { identity } = usePlatform();
  const { provider } = identity;
  const [unlinkedIdentity, setUnlinkedIdentity] = useState(null);

  function signIn({ identityToken, authorizationCode, displayName }, password) {
    const body = { provider, identityToken, authorizationCode, password };
    return auth.signIn('/auth/platform', body, { suggestedName: displayName });
  }

  const { submit, error, isSubmitting } = useSubmit(useForm(), async () => {
    const verifiedIdentity = await identity.signIn().catch(throwPlatformError);
    if (!verifiedIdentity) return;
    try {
      await signIn(verifiedIdentity);
    } catch (signInError) {
      if (signInError.code !== 'password_required') throw signInError;
      setUnlinkedIdentity(verifiedIdentity);
    }
  });

  if (!provider) return null;
  return (
    <>
      <ErrorNotice error={error} />
      <ProviderButton provider={provider} isLoading={isSubmitting} onPress={submit} />
      <LinkAccountSheet
        provider={provider}
        isOpen={unlinkedIdentity !== null}
        onSubmit={(password) => signIn(unlinkedIdentity, password)}
        onClose={() => setUnlinkedIdentity(null)}
      />
    </>
  );
}
