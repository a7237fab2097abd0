import { createFakeFile } from '../../fakes/files';

// The phone's picker also scales photos down; here it keeps a queued one within localStorage.
const MAX_IMAGE_SIDE_PX = 768;

function openFileDialog(inputProperties) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' }, inputProperties);
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export async function pickImage() {
  const [file] = await openFileDialog({ accept: 'image/*' });
  if (!file) return null;

  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return { uri: canvas.toDataURL('image/jpeg'), name: 'photo.jpg', mimeType: 'image/jpeg' };
}

export async function pickFiles() {
  const files = await openFileDialog({ multiple: true });
  return Promise.all(
    files.map(async (file) =>
      createFakeFile({
        name: file.name,
        mimeType: file.type || 'application/octet-stream',
        bytes: new Uint8Array(await file.arrayBuffer()),
      }),
    ),
  );
}
