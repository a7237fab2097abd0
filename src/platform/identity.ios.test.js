import { appleAuth } from '@invertase/react-native-apple-authentication';
import { createIdentity } from './identity.ios';

const performRequest = jest.spyOn(appleAuth, 'performRequest');

test('the first authorization gives the token and the name', async () => {
  performRequest.mockResolvedValue({
    identityToken: 'jwt',
    fullName: { givenName: 'Ada', familyName: 'Okafor' },
  });

  expect(await createIdentity().signIn()).toEqual({
    identityToken: 'jwt',
    displayName: 'Ada Okafor',
  });
});

test('a later authorization gives no name', async () => {
  performRequest.mockResolvedValue({
    identityToken: 'jwt',
    fullName: { givenName: null, familyName: null },
  });

  expect(await createIdentity().signIn()).toEqual({ identityToken: 'jwt' });
});

test('a cancelled sign-in resolves null', async () => {
  performRequest.mockRejectedValue({ code: appleAuth.Error.CANCELED });

  expect(await createIdentity().signIn()).toBeNull();
});

test('a response without a token rejects', async () => {
  performRequest.mockResolvedValue({ identityToken: null });

  await expect(createIdentity().signIn()).rejects.toThrow('identityToken');
});
