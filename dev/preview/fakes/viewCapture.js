import { captureRef } from 'react-native-view-shot';

export async function captureView(viewRef) {
  const uri = await captureRef(viewRef, { format: 'png', result: 'data-uri' });
  return { uri, name: 'paceflock.png', mimeType: 'image/png' };
}
