import { appleAuth } from '@invertase/react-native-apple-authentication';
import { createIdentity } from './identity.ios';

const performRequest = jest.spyOn(appleAuth, 'performRequest');

test('the first authorization gives the token, the code and the name', async () => {
  performRequest.mockResolvedValue({
    identityToken: 'jwt',
    authorizationCode: 'code',
    fullName: { givenName: 'Ada', familyName: 'Okafor' },
  });

  expect(await createIdentity().signIn()).toEqual({
    identityToken: 'jwt',
    authorizationCode: 'code',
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
