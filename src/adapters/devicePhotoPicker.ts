import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile, PhotoPicker } from './types';

// These settings give a JPEG of about 300 kB.
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.65;
// The originals and the resized copies. Neither library has a call that deletes them.
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

async function resizePhoto(uri: string): Promise<LocalFile> {
  // The picker's own width and height can ignore the EXIF orientation; the decoded image's do not.
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
  for (const sharedObject of [context, original, image]) sharedObject.release();
  return { uri: saved.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const result =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync()
        : await ImagePicker.launchImageLibraryAsync();
    const asset = result.assets?.[0];
    return asset
      ? { status: 'picked', file: await resizePhoto(asset.uri) }
      : { status: 'cancelled' };
  },

  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? resizePhoto(asset.uri) : null;
  },

  async deletePickedPhotos() {
    // Reading the pending result discards it, even when the read fails.
    await ImagePicker.getPendingResultAsync().catch(() => null);
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
