import { devicePhotoPicker } from '@/adapters/devicePhotoPicker';
import type { FileTransfer, PhotoPicker } from '@/adapters/types';

export const browserPhotoPicker: PhotoPicker = {
  // A file dialog stands in for the camera too.
  pickPhoto: () => devicePhotoPicker.pickPhoto('gallery'),
  recoverPendingPhoto: async () => null,
  deletePickedPhotos: () => Promise.resolve(),
};

export const browserFiles: FileTransfer = {
  pickFile: (mimeTypes) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = mimeTypes.join();
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type } : null,
        );
      };
      input.click();
    }),

  async createFormPart({ uri, name, mimeType }) {
    return new File([await (await fetch(uri)).blob()], name, { type: mimeType });
  },

  async shareFile(content, name, mimeType) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
