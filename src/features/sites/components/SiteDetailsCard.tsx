import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteResponse } from '@/api/generated';
import { formatDate } from '@/lib/dates';
import { formatPhone } from '@/lib/format';
import { Card, Column, Text, ValueRow } from '@/shared/components';

export function SiteDetailsCard({ site }: { site: SiteResponse }): ReactNode {
  const { t } = useTranslation();
  const values = {
    type: t(`sites.types.${site.type}`),
    roofType: t(`sites.roofTypes.${site.roofType}`),
    lastServicedAt: site.lastServicedAt && formatDate(site.lastServicedAt, 'withYear'),
    cleaningIntervalDays: t('sites.detail.dayCount', { count: site.cleaningIntervalDays }),
    contactName: site.contactName,
    contactPhone: site.contactPhone && formatPhone(site.contactPhone),
    billingName: site.billingName,
    gstin: site.gstin,
  };
  const fieldNames = Object.keys(values) as (keyof typeof values)[];
  return (
    <Card>
      {fieldNames.map(
        (name) =>
          values[name] && (
            <ValueRow key={name} label={t(`sites.fields.${name}`)} value={values[name]} />
          ),
      )}
      {site.accessNotes && (
        <Column gap="none">
          <Text color="textSecondary">{t('sites.fields.accessNotes')}</Text>
          <Text variant="bodyStrong">{site.accessNotes}</Text>
        </Column>
      )}
    </Card>
  );
}
