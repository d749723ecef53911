// expo-file-system runs here on the in-memory native module that the package ships for Jest.
import { File, Paths } from 'expo-file-system';

import { devicePhotoStore } from './devicePhotoStore';

async function savePickedPhoto(userId, photoId, content = 'pixels') {
  const file = new File(Paths.cache, 'image.jpg');
  file.create();
  file.write(content);
  await devicePhotoStore.savePhoto(userId, photoId, { uri: file.uri, name: file.name });
}

async function readPhoto(userId, photoId) {
  const photo = await devicePhotoStore.findPhoto(userId, photoId);
  return photo && new File(photo.uri).text();
}

afterEach(() => Promise.all(['user-1', 'user-2'].map(devicePhotoStore.deleteUserPhotos)));

it('moves a photo from the cache to the document directory', async () => {
  await savePickedPhoto('user-1', 'photo-1');

  expect((await devicePhotoStore.findPhoto('user-1', 'photo-1')).uri).toBe(
    'file:///mock/document/report-photos/user-1/photo-1.jpg',
  );
  expect(new File(Paths.cache, 'image.jpg').exists).toBe(false);
});

it('keeps two photos that were picked under one name', async () => {
  await savePickedPhoto('user-1', 'photo-1', 'first');
  await savePickedPhoto('user-1', 'photo-2', 'second');

  expect(await readPhoto('user-1', 'photo-1')).toBe('first');
  expect(await readPhoto('user-1', 'photo-2')).toBe('second');
});

it('finds no photo after its deletion', async () => {
  await savePickedPhoto('user-1', 'photo-1');

  await devicePhotoStore.deletePhoto('user-1', 'photo-1');

  expect(await readPhoto('user-1', 'photo-1')).toBeNull();
});

it('accepts the deletion of an absent photo', async () => {
  await expect(devicePhotoStore.deletePhoto('user-1', 'photo-1')).resolves.toBeUndefined();
});

it('deletes the photos of one user only', async () => {
  await savePickedPhoto('user-1', 'photo-1');
  await savePickedPhoto('user-2', 'photo-2');

  await devicePhotoStore.deleteUserPhotos('user-1');

  expect(await readPhoto('user-1', 'photo-1')).toBeNull();
  expect(await readPhoto('user-2', 'photo-2')).toBe('pixels');
});
