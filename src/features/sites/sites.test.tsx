import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildPage, mockRefusal, mockRoute } from '@test/api';
import { buildSite } from '@test/factories/sites';
import { createFakeAdapters } from '@test/fakeAdapters';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const SHOP = buildSite({ id: 'site-2', name: 'Shop roof' });

describe('list', () => {
  it('shows no search field for one site', async () => {
    mockRoute('GET /sites', buildPage([buildSite()]));
    await renderApp({ path: 'sites' });
    await screen.findByText('Home rooftop');

    expect(screen.queryByRole('searchbox')).toBeNull();
  });

  it('lists the results of a search', async () => {
    mockRoute('GET /sites', ({ query }) => [
      200,
      buildPage(query.search === 'farm' ? [buildSite({ name: 'Farm pump' })] : [buildSite(), SHOP]),
    ]);
    await renderApp({ path: 'sites' });

    await fillField('Search sites', 'farm');

    expect(await screen.findByText('Farm pump')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  async function renderDetail(fields, adapters) {
    mockRoute('GET /sites/site-1', buildSite(fields));
    mockRoute('GET /bookings', buildPage([]));
    await renderApp({ path: 'sites/site-1', adapters });
  }

  it('shows the map of a site with a GPS point', async () => {
    await renderDetail({ lat: 12.97, lng: 77.59 });

    expect(await screen.findByLabelText('Map of 12.97, 77.59')).toBeOnTheScreen();
  });

  it('shows the address on a phone without a map', async () => {
    await renderDetail({ lat: 12.97, lng: 77.59 }, { ...createFakeAdapters(), SiteMap: null });

    expect(await screen.findByText('12 Lake Road, Bengaluru')).toBeOnTheScreen();
  });

  it('explains a refused deletion', async () => {
    const message = 'This site has active bookings: BK-7Q4M2.';
    mockRefusal('DELETE /sites/site-1', 409, { code: 'site_has_active_bookings', message });
    await renderDetail();
    await pressControl('Delete site');

    await pressControl('Delete site');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('editor', () => {
  async function fillRequiredFields() {
    mockRoute('GET /pincodes/403001', { state: 'Goa' });
    await fillField('Site name', 'Beach house');
    await fillField('Capacity', '5.5');
    await fillField('Panel count', '10');
    await fillField('Address', '3 Church Road, Panaji');
    await fillField('Pincode', '403001');
  }

  it('fills in the state from the pincode', async () => {
    await renderApp({ path: 'sites/edit' });

    await fillRequiredFields();

    expect(await screen.findByRole('button', { name: 'State: Goa' })).toBeOnTheScreen();
  });

  it('keeps a corrected state when another field is edited', async () => {
    mockRoute('GET /sites/site-1', buildSite({ state: 'Kerala' }));
    const updateSite = mockRoute('PATCH /sites/site-1', buildSite());
    await renderApp({ path: 'sites/edit?siteId=site-1' });
    await fillField('Site name', 'Terrace');

    await pressControl('Save site');

    expect(updateSite.mock.lastCall[0].body).toMatchObject({ name: 'Terrace', state: 'Kerala' });
  });

  it('saves the point from Use my location', async () => {
    const createSite = mockRoute('POST /sites', buildSite());
    await renderApp({ path: 'sites/edit' });
    await fillRequiredFields();
    await pressControl('Use my location');

    await pressControl('Save site');

    expect(createSite.mock.lastCall[0].body).toMatchObject({ lat: 12.97, lng: 77.59 });
  });

  it.each([
    ['denied', /cannot use your location/],
    ['unavailable', /could not find your location/],
  ])('explains that the location is %s', async (status, expectedText) => {
    const { adapters } = await renderApp({ path: 'sites/edit' });
    adapters.location.getCurrentPoint.mockResolvedValue({ status });

    await pressControl('Use my location');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('announces the map pin to a screen reader', async () => {
    await renderApp({ path: 'sites/edit' });

    await pressControl('Use my location');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Map pin added');
  });

  it('shows a refused state under its field and above the Save button', async () => {
    const message = 'Choose the state.';
    mockRefusal('POST /sites', 422, {
      code: 'state_required',
      message,
      fields: { state: message },
    });
    await renderApp({ path: 'sites/edit' });
    await fillRequiredFields();

    await pressControl('Save site');

    await waitFor(() => expect(screen.getAllByText(message)).toHaveLength(2));
  });

  it('sends the same id when a save is retried', async () => {
    const createSite = mockRefusal('POST /sites', 500, {
      code: 'internal_error',
      message: 'Failed',
    });
    await renderApp({ path: 'sites/edit' });
    await fillRequiredFields();
    await pressControl('Save site');

    await pressControl('Save site');

    const [firstId, secondId] = createSite.mock.calls.map(([{ body }]) => body.id);
    expect(secondId).toBe(firstId);
  });
});
