export function createFakeIdentity() {
  return { provider: null, signIn: async () => null };
}
