import { launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('resolves the chosen photo with a registered MIME type', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a.jpg', fileName: 'a.jpg', type: 'image/jpg', fileSize: 42 }],
  });

  expect(await imagePicker.pickImage()).toEqual({
    uri: 'file:///tmp/a.jpg',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 42,
  });
});

test('resolves null when cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage()).toBeNull();
});

test('rejects when the library resolves an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(imagePicker.pickImage()).rejects.toThrow('Activity error');
});
