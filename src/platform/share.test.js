import Share from 'react-native-share';
import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares text, and does not treat dismissal as a failure', async () => {
  await share.shareText('Join my crew');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Join my crew', failOnCancel: false });
});

test('shares a file with its MIME type', async () => {
  await share.shareFile({ uri: 'file:///a.png', name: 'a.png', mimeType: 'image/png' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///a.png',
    type: 'image/png',
    failOnCancel: false,
  });
});
