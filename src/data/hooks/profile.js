import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../accountContext';
import { applyProfileChanges, isProfileChange } from '../profile';
import { useQueuedWrites } from './writes';

/** @returns {import('../profile').User} The signed-in user, with their unsent changes. */
export function useMe() {
  const user = useStore(useAccount().userStore);
  const changes = useQueuedWrites(isProfileChange);
  return useMemo(() => applyProfileChanges(user, changes), [user, changes]);
}

/** Both actions work offline, and resolve once the change is on disk. */
export function useProfileActions() {
  const { writeQueue, platform } = useAccount();

  function updateProfile(changes) {
    return writeQueue.enqueue({ type: 'updateProfile', subject: 'profile', payload: changes });
  }

  /** A `pickedFile` of null removes the photo. */
  async function updateAvatar(pickedFile) {
    await writeQueue.discard('avatar');
    if (!pickedFile) return updateProfile({ avatarUrl: null });
    const file = await platform.files.stageFile(pickedFile);
    return writeQueue.enqueue({ type: 'uploadAvatar', subject: 'avatar', payload: { file } });
  }

  return { updateProfile, updateAvatar };
}
