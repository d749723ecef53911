import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SiteResponse } from '@/api/generated';
import { showToast } from '@/lib/toast';
import { ConfirmSheet } from '@/shared/components';

import { useDeleteSite } from '../hooks/useSiteMutations';

export function DeleteSiteSheet({
  site,
  onClose,
}: {
  site: SiteResponse;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteSite(site.id, () => {
    onClose();
    showToast(t('sites.delete.done'));
    navigation.goBack();
  });
  return (
    <ConfirmSheet
      destructive
      title={t('sites.delete.title', { name: site.name })}
      message={t('sites.delete.message')}
      confirmLabel={t('sites.delete.action')}
      cancelLabel={t('sites.delete.cancel')}
      mutation={deletion}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
