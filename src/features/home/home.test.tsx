import { screen } from '@testing-library/react-native';

import { buildPage, mockRoute } from '@test/api';
import { buildBookingItem } from '@test/factories/bookings';
import { buildHome, buildReminder } from '@test/factories/home';
import { goOffline, pressControl, renderApp } from '@test/renderApp';

async function renderHome(fields) {
  mockRoute('GET /home', buildHome(fields));
  await renderApp({ path: 'home' });
}

it('asks a customer without sites to add one', async () => {
  await renderHome({ siteCounts: { total: 0 } });

  expect(await screen.findByText('Add your first solar site')).toBeOnTheScreen();
});

it('shows the next visit with its slot hours', async () => {
  await renderHome({ nextBooking: buildBookingItem() });

  expect(await screen.findByText('Home rooftop · Thu 14 Jan, 7–\u206011 am')).toBeOnTheScreen();
});

it('shows when a reminder is due', async () => {
  await renderHome({ reminders: [buildReminder()] });

  expect(await screen.findByText('Cleaning due in 6 days')).toBeOnTheScreen();
});

it('heads overdue reminders with "Service due"', async () => {
  await renderHome({ reminders: [buildReminder({ dueDate: '2027-01-07' })] });

  expect(await screen.findByRole('heading', { name: 'Service due' })).toBeOnTheScreen();
});

it('says offline that booking needs a connection', async () => {
  await renderHome();
  await screen.findByText('Book service');

  await goOffline();

  expect(screen.getByText('Connect to the internet to book a service')).toBeOnTheScreen();
});

it('shows no summary to a customer with one site', async () => {
  await renderHome({ siteCounts: { total: 1, due: 1 } });
  await screen.findByText('Book service');

  expect(screen.queryByText('Book all due')).toBeNull();
});

it('opens the overdue sites from the summary of many sites', async () => {
  const listSites = mockRoute('GET /sites', buildPage([]));
  await renderHome({ siteCounts: { total: 60, overdue: 5 } });

  await pressControl(/Overdue/);

  await screen.findByText('No sites match');
  expect(listSites).toHaveBeenCalledWith({ query: { sort: 'due', filter: 'overdue' } });
});
