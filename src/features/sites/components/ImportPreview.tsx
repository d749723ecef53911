import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowError, SiteImportResult } from '@/api/generated';
import { formatCapacity, formatNumber, joinParts } from '@/lib/format';
import {
  Card,
  Column,
  ListRow,
  Notice,
  SectionHeader,
  StatsCard,
  Text,
  useAnnouncement,
} from '@/shared/components';

import { SITE_ICONS } from '../siteIcons';

function RemainderNote({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <Text variant="detailStrong" color="textMuted" align="center">
      {t('sites.import.remainder', { number: formatNumber(count) })}
    </Text>
  );
}

function RowErrorItem({ error }: { error: RowError }): ReactNode {
  const { t } = useTranslation();
  const { row, column, value, message } = error;
  return (
    <Column accessible gap="none">
      <Text variant="bodyStrong">{joinParts(t('sites.import.row', { row }), column)}</Text>
      {value ? (
        <Text variant="detailStrong" color="error">
          “{value}”
        </Text>
      ) : null}
      <Text variant="detail" color="textSecondary">
        {message}
      </Text>
    </Column>
  );
}

export function ImportPreview({ result }: { result: SiteImportResult }): ReactNode {
  const { t } = useTranslation();
  const { newCount, duplicateCount, invalidCount, sites, errors, ignoredColumns } = result;
  const listedRowCount = new Set(errors.map(({ row }) => row)).size;
  useAnnouncement(t('sites.import.summary', { newCount, invalidCount }));
  return (
    <>
      <StatsCard
        stats={[
          { label: t('sites.import.new'), value: formatNumber(newCount) },
          { label: t('sites.import.duplicates'), value: formatNumber(duplicateCount) },
          {
            label: t('sites.import.invalid'),
            value: formatNumber(invalidCount),
            isUrgent: invalidCount > 0,
          },
        ]}
      />
      {duplicateCount > 0 && <Notice tone="info" message={t('sites.import.duplicatesNote')} />}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="info"
          message={t('sites.import.ignoredColumns', { columns: ignoredColumns.join(', ') })}
        />
      )}
      {invalidCount > 0 && (
        <>
          <SectionHeader title={t('sites.import.invalid')} />
          <Card>
            <Notice tone="warning" message={t('sites.import.invalidNote')} />
            {errors.map((error) => (
              <RowErrorItem key={`${error.row} ${error.column}`} error={error} />
            ))}
            <RemainderNote count={invalidCount - listedRowCount} />
          </Card>
        </>
      )}
      {newCount > 0 && (
        <>
          <SectionHeader title={t('sites.import.ready')} />
          <Card>
            {sites.map((site, index) => (
              <ListRow
                key={index}
                icon={SITE_ICONS[site.type]}
                title={site.name}
                subtitle={joinParts(
                  formatCapacity(site.capacityKw),
                  t('sites.import.panelCount', {
                    count: site.panelCount,
                    number: formatNumber(site.panelCount),
                  }),
                  site.pincode,
                )}
              />
            ))}
            <RemainderNote count={newCount - sites.length} />
          </Card>
        </>
      )}
    </>
  );
}
