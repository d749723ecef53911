import { onlineManager } from '@tanstack/react-query';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { deviceFiles } from '@/adapters/deviceFiles';
import { API_URL } from '@test/api';
import { PICKED_PHOTO } from '@test/fakeAdapters';

import { installAdapters } from './adapters';
import { configureApiClient } from './http';
import { sendFile } from './uploads';

/** Starts a request that never ends, and returns the options that it was given. */
function startEndlessRequest() {
  return new Promise((resolve) => {
    void sendFile(PICKED_PHOTO, (part, options) => {
      resolve(options);
      return new Promise(() => {});
    });
  });
}

/** axios reads the global FormData when it loads. A phone installs React Native's before that. */
function loadClientWithNativeFormData() {
  global.FormData = NativeFormData;
  let client;
  jest.isolateModules(() => {
    jest.requireActual('./adapters').installAdapters({ files: deviceFiles });
    jest.requireActual('./http').configureApiClient(API_URL);
    client = { ...jest.requireActual('@test/api'), ...jest.requireActual('./uploads') };
  });
  return client;
}

beforeEach(() => {
  installAdapters({ files: deviceFiles });
  configureApiClient(API_URL);
});

it('sends the file as a part that React Native reads from disk', async () => {
  const { mockRoute, uploadFile } = loadClientWithNativeFormData();
  const upload = mockRoute('POST /uploads', { id: 'upload-1' });

  await uploadFile(PICKED_PHOTO, 'report_photo');

  expect(upload.mock.calls[0][0].body.getParts()).toMatchObject([
    { fieldName: 'purpose', string: 'report_photo' },
    {
      uri: 'file:///cache/image.jpg',
      headers: {
        'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});

it('aborts and goes offline after 15 s without progress', async () => {
  const { signal } = await startEndlessRequest();

  jest.advanceTimersByTime(15_000);

  expect(signal.aborted).toBe(true);
  expect(onlineManager.isOnline()).toBe(false);
});

it('lets a slow upload continue while it makes progress', async () => {
  const { signal, onUploadProgress } = await startEndlessRequest();

  jest.advanceTimersByTime(14_000);
  onUploadProgress();
  jest.advanceTimersByTime(14_000);

  expect(signal.aborted).toBe(false);
});
