import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { mockRefusal, mockRoute, setServerReachable } from '@test/api';
import { buildJob, mockProviderReads } from '@test/factories/jobs';
import { FakeWebSocket } from '@test/FakeWebSocket';
import { fillField, goOffline, pressControl, renderApp } from '@test/renderApp';
import { fillReport, goOnline, killApp, mockUploads, openReport } from '@test/reportDrafts';

const REPORT_ROUTE = 'POST /bookings/booking-1/report';
const COMPLETED_JOB = buildJob({ status: 'completed', siteAccess: null });

function acceptReport() {
  mockRoute('GET /bookings/booking-1', COMPLETED_JOB);
  return [200, COMPLETED_JOB];
}

function dropResponse() {
  setServerReachable(false);
  throw Object.assign(new Error('Network Error'), { isAxiosError: true });
}

/** The socket's connection makes the app refetch what it restored from the cache. */
async function launchOnline(adapters) {
  await renderApp({ path: 'jobs', user: { role: 'provider' }, adapters });
  await act(async () => FakeWebSocket.getLatest().acceptConnection());
}

beforeEach(() => {
  mockProviderReads();
  mockUploads();
});

it('lists everything that is missing', async () => {
  await openReport();
  await pressControl('Cables secure: not OK', 'radio');

  await pressControl('Complete');

  expect(screen.getByText('Add at least one before photo')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one after photo')).toBeOnTheScreen();
  expect(screen.getByText('Answer every checklist item')).toBeOnTheScreen();
  expect(screen.getByText('Describe the issue that you marked in the checklist')).toBeOnTheScreen();
  expect(screen.getByText('Write a note about the visit')).toBeOnTheScreen();
});

it('announces what is missing', async () => {
  await openReport();
  await fillReport();
  await fillField('Notes', '');

  await pressControl('Complete');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Write a note about the visit',
  );
});

it('starts an assigned job before it sends the report', async () => {
  mockProviderReads({ jobs: [buildJob({ status: 'assigned' })] });
  const start = mockRoute('POST /bookings/booking-1/start', buildJob());
  const report = mockRoute(REPORT_ROUTE, acceptReport);
  await openReport();
  await fillReport();

  await pressControl('Complete');

  await screen.findByText('Report sent');
  expect(start.mock.invocationCallOrder[0]).toBeLessThan(report.mock.invocationCallOrder[0]);
});

it('never sends a report by itself on reconnect', async () => {
  const report = mockRoute(REPORT_ROUTE, acceptReport);
  await openReport();
  await goOffline();
  await fillReport();

  await goOnline();

  await screen.findByRole('button', { name: 'After photo 1 · Uploaded' });
  expect(report).not.toHaveBeenCalled();
});

it('deletes the local photos once the report is accepted', async () => {
  mockRoute(REPORT_ROUTE, acceptReport);
  const { adapters } = await openReport();
  await fillReport();
  await screen.findByRole('button', { name: 'After photo 1 · Uploaded' });
  expect(adapters.photoStore.files.size).toBe(2);

  await pressControl('Complete');

  await waitFor(() => expect(adapters.photoStore.files.size).toBe(0));
});

it('repeats the same report after a dropped response', async () => {
  const report = mockRoute(REPORT_ROUTE, acceptReport).mockImplementationOnce(dropResponse);
  await openReport();
  await fillReport();
  await pressControl('Complete');
  await screen.findByText('Connect to the internet to send this report');
  await goOnline();

  await pressControl('Complete');

  await screen.findByText('Report sent');
  expect(report.mock.calls[1][0].body).toEqual(report.mock.calls[0][0].body);
});

it('deletes the draft of a job that the server shows as completed', async () => {
  const { adapters } = await openReport();
  await fillReport();
  killApp();
  acceptReport();

  await launchOnline(adapters);

  await waitFor(() => expect(adapters.photoStore.files.size).toBe(0));
});

it('uploads the photos again when the server no longer has them', async () => {
  const report = mockRoute(REPORT_ROUTE, acceptReport).mockReturnValueOnce([
    422,
    { code: 'upload_missing', message: 'A photo did not reach us.' },
  ]);
  await openReport();
  await fillReport();

  await pressControl('Complete');

  await screen.findByText('Report sent');
  expect(report.mock.calls[1][0].body).toMatchObject({
    beforePhotos: ['upload-3'],
    afterPhotos: ['upload-4'],
  });
});

it('keeps the draft and offers a ticket when the job was reassigned', async () => {
  mockRefusal(REPORT_ROUTE, 409, { code: 'job_reassigned', message: 'Not your job.' });
  await openReport();
  await fillReport();

  await pressControl('Complete');

  expect(await screen.findByRole('button', { name: 'Contact support' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('All panels washed.');
});

it('lets the provider discard the draft of a job that has left the list', async () => {
  const { adapters } = await openReport();
  await fillField('Notes', 'Half done');
  killApp();
  mockProviderReads({ jobs: [] });
  mockRefusal('GET /bookings/booking-1', 404, { code: 'booking_not_found', message: 'Gone.' });
  await launchOnline(adapters);
  await pressControl(/Home rooftop/);
  await pressControl('Discard draft');

  await pressControl('Discard draft');

  expect(await screen.findByText('No jobs right now')).toBeOnTheScreen();
  expect(screen.queryByText('Not sent yet')).toBeNull();
});
