import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import type { FileTransfer } from './types';

export const deviceFiles: FileTransfer = {
  async pickFile(mimeTypes) {
    const asset = (await DocumentPicker.getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
    };
  },

  // React Native's FormData reads the file itself from a part of this shape.
  createFormPart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType }) as unknown as Blob,

  async shareFile(content, name, mimeType) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(new Uint8Array(content));
    await Sharing.shareAsync(file.uri, { mimeType });
  },
};
