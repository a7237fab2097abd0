import { useAccount } from '../accountContext';
import { saveProfile } from '../profile';

/** Both actions need a connection. */
export function useAccountActions() {
  const account = useAccount();

  async function changePassword(passwords) {
    await saveProfile(account, await account.api.put('/me/password', passwords));
  }

  async function deleteAccount() {
    await account.api.delete('/me');
    await account.tokens.reportDeletion();
  }

  return { changePassword, deleteAccount };
}
