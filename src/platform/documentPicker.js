import { errorCodes, pick } from '@react-native-documents/picker';

/** A document provider may omit every field but `uri`. */
function convertToLocalFile({ uri, name, type, size }) {
  return {
    uri,
    name: name ?? decodeURIComponent(uri).split('/').pop(),
    mimeType: type ?? 'application/octet-stream',
    sizeBytes: size ?? undefined,
  };
}

/** @type {import('./types').Platform['documentPicker']} */
export const documentPicker = {
  async pickFiles() {
    try {
      // Neither system has a type for FIT or TCX, so a type filter would hide those files.
      const documents = await pick({ allowMultiSelection: true });
      return documents.map(convertToLocalFile);
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
