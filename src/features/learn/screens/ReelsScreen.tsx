import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/errors';
import type { ScreenProps } from '@/navigation/routes';
import { BackHeader, Column, QueryFallback, Screen, SkeletonBlock } from '@/shared/components';

import { ReelPager } from '../components/ReelPager';
import { useContent } from '../hooks/useContent';

export function ReelsScreen({ route }: ScreenProps<'Reels'>): ReactNode {
  const { t } = useTranslation();
  const query = useContent(route.params.contentId);
  const isRemoved = query.error instanceof ApiError && query.error.code === 'content_not_found';
  if (query.data && !isRemoved) return <ReelPager key={query.data.id} firstReel={query.data} />;

  const skeleton = (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonBlock height={480} />
      <SkeletonBlock width="70%" height={22} />
    </Column>
  );
  return (
    <Screen header={<BackHeader title={t('learn.filters.reel')} />}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
