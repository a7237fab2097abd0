import { i18n } from '../../i18n/i18n';
import { saveProfile } from '../profile';

const UPLOAD_TIMEOUT_MS = 120_000;

export const profileWrites = {
  updateProfile: {
    getTitle: () => i18n.t('profile.writes.updateProfile'),
    merge: (queuedChanges, changes) => ({ ...queuedChanges, ...changes }),
    async send(changes, account) {
      await saveProfile(account, await account.api.patch('/me', changes));
    },
  },

  uploadAvatar: {
    getTitle: () => i18n.t('profile.writes.uploadAvatar'),
    async send({ file }, account) {
      const { api, platform } = account;
      const form = new FormData();
      form.append('file', await platform.files.createFormPart(file));
      const { url } = await api.post('/media', form, {
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
      });
      await saveProfile(account, await api.patch('/me', { avatarUrl: url }));
      await platform.files.removeFile(file);
    },
    discard: ({ file }, { platform }) => platform.files.removeFile(file),
  },
};
