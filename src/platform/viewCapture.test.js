import { captureRef } from 'react-native-view-shot';
import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each(['/tmp/a.png', 'file:///tmp/a.png'])(
  'the result %s becomes a file URI',
  async (result) => {
    captureRef.mockResolvedValue(result);

    expect(await viewCapture.captureView({ current: {} })).toEqual({
      uri: 'file:///tmp/a.png',
      name: 'a.png',
      mimeType: 'image/png',
    });
  },
);
