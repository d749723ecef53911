import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { switchLanguage } from '@/features/auth/language';
import { mockRefusal, mockRoute } from '@test/api';
import { buildJob, mockProviderReads } from '@test/factories/jobs';
import { PICKED_PHOTO } from '@test/fakeAdapters';
import { fillField, goOffline, pressControl, renderApp } from '@test/renderApp';
import { goOnline, killApp, mockUploads, openReport, takePhoto } from '@test/reportDrafts';

function pickNext(adapters, uri) {
  const file = { uri, name: 'image.jpg', mimeType: 'image/jpeg' };
  adapters.photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'picked', file });
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

beforeEach(() => mockProviderReads());

it('delivers two photos of the same name after a restart and a failed upload', async () => {
  const { adapters } = await openReport();
  await goOffline();
  pickNext(adapters, 'file:///camera/image.jpg');
  await takePhoto('before');
  pickNext(adapters, 'file:///gallery/image.jpg');
  await takePhoto('after');
  killApp();
  const receivedFiles = [];
  mockRoute('POST /uploads', ({ body }) => {
    receivedFiles.push(...body.getAll('file'));
    return [201, { id: `upload-${receivedFiles.length}` }];
  }).mockReturnValueOnce([500, { code: 'internal_error', message: 'Something went wrong.' }]);
  await goOnline();

  await renderApp({ path: 'jobs', user: { role: 'provider' }, adapters });
  await screen.findByText(/1 of 2 photos uploaded/);
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(receivedFiles).toEqual(['file:///gallery/image.jpg', 'file:///camera/image.jpg']);
});

it('keeps the draft and shows the reason when the server refuses a photo', async () => {
  mockRefusal('POST /uploads', 422, { code: 'file_empty', message: 'This file is empty.' });
  await openReport();
  await fillField('Notes', 'Half done');

  await takePhoto('before');

  expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half done');
});

it('resumes the draft and its upload after a 401 and a new sign-in', async () => {
  mockRefusal('POST /uploads', 401, { code: 'session_invalid', message: 'Sign in again.' });
  const { adapters } = await openReport();
  await takePhoto('before');
  await findButton('Continue with Google');
  killApp();
  mockUploads();

  await openReport({ adapters });

  expect(await findButton('Before photo 1 · Uploaded')).toBeOnTheScreen();
});

it('neither shows nor uploads a draft under a second account', async () => {
  const { adapters } = await openReport();
  await goOffline();
  await fillField('Notes', 'Half done');
  await takePhoto('before');
  killApp();
  const upload = mockUploads();
  await goOnline();

  await openReport({ adapters, user: { id: 'user-2', role: 'provider' } });

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  expect(upload).not.toHaveBeenCalled();
});

it('recovers the photo of a camera session during which Android killed the app', async () => {
  mockUploads();
  const { adapters } = await openReport();
  await pressControl('Add an after photo');
  killApp();
  adapters.photoPicker.recoverPendingPhoto.mockResolvedValueOnce(PICKED_PHOTO);

  await openReport({ adapters });

  expect(await findButton('After photo 1 · Uploaded')).toBeOnTheScreen();
});

it('keeps checklist answers across a language switch', async () => {
  await openReport();
  await pressControl('Cables secure: not OK', 'radio');
  mockProviderReads({ jobs: [buildJob({ checklistItems: ['सिस्टम बंद', 'केबल कसी हैं'] })] });

  await act(() => switchLanguage('hi'));

  expect(await screen.findByRole('radio', { name: 'केबल कसी हैं: ठीक नहीं है' })).toBeChecked();
});

it('says so when the phone cannot save a change', async () => {
  await openReport();
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  await fillField('Notes', 'Half done');

  expect(await screen.findByText(/could not save your last change/)).toBeOnTheScreen();
});

it('warns about an unsent report at sign-out', async () => {
  const { adapters } = await openReport();
  await fillField('Notes', 'Half done');
  killApp();
  await renderApp({ path: 'profile', user: { role: 'provider' }, adapters });

  await pressControl('Sign out');

  expect(await screen.findByText(/You have 1 unsent report/)).toBeOnTheScreen();
});

it('deletes the drafts and photos of a deleted account', async () => {
  mockUploads();
  const { adapters } = await openReport();
  await takePhoto('before');
  await waitFor(() => expect(adapters.photoStore.files.size).toBe(1));
  killApp();
  const purgeDate = '2027-02-04';
  mockRoute('GET /me/deletion', { returnedJobCount: 1, purgeDate });
  mockRoute('POST /me/deletion', { purgeDate });
  await renderApp({ path: 'profile/delete', user: { role: 'provider' }, adapters });

  await pressControl('Delete my account');
  await pressControl('Delete for good');
  await findButton('Continue with Google');

  expect(await AsyncStorage.getItem('report-drafts:user-1')).toBeNull();
  expect(adapters.photoStore.files.size).toBe(0);
});
