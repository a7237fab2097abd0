import Share from 'react-native-share';

/** @type {import('./types').Share} */
export const share = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },
};
