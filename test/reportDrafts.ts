/** Steps that the tests of the report form and the photo queue share. */
import { act, screen } from '@testing-library/react-native';

import { markServerReachable } from '@/lib/connectivity';
import { queryClient } from '@/lib/queryCache';

import { mockRoute, setServerReachable } from './api';
import { fillField, pressControl, renderApp } from './renderApp';

const REPORT_PATH = 'jobs/booking-1/report';

export async function openReport(options = {}) {
  const app = await renderApp({ path: REPORT_PATH, user: { role: 'provider' }, ...options });
  await screen.findByLabelText('Notes');
  return app;
}

/** Leaves only what is in storage and in `adapters`. */
export function killApp() {
  screen.unmount();
  queryClient.clear();
}

export async function goOnline() {
  setServerReachable(true);
  await act(async () => markServerReachable());
}

/** Answers with the ids `upload-1`, `upload-2` and so on. */
export function mockUploads() {
  let uploadCount = 0;
  return mockRoute('POST /uploads', () => [201, { id: `upload-${++uploadCount}` }]);
}

export async function takePhoto(stage) {
  await pressControl(stage === 'before' ? 'Add a before photo' : 'Add an after photo');
  await pressControl('Take a photo');
}

export async function fillReport() {
  await takePhoto('before');
  await takePhoto('after');
  await pressControl('System switched off: OK', 'radio');
  await pressControl('Cables secure: OK', 'radio');
  await fillField('Notes', 'All panels washed.');
}
