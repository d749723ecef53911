import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { deviceFiles } from './deviceFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function shareBytes(...bytes) {
  return deviceFiles.shareFile(new Uint8Array(bytes).buffer, 'invoice.pdf', 'application/pdf');
}

it('gives a picked file without a MIME type the generic one', async () => {
  const asset = { uri: 'file:///cache/sites.csv', name: 'sites.csv' };
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await deviceFiles.pickFile(['text/csv'])).toEqual({
    uri: 'file:///cache/sites.csv',
    name: 'sites.csv',
    mimeType: 'application/octet-stream',
  });
});

it('returns null when the picker is cancelled', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile(['text/csv'])).toBeNull();
});

it('shares a file from the cache directory', async () => {
  await shareBytes(1, 2);

  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///mock/cache/invoice.pdf', {
    mimeType: 'application/pdf',
  });
});

it('replaces a file that was shared under the same name', async () => {
  await shareBytes(1, 2, 3);

  await shareBytes(9);

  expect([...(await new File(Paths.cache, 'invoice.pdf').bytes())]).toEqual([9]);
});
