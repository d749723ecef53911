import { View } from 'react-native';

import { Button } from '@/shared/components';

import { API_URL } from './api';

export const PICKED_PHOTO = {
  uri: 'file:///cache/image.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
};

function FakeDatePicker({ maxDate, onSelect }) {
  return <Button label="Select the last date" onPress={() => onSelect(maxDate)} />;
}

function FakeReelPlayer(props) {
  return <View testID="reel-player" {...props} />;
}

function FakeSiteMap({ point }) {
  return <View accessible aria-label={`Map of ${point.lat}, ${point.lng}`} />;
}

function createFakePhotoStore() {
  const files = new Map();
  return {
    files,
    savePhoto: async (userId, photoId, file) => files.set(`${userId}/${photoId}`, file),
    findPhoto: async (userId, photoId) => files.get(`${userId}/${photoId}`) ?? null,
    deletePhoto: async (userId, photoId) => files.delete(`${userId}/${photoId}`),
    deleteUserPhotos: async (userId) => {
      for (const key of files.keys()) if (key.startsWith(`${userId}/`)) files.delete(key);
    },
  };
}

export function createFakeAdapters() {
  let storedToken = null;
  return {
    apiUrl: API_URL,
    identity: { requestIdToken: jest.fn(async () => 'id-token'), signOut: jest.fn(async () => {}) },
    tokenStore: {
      readToken: async () => storedToken,
      writeToken: async (token) => {
        storedToken = token;
      },
      deleteToken: async () => {
        storedToken = null;
      },
    },
    location: {
      getCurrentPoint: jest.fn(async () => ({
        status: 'found',
        point: { lat: 12.97, lng: 77.59 },
      })),
    },
    photoPicker: {
      pickPhoto: jest.fn(async () => ({ status: 'picked', file: PICKED_PHOTO })),
      recoverPendingPhoto: jest.fn(async () => null),
      deletePickedPhotos: jest.fn(async () => {}),
    },
    photoStore: createFakePhotoStore(),
    files: {
      pickFile: jest.fn(async () => null),
      createFormPart: async (file) => file.uri,
      shareFile: jest.fn(async () => {}),
    },
    push: {
      register: jest.fn(async () => 'push-token'),
      schedule: jest.fn(async () => {}),
      onReceive: jest.fn(() => () => {}),
    },
    notifications: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      display: jest.fn(async () => {}),
      cancelScheduled: jest.fn(async () => {}),
      cancelAll: jest.fn(async () => {}),
    },
    backgroundTask: { defineTask: jest.fn(), registerTask: jest.fn(async () => {}) },
    DatePicker: FakeDatePicker,
    ReelPlayer: FakeReelPlayer,
    SiteMap: FakeSiteMap,
  };
}
