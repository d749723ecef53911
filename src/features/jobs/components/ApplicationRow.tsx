import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components';

import { getApplicationStage } from '../applicationStage';
import { useOwnProfile } from '../hooks/useOwnProfile';

/** For a provider's Profile tab. */
export function ApplicationRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useOwnProfile();
  return (
    <ListRow
      icon="briefcase-outline"
      title={t('jobs.application.title')}
      subtitle={data && t(`jobs.stages.${getApplicationStage(data.profile)}.label`)}
      onPress={() => navigation.navigate('ProviderApplication')}
    />
  );
}
