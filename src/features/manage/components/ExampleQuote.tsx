import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Quote } from '@/api/generated';
import { formatCapacity, formatRupees } from '@/lib/format';
import {
  Card,
  Divider,
  ErrorNotice,
  FilterChip,
  Overline,
  Row,
  SkeletonBlock,
  Text,
  ValueRow,
} from '@/shared/components';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

import { useExampleQuote } from '../hooks/useCatalogue';
import { pricesSchema, type ServiceInput, type ServiceOutput } from '../serviceSchema';

const EXAMPLE_CAPACITIES_KW = [3, 10, 100] as const;
const QUOTE_HEIGHT = 110;

function QuoteRows(props: {
  prices: Pick<Quote, 'basePrice' | 'perKwPrice'>;
  capacityKw: number;
}): ReactNode {
  const { t } = useTranslation();
  const { data: quote, error, isPaused } = useExampleQuote(props.prices, props.capacityKw);
  if (isPaused) return <Text color="textMuted">{t('manage.service.exampleOffline')}</Text>;
  if (error) return <ErrorNotice error={error} />;
  if (!quote) return <SkeletonBlock height={QUOTE_HEIGHT} />;
  return (
    <>
      <ValueRow label={t('manage.service.subtotal')} value={formatRupees(quote.subtotal)} />
      <ValueRow label={t('manage.service.gst')} value={formatRupees(quote.gst)} />
      <Divider />
      <ValueRow emphasized label={t('manage.service.total')} value={formatRupees(quote.total)} />
    </>
  );
}

/** The server's quote for the prices as they are typed. */
export function ExampleQuote({
  control,
}: {
  control: Control<ServiceInput, unknown, ServiceOutput>;
}): ReactNode {
  const { t } = useTranslation();
  const [capacityKw, setCapacityKw] = useState<number>(EXAMPLE_CAPACITIES_KW[0]);
  const basePrice = useDebouncedValue(useWatch({ control, name: 'basePrice' }));
  const perKwPrice = useDebouncedValue(useWatch({ control, name: 'perKwPrice' }));
  const prices = pricesSchema.safeParse({ basePrice, perKwPrice }).data;
  return (
    <Card selected>
      <Overline label={t('manage.service.example')} />
      <Row wrap gap="sm" role="radiogroup" aria-label={t('manage.service.exampleSize')}>
        {EXAMPLE_CAPACITIES_KW.map((value) => (
          <FilterChip
            key={value}
            label={formatCapacity(value)}
            selected={value === capacityKw}
            onPress={() => setCapacityKw(value)}
          />
        ))}
      </Row>
      {prices ? (
        <QuoteRows prices={prices} capacityKw={capacityKw} />
      ) : (
        <Text color="textMuted">{t('manage.service.exampleEmpty')}</Text>
      )}
    </Card>
  );
}
