import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Quote } from '@/api/generated';
import { QuoteBreakdown } from '@/features/bookings/components/QuoteBreakdown';
import { formatCapacity } from '@/lib/format';
import { ChipGroup, ErrorNotice, SectionHeader, SkeletonCards, Text } from '@/shared/components';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

import { useExampleQuote } from '../hooks/useCatalogue';
import { pricesSchema, type ServiceInput, type ServiceOutput } from '../serviceSchema';

const EXAMPLE_CAPACITIES_KW = [3, 10, 100] as const;

function ServerQuote(props: {
  prices: Pick<Quote, 'basePrice' | 'perKwPrice'>;
  capacityKw: number;
}): ReactNode {
  const { t } = useTranslation();
  const { data: quote, error, isPaused } = useExampleQuote(props.prices, props.capacityKw);
  if (isPaused) return <Text color="textMuted">{t('manage.service.exampleOffline')}</Text>;
  if (error) return <ErrorNotice error={error} />;
  if (!quote) return <SkeletonCards count={1} />;
  return <QuoteBreakdown quote={quote} capacityKw={quote.billedKw} />;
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
    <>
      <SectionHeader title={t('manage.service.example')} />
      <ChipGroup
        label={t('manage.service.exampleSize')}
        options={EXAMPLE_CAPACITIES_KW.map((value) => ({ value, label: formatCapacity(value) }))}
        value={capacityKw}
        onChange={setCapacityKw}
      />
      {prices ? (
        <ServerQuote prices={prices} capacityKw={capacityKw} />
      ) : (
        <Text color="textMuted">{t('manage.service.exampleEmpty')}</Text>
      )}
    </>
  );
}
