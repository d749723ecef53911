import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServiceQuote } from '@/api/generated';
import { useFormatSchedule } from '@/features/bookings/hooks/useFormatSchedule';
import { SERVICE_ICONS } from '@/features/bookings/serviceIcons';
import { SITE_ICONS } from '@/features/sites/siteIcons';
import { Button, Card, Divider, ListRow } from '@/shared/components';

import { STEPS, type BookingDraft } from '../draft';

interface DraftSummaryProps {
  draft: BookingDraft;
  quote: ServiceQuote;
  date: string;
  onEdit: (step: number) => void;
}

export function DraftSummary({ draft, quote, date, onEdit }: DraftSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatSchedule = useFormatSchedule();
  const [site] = draft.sites;
  const renderEditButton = (step: 'site' | 'service'): ReactNode => (
    <Button
      variant="link"
      label={t('common.edit')}
      accessibilityLabel={t(`bookingFlow.${step}.edit`)}
      onPress={() => onEdit(STEPS[step])}
    />
  );
  if (!site) return null;

  return (
    <Card>
      <ListRow
        icon={SITE_ICONS[site.type]}
        title={site.name}
        subtitle={`${site.address} ${site.pincode}`}
        trailing={renderEditButton('site')}
      />
      <Divider />
      <ListRow
        icon={SERVICE_ICONS[quote.service.kind]}
        title={quote.service.name}
        subtitle={formatSchedule({ date, slot: draft.slot })}
        trailing={renderEditButton('service')}
      />
    </Card>
  );
}
