import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServiceKind, ServiceQuote } from '@/api/generated';
import { formatCapacity, formatRupees } from '@/lib/format';
import { Button, EmptyState, ErrorNotice, QueryContent, Screen } from '@/shared/components';

import { sumCapacities, type StepProps } from '../draft';
import { ServiceOption } from './ServiceOption';
import { ServicesSkeleton } from './ServicesSkeleton';
import { FlowFooter, FlowHeading, useFlowScreenProps } from './StepLayout';

function EmptyCatalogue(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="pricetags-outline"
      title={t('bookingFlow.service.emptyTitle')}
      message={t('bookingFlow.service.empty')}
    >
      <Button
        variant="secondary"
        label={t('bookings.contactSupport')}
        onPress={() => navigation.navigate('NewTicket')}
      />
    </EmptyState>
  );
}

interface ServiceStepProps extends StepProps {
  quotes: UseQueryResult<ServiceQuote[]>;
  /** Preselects a service of this kind while the draft has none. */
  preferredKind: ServiceKind | undefined;
}

export function ServiceStep({ draft, quotes, ...props }: ServiceStepProps): ReactNode {
  const { t } = useTranslation();
  const selectedQuote =
    quotes.data?.find(({ serviceId }) => serviceId === draft.serviceId) ??
    quotes.data?.find(({ service }) => service.kind === props.preferredKind) ??
    quotes.data?.[0];
  const subtitle = t('bookingFlow.service.subtitle', {
    sites:
      draft.sites.length === 1
        ? draft.sites[0]?.name
        : t('bookingFlow.siteCount', { count: draft.sites.length }),
    capacity: formatCapacity(sumCapacities(draft.sites)),
  });
  const footer = selectedQuote && (
    <>
      <ErrorNotice error={props.error} />
      <FlowFooter
        summary={{ caption: t('bookings.quote.total'), value: formatRupees(selectedQuote.total) }}
        onPress={() => props.onContinue({ serviceId: selectedQuote.serviceId })}
      />
    </>
  );
  return (
    <Screen {...useFlowScreenProps()} footer={footer} onRefresh={quotes.refetch}>
      <FlowHeading step="service" subtitle={subtitle} />
      <QueryContent query={quotes} skeleton={<ServicesSkeleton />}>
        {(items) =>
          items.length === 0 ? (
            <EmptyCatalogue />
          ) : (
            items.map((quote) => (
              <ServiceOption
                key={quote.serviceId}
                quote={quote}
                selected={quote === selectedQuote}
                onPress={() => props.onChange({ serviceId: quote.serviceId })}
              />
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}
