import { errorCodes, pick } from '@react-native-documents/picker';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
}));

test('resolves the chosen files', async () => {
  pick.mockResolvedValue([{ uri: 'file:///tmp/a.gpx', name: 'a.gpx', type: 'text/xml', size: 7 }]);

  expect(await documentPicker.pickFiles()).toEqual([
    { uri: 'file:///tmp/a.gpx', name: 'a.gpx', mimeType: 'text/xml', sizeBytes: 7 },
  ]);
});

test('fills in the metadata that a provider omits', async () => {
  const uri = 'content://provider/Download%2Frun.fit';
  pick.mockResolvedValue([{ uri, name: null, type: null, size: null }]);

  expect(await documentPicker.pickFiles()).toEqual([
    { uri, name: 'run.fit', mimeType: 'application/octet-stream' },
  ]);
});

test('resolves no files when cancelled', async () => {
  pick.mockRejectedValue({ code: errorCodes.OPERATION_CANCELED });

  expect(await documentPicker.pickFiles()).toEqual([]);
});

test('rejects on any other error', async () => {
  pick.mockRejectedValue(new Error('No presenter'));

  await expect(documentPicker.pickFiles()).rejects.toThrow('No presenter');
});
