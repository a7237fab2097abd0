import { copyFile, downloadFile, exists, read, stat, unlink } from '@dr.pogodin/react-native-fs';
import { files } from './files';

jest.mock('uuid', () => ({ v4: () => 'id' }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app/Caches',
  DocumentDirectoryPath: '/app/Documents',
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

const PHOTO = { uri: 'file:///tmp/my%20photo.jpg', name: 'my photo.jpg', mimeType: 'image/jpeg' };
const DOWNLOAD = {
  name: 'export.zip',
  mimeType: 'application/zip',
  url: 'https://api.example.com/export',
  headers: { Authorization: 'Bearer token' },
};

beforeEach(() => jest.resetAllMocks());

test('stageFile copies the decoded path to the documents directory', async () => {
  const stagedFile = await files.stageFile(PHOTO);

  expect(copyFile).toHaveBeenCalledWith(
    '/tmp/my photo.jpg',
    '/app/Documents/staged-uploads/id-my photo.jpg',
  );
  expect(stagedFile).toEqual({
    ...PHOTO,
    uri: 'file:///app/Documents/staged-uploads/id-my%20photo.jpg',
  });
});

test('a staged file is found after the app container has moved', async () => {
  const formPart = await files.createFormPart({
    ...PHOTO,
    uri: 'file:///previous/Documents/staged-uploads/id.jpg',
  });

  expect(formPart).toEqual({
    uri: 'file:///app/Documents/staged-uploads/id.jpg',
    name: 'my photo.jpg',
    type: 'image/jpeg',
  });
});

test.each([
  [true, [['/tmp/my photo.jpg']]],
  [false, []],
])('removeFile unlinks only an existing file (exists: %s)', async (isPresent, expectedCalls) => {
  exists.mockResolvedValue(isPresent);

  await files.removeFile(PHOTO);

  expect(unlink.mock.calls).toEqual(expectedCalls);
});

test('readBytes preserves bytes above 127', async () => {
  read.mockResolvedValue('AH+A/w==');

  expect(await files.readBytes(PHOTO, { offset: 0, length: 4 })).toEqual(
    Uint8Array.of(0, 127, 128, 255),
  );
});

test('readBytes passes a content URI unchanged', async () => {
  read.mockResolvedValue('');
  const uri = 'content://downloads/document/raw%3Arun.fit';

  await files.readBytes({ uri }, { offset: 100, length: 4 });

  expect(read).toHaveBeenCalledWith(uri, 4, 100, 'base64');
});

test('getSizeBytes asks the file system when the picker gave no size', async () => {
  stat.mockResolvedValue({ size: 2048 });

  expect(await files.getSizeBytes(PHOTO)).toBe(2048);
});

test('separators in a file name do not leave the exports directory', async () => {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 200 }) });

  const file = await files.downloadFile({ ...DOWNLOAD, name: '../5/10 #1.gpx' });

  expect(file.uri).toBe('file:///app/Caches/exports/..-5-10%20%231.gpx');
});

test('downloadFile sends the headers and resolves the file', async () => {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 200, bytesWritten: 9 }) });

  const file = await files.downloadFile(DOWNLOAD);

  expect(downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: DOWNLOAD.url,
    headers: DOWNLOAD.headers,
  });
  expect(file).toMatchObject({ uri: 'file:///app/Caches/exports/export.zip', sizeBytes: 9 });
});

test('downloadFile rejects on an error status', async () => {
  downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 401 }) });

  await expect(files.downloadFile(DOWNLOAD)).rejects.toMatchObject({ status: 401 });
});

test('clearTemporaryFiles deletes the directory of exports', async () => {
  exists.mockResolvedValue(true);

  await files.clearTemporaryFiles();

  expect(unlink).toHaveBeenCalledWith('/app/Caches/exports');
});
