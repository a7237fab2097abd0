import { captureRef } from 'react-native-view-shot';

/** @type {import('./types').Platform['viewCapture']} */
export const viewCapture = {
  async captureView(viewRef) {
    // The result is a path on iOS and a URI on Android.
    const result = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
    const uri = result.startsWith('/') ? `file://${result}` : result;
    return { uri, name: uri.split('/').pop(), mimeType: 'image/png' };
  },
};
