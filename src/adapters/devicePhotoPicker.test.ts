import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { devicePhotoPicker } from './devicePhotoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/IMG_1.heic' }] };
const RESIZED_FILE = {
  uri: 'file:///cache/resized.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
};

/** Returns the mock of the manipulator's context. */
function mockDecodedSize(width, height) {
  const saveAsync = async () => ({ uri: RESIZED_FILE.uri });
  const release = jest.fn();
  const renderAsync = async () => ({ width, height, saveAsync, release });
  const context = { resize: jest.fn(), renderAsync, release };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
  mockDecodedSize(4000, 3000);
});

it('returns the camera’s photo as a JPEG', async () => {
  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({
    status: 'picked',
    file: RESIZED_FILE,
  });
});

it.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])('limits a %i×%i photo to 1600 pixels on its long edge', async (width, height, expectedCalls) => {
  const { resize } = mockDecodedSize(width, height);

  await devicePhotoPicker.pickPhoto('gallery');

  expect(resize.mock.calls).toEqual(expectedCalls);
});

it('releases the context and both decoded images', async () => {
  const { release } = mockDecodedSize(4000, 3000);

  await devicePhotoPicker.pickPhoto('camera');

  expect(release).toHaveBeenCalledTimes(3);
});

it('does not open the camera without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('opens the gallery without the camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect((await devicePhotoPicker.pickPhoto('gallery')).status).toBe('picked');
});

it('reports a cancelled picker', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

it('recovers and resizes a pending photo', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

  expect(await devicePhotoPicker.recoverPendingPhoto()).toEqual(RESIZED_FILE);
});

it.each([null, { canceled: true, assets: null }, { code: 'ERR_FAILED', message: 'No file' }])(
  'recovers nothing from the pending result %j',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await devicePhotoPicker.recoverPendingPhoto()).toBeNull();
  },
);

it.each(['ImagePicker', 'ImageManipulator'])('deletes the photos cached in %s', async (name) => {
  const file = new File(Paths.cache, name, 'photo.jpg');
  file.create({ intermediates: true });

  await devicePhotoPicker.deletePickedPhotos();

  expect(file.exists).toBe(false);
});

it('discards the pending photo with the cached ones', async () => {
  await devicePhotoPicker.deletePickedPhotos();

  expect(ImagePicker.getPendingResultAsync).toHaveBeenCalled();
});
