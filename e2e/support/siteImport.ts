import { Buffer } from 'node:buffer';

import { chooseFile, getVisibleText, pressControl } from './app';

/** A CSV file of `siteCount` schools in pincode 560001, followed by `extraLines`. */
export function buildSitesFile(siteCount, extraLines = []) {
  const lines = [
    'Name,Type,Capacity (kW),Panel count,Roof type,Address,Pincode',
    ...Array.from(
      { length: siteCount },
      (_, index) => `School ${index + 1},Institutional,20,36,RCC,${index + 1} MG Road,560001`,
    ),
    ...extraLines,
  ];
  return { name: 'schools.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

/** Starts on the Home of a customer without sites, and ends there with the sites imported. */
export async function importSites(page, siteCount) {
  await pressControl(page, 'Import from a spreadsheet');
  await chooseFile(page, 'Choose a file', buildSitesFile(siteCount));
  await pressControl(page, `Add ${siteCount} sites`);
  await getVisibleText(page, 'No visit yet').first().waitFor();
  await pressControl(page, 'Back');
}
