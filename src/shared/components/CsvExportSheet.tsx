import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '@/lib/adapters';
import { formatDate } from '@/lib/dates';
import { useShareFile, type SharedFile } from '@/lib/downloads';
import { getPresetPeriod, PERIOD_PRESETS, type Period } from '@/lib/periods';

import { Button } from './Button';
import { ChipGroup } from './FilterChips';
import { ListRow } from './ListRow';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

const EARLIEST_DATE = '2020-01-01';
const LATEST_DATE = '2099-12-31';
const BOUNDS = ['from', 'to'] as const;

function isSamePeriod(first: Period, second: Period): boolean {
  return first.from === second.from && first.to === second.to;
}

interface CsvExportSheetProps {
  title: string;
  subtitle: string;
  /** The period and `.csv` are appended. */
  fileName: string;
  createDownload: (period: Period) => SharedFile['download'];
  onClose: () => void;
}

/** Asks for a period, then shares its CSV file. */
export function CsvExportSheet({
  fileName,
  createDownload,
  ...sheetProps
}: CsvExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = getAdapters();
  const [period, setPeriod] = useState(() => getPresetPeriod('thisYear'));
  const [editedBound, setEditedBound] = useState<keyof Period | null>(null);
  const share = useShareFile();
  const shareCsv = (): void =>
    share.mutate({
      name: `${fileName}-${period.from}-to-${period.to}.csv`,
      mimeType: 'text/csv',
      download: createDownload(period),
    });

  const footer = (
    <>
      <ErrorNotice error={share.error} />
      <Button
        requiresConnection
        icon="share-outline"
        label={t('common.export.share')}
        loading={share.isPending}
        onPress={shareCsv}
      />
    </>
  );

  return (
    <Sheet {...sheetProps} footer={footer}>
      <ChipGroup
        label={t('common.export.period')}
        options={PERIOD_PRESETS.map((value) => ({ value, label: t(`common.export.${value}`) }))}
        value={PERIOD_PRESETS.find((preset) => isSamePeriod(getPresetPeriod(preset), period))}
        onChange={(preset) => setPeriod(getPresetPeriod(preset))}
      />
      {BOUNDS.map((bound) => (
        <ListRow
          key={bound}
          icon="calendar-outline"
          title={t(`common.export.${bound}`)}
          subtitle={formatDate(period[bound], 'withYear')}
          onPress={() => setEditedBound(bound)}
        />
      ))}
      {editedBound && (
        <DatePicker
          date={period[editedBound]}
          minDate={editedBound === 'to' ? period.from : EARLIEST_DATE}
          maxDate={editedBound === 'from' ? period.to : LATEST_DATE}
          onSelect={(date) => {
            setPeriod({ ...period, [editedBound]: date });
            setEditedBound(null);
          }}
          onClose={() => setEditedBound(null)}
        />
      )}
    </Sheet>
  );
}
