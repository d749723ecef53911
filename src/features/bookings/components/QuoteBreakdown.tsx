import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDetail } from '@/api/generated';
import { formatNumber, formatRupees } from '@/lib/format';
import { Card, Column, Divider, ValueRow } from '@/shared/components';

type Quote = Pick<
  BookingDetail,
  'basePrice' | 'perKwPrice' | 'billedKw' | 'subtotal' | 'gst' | 'total'
>;

interface QuoteBreakdownProps {
  quote: Quote;
  /** The capacity before rounding. */
  capacityKw: number;
  /** For a quote that sums several sites, each of which pays `quote.basePrice`. */
  siteCount?: number;
}

export function QuoteBreakdown(props: QuoteBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { quote, capacityKw, siteCount = 1 } = props;
  const basePriceLabel = t('bookings.quote.basePrice', {
    count: siteCount,
    price: formatRupees(quote.basePrice),
  });
  const perKwLabel = t(`bookings.quote.${capacityKw === quote.billedKw ? 'perKw' : 'roundedKw'}`, {
    price: formatRupees(quote.perKwPrice),
    billedKw: formatNumber(quote.billedKw),
    capacityKw: formatNumber(capacityKw),
  });
  return (
    <Card>
      <Column gap="sm">
        <ValueRow label={basePriceLabel} value={formatRupees(quote.basePrice * siteCount)} />
        <ValueRow label={perKwLabel} value={formatRupees(quote.perKwPrice * quote.billedKw)} />
        <Divider />
        <ValueRow label={t('bookings.quote.subtotal')} value={formatRupees(quote.subtotal)} />
        <ValueRow label={t('bookings.quote.gst')} value={formatRupees(quote.gst)} />
        <Divider />
        <ValueRow emphasized label={t('bookings.quote.total')} value={formatRupees(quote.total)} />
      </Column>
    </Card>
  );
}
