import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components';

/** The way to Support for a provider, who has no Support tab. */
export function SupportRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="chatbubbles-outline"
      title={t('support.title')}
      subtitle={t('support.profileHint')}
      onPress={() => navigation.navigate('Tickets')}
    />
  );
}
