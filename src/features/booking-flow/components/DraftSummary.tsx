import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatchQuote } from '@/api/generated';
import { useFormatSchedule } from '@/features/bookings/hooks/useFormatSchedule';
import { SERVICE_ICONS } from '@/features/bookings/serviceIcons';
import { SITE_ICONS } from '@/features/sites/siteIcons';
import { formatCapacity, joinParts } from '@/lib/format';
import { Button, Card, Divider, ListRow, Sheet } from '@/shared/components';

import {
  formatVisitDates,
  getVisitDate,
  listVisitDates,
  STEPS,
  sumCapacities,
  type BookingDraft,
} from '../draft';
import { SiteList } from './SiteList';
import { SitePriceRow } from './SitePriceRow';

interface QuotedDraft {
  draft: BookingDraft;
  quote: BatchQuote;
}

function SitePricesSheet({
  draft,
  quote,
  onClose,
}: QuotedDraft & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      containsList
      title={t('bookingFlow.review.bySite')}
      subtitle={t('bookingFlow.review.bySiteHint')}
      footer={<Button variant="secondary" label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <SiteList
        sites={draft.sites}
        renderSite={(site) => (
          <SitePriceRow
            site={site}
            date={getVisitDate(draft, site.id)}
            total={quote.siteTotals[site.id] ?? 0}
          />
        )}
      />
    </Sheet>
  );
}

export function DraftSummary(props: QuotedDraft & { onEdit: (step: number) => void }): ReactNode {
  const { draft, quote } = props;
  const { t } = useTranslation();
  const formatSchedule = useFormatSchedule();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlySite = draft.sites.length === 1 ? draft.sites[0] : undefined;
  const [firstDate, secondDate] = listVisitDates(draft);
  const schedule =
    firstDate && !secondDate
      ? formatSchedule({ date: firstDate, slot: draft.slot })
      : joinParts(formatVisitDates(draft), t(`common.slots.${draft.slot}`));
  const renderEditButton = (step: 'site' | 'service'): ReactNode => (
    <Button
      variant="link"
      label={t('common.edit')}
      accessibilityLabel={t(`bookingFlow.${step}.edit`)}
      onPress={() => props.onEdit(STEPS[step])}
    />
  );

  return (
    <Card>
      {onlySite ? (
        <ListRow
          icon={SITE_ICONS[onlySite.type]}
          title={onlySite.name}
          subtitle={`${onlySite.address} ${onlySite.pincode}`}
          trailing={renderEditButton('site')}
        />
      ) : (
        <ListRow
          icon="business-outline"
          title={t('bookingFlow.siteCount', { count: draft.sites.length })}
          subtitle={formatCapacity(sumCapacities(draft.sites))}
          trailing={renderEditButton('site')}
        />
      )}
      <Divider />
      <ListRow
        icon={SERVICE_ICONS[quote.service.kind]}
        title={quote.service.name}
        subtitle={schedule}
        trailing={renderEditButton('service')}
      />
      {!onlySite && (
        <>
          <Divider />
          <ListRow
            icon="list-outline"
            title={t('bookingFlow.review.bySite')}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      )}
      {isSheetOpen && (
        <SitePricesSheet draft={draft} quote={quote} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
