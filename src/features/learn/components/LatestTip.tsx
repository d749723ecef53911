import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentResponse } from '@/api/generated';
import { SectionHeader } from '@/shared/components';

import { ContentCard } from './ContentCard';

export function LatestTip({ tip }: { tip: ContentResponse }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('learn.latestTip')} />
      <ContentCard content={tip} />
    </>
  );
}
