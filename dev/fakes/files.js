import axios from 'axios';
import { strFromU8, strToU8 } from 'fflate';
import { createFakeStore } from './fakeStore';

const IS_LATIN_1 = true;

/**
 * Builds a `LocalFile` from `text` or `bytes`. Its data URI holds the content, so the file can be
 * shown as an image and lasts as long as any stored reference to it.
 */
export function createFakeFile({ name, mimeType, text, bytes = strToU8(text) }) {
  const uri = `data:${mimeType};base64,${btoa(strFromU8(bytes, IS_LATIN_1))}`;
  return { uri, name, mimeType, sizeBytes: bytes.length };
}

/** Returns the content of a fake file, or only the given range of it. */
export function readFakeFile({ uri }, { offset = 0, length = Infinity } = {}) {
  // Base64 writes each group of three bytes as four characters.
  const base64 = uri.slice(uri.indexOf(',') + 1);
  const groups = base64.slice(Math.floor(offset / 3) * 4, Math.ceil((offset + length) / 3) * 4);
  return strToU8(atob(groups), IS_LATIN_1).subarray(offset % 3, (offset % 3) + length);
}

export function createFakeFiles({ storage } = {}) {
  const store = createFakeStore({ stagedNames: [] }, { name: 'files', storage });

  return {
    getSizeBytes: async (file) => file.sizeBytes,
    readBytes: async (file, range) => readFakeFile(file, range),
    async stageFile(file) {
      store.setState(({ stagedNames }) => ({ stagedNames: [...stagedNames, file.name] }));
      return file;
    },
    async removeFile(file) {
      store.setState(({ stagedNames }) => ({
        stagedNames: stagedNames.filter((name) => name !== file.name),
      }));
    },
    async createFormPart(file) {
      return new File([readFakeFile(file)], file.name, { type: file.mimeType });
    },
    // A fake file exists only in its data URI, so there is nothing to delete.
    clearTemporaryFiles: async () => {},
    async downloadFile({ name, mimeType, url, headers }) {
      const { data } = await axios.get(url, { headers, responseType: 'arraybuffer' });
      return createFakeFile({ name, mimeType, bytes: new Uint8Array(data) });
    },

    // Controls
    listStagedNames: () => store.getState().stagedNames,
  };
}
