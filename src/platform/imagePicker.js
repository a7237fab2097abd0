import { launchImageLibrary } from 'react-native-image-picker';

const MAX_SIDE_PX = 1600;

/** @type {import('./types').Platform['imagePicker']} */
export const imagePicker = {
  async pickImage() {
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_SIDE_PX,
      maxHeight: MAX_SIDE_PX,
      quality: 0.9,
      // Converts HEIC, which the server cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) return null;
    if (errorCode) throw new Error(`Image picker failed with code ${errorCode}: ${errorMessage}`);
    const [{ uri, fileName, type, fileSize }] = assets;
    // The library reports JPEG as "image/jpg" on iOS, which is not a registered type.
    const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
    return { uri, name: fileName, mimeType, sizeBytes: fileSize };
  },
};
