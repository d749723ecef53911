import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/shared/components';

export function NoSites(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState title={t('sites.empty.title')} message={t('sites.empty.message')}>
      <Button
        requiresConnection
        icon="add"
        label={t('sites.add')}
        onPress={() => navigation.navigate('SiteEditor')}
      />
      <Button
        variant="link"
        label={t('sites.import.open')}
        onPress={() => navigation.navigate('SiteImport')}
      />
    </EmptyState>
  );
}
