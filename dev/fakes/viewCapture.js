const ONE_PIXEL_PNG_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export function createFakeViewCapture() {
  return {
    captureView: async () => ({ uri: ONE_PIXEL_PNG_URI, name: 'view.png', mimeType: 'image/png' }),
  };
}
