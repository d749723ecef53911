import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { ScrollView } from 'react-native';

import { clearSession } from '@/lib/session';
import { mockRoute } from '@test/api';
import { buildJob, buildOwnProfile, mockProviderReads } from '@test/factories/jobs';
import { PICKED_PHOTO } from '@test/fakeAdapters';
import { fillField, goOffline, pressControl, renderApp } from '@test/renderApp';
import { killApp } from '@test/reportDrafts';

function openProviderApp(path, reads) {
  mockProviderReads(reads);
  return renderApp({ path, user: { role: 'provider' } });
}

function openJob(fields) {
  return openProviderApp('jobs/booking-1', { jobs: [buildJob(fields)] });
}

describe('application', () => {
  it('sends the typed details with the uploaded ID', async () => {
    mockRoute('POST /uploads', { id: 'document-2' });
    const save = mockRoute('PUT /me/provider-profile', buildOwnProfile({ status: 'pending' }));
    await openProviderApp('application', { profile: null });
    await fillField('Business name', 'Deccan Solar');
    await fillField('Years of experience', '2');
    await fillField('Service pincodes', '560001, 560002\n560001');
    await pressControl('Add ID photo');
    await pressControl('Take a photo');
    await screen.findByText('Replace photo');

    await pressControl('Send for review');

    expect(save.mock.calls[0][0].body).toEqual({
      businessName: 'Deccan Solar',
      experienceYears: 2,
      pincodes: ['560001', '560002'],
      idDocumentId: 'document-2',
    });
  });

  it('sends the same ID photo again after a failed upload', async () => {
    const failure = [500, { code: 'internal_error', message: 'Something went wrong.' }];
    mockRoute('POST /uploads', { id: 'document-2' }).mockReturnValueOnce(failure);
    await openProviderApp('application', { profile: null });
    await pressControl('Add ID photo');
    await pressControl('Take a photo');

    await pressControl('Try again');

    expect(await screen.findByText('Replace photo')).toBeOnTheScreen();
  });

  it('resumes with the text and the photo after Android killed the app behind the camera', async () => {
    mockRoute('POST /uploads', { id: 'document-2' });
    const { adapters } = await openProviderApp('application', { profile: null });
    await fillField('Business name', 'Deccan Solar');
    await pressControl('Add ID photo');
    killApp();
    adapters.photoPicker.recoverPendingPhoto.mockResolvedValueOnce(PICKED_PHOTO);

    await renderApp({ path: 'jobs', user: { role: 'provider' }, adapters });

    expect(await screen.findByText('Replace photo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Deccan Solar');
  });

  it('deletes the saved text when the session ends', async () => {
    await openProviderApp('application', { profile: null });
    await pressControl('Add ID photo');
    expect(await AsyncStorage.getAllKeys()).toContain('form-backup:user-1');

    await act(clearSession);

    expect(await AsyncStorage.getAllKeys()).not.toContain('form-backup:user-1');
  });

  it('deletes the picked photos when the session ends', async () => {
    const { adapters } = await openProviderApp('application', { profile: null });

    await act(clearSession);

    expect(adapters.photoPicker.deletePickedPhotos).toHaveBeenCalled();
  });

  it('scrolls to the ID when nothing else is missing', async () => {
    await openProviderApp('application', { profile: buildOwnProfile({ idDocumentId: '' }) });

    await pressControl('Save');

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
  });

  it('does not scroll past an earlier error to the missing ID', async () => {
    await openProviderApp('application', { profile: null });

    await pressControl('Send for review');

    expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalled();
  });

  it('shows the reason for a rejection instead of the jobs', async () => {
    const profile = buildOwnProfile({ status: 'rejected', reviewNote: 'The ID is blurred.' });

    await openProviderApp('jobs', { profile });

    expect(await screen.findByText('Our note: The ID is blurred.')).toBeOnTheScreen();
    expect(screen.queryByText('Upcoming')).toBeNull();
  });

  it('offers notifications while the application is pending', async () => {
    const profile = buildOwnProfile({ status: 'pending' });
    const { adapters } = await openProviderApp('jobs', { profile });

    await pressControl('Turn on notifications');

    expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('keeps a name that awaits review when the pincodes change', async () => {
    const profile = buildOwnProfile({ pendingBusinessName: 'Sunline Solar' });
    const save = mockRoute('PUT /me/provider-profile', profile);
    await openProviderApp('application', { profile });
    await fillField('Service pincodes', '110001');

    await pressControl('Save');

    expect(save.mock.calls[0][0].body.businessName).toBe('Sunline Solar');
  });
});

describe('job list', () => {
  it('has one heading for each date and slot', async () => {
    const jobs = [
      buildJob({ id: 'booking-1', date: '2027-01-09' }),
      buildJob({ id: 'booking-2' }),
      buildJob({ id: 'booking-3' }),
      buildJob({ id: 'booking-4', slot: 'afternoon' }),
    ];

    await openProviderApp('jobs', { jobs });

    const headings = await screen.findAllByText(/· (Morning|Afternoon)$/);
    expect(headings.map(({ props }) => props.children)).toEqual([
      'Overdue · Yesterday · Morning',
      'Today · Morning',
      'Today · Afternoon',
    ]);
  });

  it('calls the site', async () => {
    await openProviderApp('jobs');

    await pressControl('Call site');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+919876543210');
  });
});

describe('job detail', () => {
  it('starts a job on its date without a question', async () => {
    const start = mockRoute('POST /bookings/booking-1/start', buildJob());
    await openJob({ status: 'assigned' });

    await pressControl('Start');

    expect(start).toHaveBeenCalledTimes(1);
  });

  it('asks before starting ahead of the booked date', async () => {
    const start = mockRoute('POST /bookings/booking-1/start', buildJob());
    await openJob({ status: 'assigned', date: '2027-01-11' });

    await pressControl('Start');

    expect(screen.getByText('Start before the booked date?')).toBeOnTheScreen();
    expect(start).not.toHaveBeenCalled();
  });

  it('disables Start offline', async () => {
    await openJob({ status: 'assigned' });
    await screen.findByRole('button', { name: 'Start' });

    await goOffline();

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('reports a problem by its code', async () => {
    const report = mockRoute('POST /bookings/booking-1/incidents', buildJob());
    await openJob();
    await pressControl(/Report a problem/);
    await pressControl('Unsafe roof', 'radio');

    await pressControl('Send');

    expect(report.mock.calls[0][0].body).toEqual({ reason: 'unsafe_roof', note: '' });
  });

  it('declines a job with the chosen reason', async () => {
    const decline = mockRoute('POST /bookings/booking-1/decline', () => [204]);
    await openJob({ status: 'assigned' });
    await pressControl('Decline job');
    await pressControl('Too far away', 'radio');

    await pressControl('Decline job');

    expect(decline.mock.calls[0][0].body).toEqual({ reason: 'Too far away' });
  });
});
