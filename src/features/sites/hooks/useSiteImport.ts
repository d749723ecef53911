import type { UseMutationResult } from '@tanstack/react-query';

import type { LocalFile } from '@/adapters/types';
import { downloadSiteTemplate, importSites, type SiteImportResult } from '@/api/generated';
import { getAdapters } from '@/lib/adapters';
import type { SharedFile } from '@/lib/downloads';
import { useApiMutation } from '@/lib/queries';
import { sendFile } from '@/lib/uploads';

import { SITE_TOPICS } from './useSiteMutations';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
// Android's file providers report a CSV file under any of these types.
const SPREADSHEET_MIME_TYPES = [
  XLSX_MIME_TYPE,
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

export const SITE_TEMPLATE: SharedFile = {
  name: 'chamak-sites.xlsx',
  mimeType: XLSX_MIME_TYPE,
  download: (options) => downloadSiteTemplate(options),
};

export function pickSpreadsheet(): Promise<LocalFile | null> {
  return getAdapters().files.pickFile(SPREADSHEET_MIME_TYPES);
}

/** With `dryRun`, the result is a preview and nothing is saved. */
export function useSiteImport(query: {
  dryRun: boolean;
}): UseMutationResult<SiteImportResult, Error, LocalFile> {
  return useApiMutation(
    (file: LocalFile) =>
      sendFile(file, (part, options) => importSites({ ...options, query, body: { file: part } })),
    { invalidates: query.dryRun ? [] : SITE_TOPICS },
  );
}
