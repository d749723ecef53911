import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStore } from './types';

// The path is built on every call, because iOS moves the document directory at an app update.
function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'report-photos', userId);
}

function getPhotoFile(userId: string, photoId: string): File {
  return new File(getUserDirectory(userId), `${photoId}.jpg`);
}

export const devicePhotoStore: PhotoStore = {
  async savePhoto(userId, photoId, file) {
    getUserDirectory(userId).create({ intermediates: true, idempotent: true });
    await new File(file.uri).move(getPhotoFile(userId, photoId));
  },

  async findPhoto(userId, photoId) {
    const file = getPhotoFile(userId, photoId);
    return file.exists ? { uri: file.uri, name: file.name, mimeType: 'image/jpeg' } : null;
  },

  async deletePhoto(userId, photoId) {
    const file = getPhotoFile(userId, photoId);
    if (file.exists) file.delete();
  },

  async deleteUserPhotos(userId) {
    const directory = getUserDirectory(userId);
    if (directory.exists) directory.delete();
  },
};
