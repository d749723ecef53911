import { screen } from '@testing-library/react-native';

import { buildPage, mockRefusal, mockRoute } from '@test/api';
import { buildSite } from '@test/factories/sites';
import { pressControl, renderApp } from '@test/renderApp';

const FILE = { uri: 'file:///cache/sites.csv', name: 'sites.csv', mimeType: 'text/csv' };
const RESULT = {
  newCount: 1,
  duplicateCount: 0,
  invalidCount: 0,
  sites: [buildSite()],
  errors: [],
  ignoredColumns: [],
};

async function chooseFile() {
  const { adapters } = await renderApp({ path: 'sites/import' });
  adapters.files.pickFile.mockResolvedValue(FILE);
  await pressControl('Choose a file');
}

it('only previews a chosen file', async () => {
  const importSites = mockRoute('POST /sites/import', RESULT);

  await chooseFile();

  await screen.findByText('Home rooftop');
  expect(importSites.mock.calls.map(([{ query }]) => query.dryRun)).toEqual(['true']);
});

it('saves the file on confirmation', async () => {
  const importSites = mockRoute('POST /sites/import', RESULT);
  mockRoute('GET /sites', buildPage([buildSite()]));
  await chooseFile();

  await pressControl('Add 1 site');

  await screen.findByText('My sites');
  expect(importSites.mock.lastCall[0].query.dryRun).toBe('false');
});

it('names the row and column of an error', async () => {
  const errors = [{ row: 7, column: 'PIN', value: '5600', message: 'Enter a 6-digit pincode.' }];
  mockRoute('POST /sites/import', { ...RESULT, invalidCount: 1, errors });

  await chooseFile();

  expect(await screen.findByText('Row 7 · PIN')).toBeOnTheScreen();
});

it('explains a refused file', async () => {
  const message = 'This file has more than 5,000 rows.';
  mockRefusal('POST /sites/import', 413, { code: 'import_too_many_rows', message });

  await chooseFile();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('shares the template as a workbook', async () => {
  mockRoute('GET /sites/import/template', 'workbook');
  const { adapters } = await renderApp({ path: 'sites/import' });

  await pressControl('Share the template');

  expect(adapters.files.shareFile).toHaveBeenCalledWith(
    'workbook',
    'chamak-sites.xlsx',
    expect.stringContaining('spreadsheetml'),
  );
});
