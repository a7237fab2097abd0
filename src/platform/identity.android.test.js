import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { createIdentity } from './identity.android';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const identity = createIdentity({ googleWebClientId: 'client-id' });

test('a build without a client ID has no provider', () => {
  expect(createIdentity({ googleWebClientId: '' }).provider).toBeNull();
});

test('gives the token issued for the client ID', async () => {
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'jwt', user: { name: 'Ada Okafor' } },
  });

  expect(await identity.signIn()).toEqual({ identityToken: 'jwt', displayName: 'Ada Okafor' });
  expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'client-id' });
});

test('a cancelled sign-in resolves null', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await identity.signIn()).toBeNull();
});

test('a response without a token rejects', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: null, user: {} } });

  await expect(identity.signIn()).rejects.toThrow('idToken');
});
