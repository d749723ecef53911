import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow } from '@/shared/components';

import { useSetupStatus } from '../hooks/useOverview';

/** Leads a new operator from another tab to the set-up checklist. */
export function SetupNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useSetupStatus().data?.isComplete !== false) return null;
  return (
    <Card selected>
      <ListRow
        icon="sunny-outline"
        tone="accent"
        title={t('manage.setup.notice')}
        subtitle={t('manage.setup.noticeHint')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Manage' })}
      />
    </Card>
  );
}
