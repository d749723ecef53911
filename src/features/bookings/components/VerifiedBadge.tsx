import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '@/lib/theme';
import { Icon } from '@/shared/components';

export function VerifiedBadge({ dark }: { dark?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.verified')}>
      <Icon name="shield-checkmark" size={16} color={dark ? colors.accent : colors.success} />
    </View>
  );
}
