import { screen } from '@testing-library/react-native';

import { buildPage, mockRoute } from '@test/api';
import { buildProviderDetail } from '@test/factories/dispatch';
import { fillField, pressControl, renderApp } from '@test/renderApp';

async function renderProvider(fields) {
  mockRoute('GET /admin/providers/provider-1', buildProviderDetail(fields));
  await renderApp({ path: 'providers/provider-1', user: { role: 'admin' } });
}

function mockDecision(decision) {
  return mockRoute(`POST /admin/providers/provider-1/${decision}`, buildProviderDetail());
}

it('lists a verified provider with rating, job count and pincodes', async () => {
  const provider = buildProviderDetail({
    status: 'verified',
    averageRating: 4.8,
    completedJobCount: 63,
    pincodes: ['560001', '560002', '560003', '560004', '560005'],
  });
  mockRoute('GET /admin/providers', ({ query }) => [
    200,
    buildPage(query.view === 'verified' ? [provider] : []),
  ]);
  await renderApp({ path: 'providers', user: { role: 'admin' } });

  await pressControl('Verified', 'radio');

  expect(await screen.findByText('4.8 · 63 jobs')).toBeOnTheScreen();
  expect(screen.getByText('560001, 560002, 560003 and 2 more')).toBeOnTheScreen();
});

it('opens the ID document full screen', async () => {
  await renderProvider();

  await pressControl('Open ID document');

  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

it('approves the profile that is on screen', async () => {
  const approve = mockDecision('approve');
  await renderProvider();
  await pressControl('Approve');

  await pressControl('Approve');

  expect(approve.mock.lastCall[0].body.expected).toMatchObject({
    status: 'pending',
    idDocumentId: 'upload-1',
  });
});

it('does not reject without a note', async () => {
  const reject = mockDecision('reject');
  await renderProvider();
  await pressControl('Reject');

  await pressControl('Reject');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(reject).not.toHaveBeenCalled();
});

it('declines a new name without revoking the provider', async () => {
  const declineChanges = mockDecision('decline-changes');
  await renderProvider({ status: 'verified', pendingBusinessName: 'Sunline Pro' });
  await pressControl('Decline');
  await fillField('Note to the provider', 'Send the registration first');

  await pressControl('Decline');

  expect(declineChanges.mock.lastCall[0].body.note).toBe('Send the registration first');
});

it('says how many jobs a revocation returns to the queue', async () => {
  await renderProvider({ status: 'verified', assignedJobCount: 3 });

  await pressControl('Revoke verification');

  expect(screen.getByText(/Assigned jobs \(3\) return to the queue/)).toBeOnTheScreen();
});
