import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import {
  BackHeader,
  Button,
  EmptyState,
  FormSkeleton,
  Screen,
  ScreenFallback,
} from '@/shared/components';

import { ServiceForm } from '../components/ServiceForm';
import { useCatalogue } from '../hooks/useCatalogue';

export function ServiceEditorScreen({
  route,
  navigation,
}: ScreenProps<'ServiceEditor'>): ReactNode {
  const { t } = useTranslation();
  const query = useCatalogue();
  // A deep link without a query string has no params.
  const { serviceId, kind = 'cleaning' } = route.params ?? {};
  const title = t(serviceId ? 'manage.service.editTitle' : 'manage.service.newTitle');
  if (!query.data) {
    return (
      <ScreenFallback
        title={title}
        query={query}
        skeleton={<FormSkeleton fieldCounts={[3, 2]} />}
      />
    );
  }

  const source = serviceId
    ? query.data.services.find((service) => service.id === serviceId)
    : query.data.templates.find((template) => template.kind === kind);
  if (source) return <ServiceForm title={title} source={source} />;
  return (
    <Screen header={<BackHeader title={title} />}>
      <EmptyState
        icon="search-outline"
        title={t('common.notFound')}
        message={t('manage.service.notFound')}
      >
        <Button variant="secondary" label={t('common.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
