import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader, QueryFallback, Screen } from '@/shared/components';

import { ApplicationForm } from '../components/ApplicationForm';
import { useOwnProfile } from '../hooks/useOwnProfile';

export function ProviderApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnProfile();
  if (query.data) return <ApplicationForm profile={query.data.profile} />;
  return (
    <Screen header={<BackHeader title={t('jobs.application.title')} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
