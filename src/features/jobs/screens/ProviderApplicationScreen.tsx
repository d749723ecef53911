import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSkeleton, ScreenFallback } from '@/shared/components';

import { ApplicationForm } from '../components/ApplicationForm';
import { useOwnProfile } from '../hooks/useOwnProfile';

export function ProviderApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnProfile();
  if (query.data) return <ApplicationForm profile={query.data.profile} />;
  return (
    <ScreenFallback
      title={t('jobs.application.title')}
      query={query}
      skeleton={<FormSkeleton fieldCounts={[3, 1]} />}
    />
  );
}
