import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, SkeletonBlock } from '@/shared/components';

export function ThreadSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      <Column align="flex-end">
        <SkeletonBlock width="65%" height={46} />
      </Column>
      <SkeletonBlock width="80%" height={120} />
      <Column align="flex-end">
        <SkeletonBlock width="50%" height={46} />
      </Column>
    </Column>
  );
}
