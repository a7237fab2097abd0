import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

const FILE_SCHEME = 'file://';
const STAGING_DIRECTORY_NAME = 'staged-uploads';
const STAGING_DIRECTORY = `${DocumentDirectoryPath}/${STAGING_DIRECTORY_NAME}`;
// The share sheet on Android can read files in the cache directory only.
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/exports`;

function convertPathToUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** The library takes decoded paths, and Android's `content://` URIs unchanged. */
function resolvePath({ uri }) {
  if (!uri.startsWith(FILE_SCHEME)) return uri;
  const path = decodeURIComponent(uri.slice(FILE_SCHEME.length));
  const [directoryName, fileName] = path.split('/').slice(-2);
  // An iOS update moves the app's container, and a queued upload still holds the previous path.
  return directoryName === STAGING_DIRECTORY_NAME ? `${STAGING_DIRECTORY}/${fileName}` : path;
}

/** `name` can come from a session title, so its separators must not form a path. */
async function preparePath(directory, name) {
  await mkdir(directory);
  return `${directory}/${name.replace(/[/\\:]/g, '-')}`;
}

/** @type {import('./types').Files} */
export const files = {
  async stageFile(file) {
    const path = await preparePath(STAGING_DIRECTORY, `${createUuid()}-${file.name}`);
    await copyFile(resolvePath(file), path);
    return { ...file, uri: convertPathToUri(path) };
  },

  async removeFile(file) {
    const path = resolvePath(file);
    if (await exists(path)) await unlink(path);
  },

  async getSizeBytes(file) {
    return file.sizeBytes ?? (await stat(resolvePath(file))).size;
  },

  async readBytes(file, { offset, length }) {
    const binaryText = atob(await read(resolvePath(file), length, offset, 'base64'));
    const bytes = new Uint8Array(binaryText.length);
    for (let index = 0; index < bytes.length; index += 1) {
      bytes[index] = binaryText.charCodeAt(index);
    }
    return bytes;
  },

  async createFormPart(file) {
    const uri = file.uri.startsWith(FILE_SCHEME) ? convertPathToUri(resolvePath(file)) : file.uri;
    return { uri, name: file.name, type: file.mimeType };
  },

  async clearTemporaryFiles() {
    if (await exists(TEMPORARY_DIRECTORY)) await unlink(TEMPORARY_DIRECTORY);
  },

  async downloadFile({ name, mimeType, url, headers }) {
    const path = await preparePath(TEMPORARY_DIRECTORY, name);
    const download = downloadFile({ fromUrl: url, toFile: path, headers });
    const { statusCode, bytesWritten } = await download.promise;
    if (statusCode !== 200) {
      const error = new Error(`Download of "${name}" failed with HTTP status ${statusCode}`);
      throw Object.assign(error, { status: statusCode });
    }
    return { uri: convertPathToUri(path), name, mimeType, sizeBytes: bytesWritten };
  },
};
