import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { isNotFound, ScreenFallback, Skeleton, SkeletonBlock } from '@/shared/components';

import { ReelPager } from '../components/ReelPager';
import { useContent } from '../hooks/useContent';

export function ReelsScreen({ route }: ScreenProps<'Reels'>): ReactNode {
  const { t } = useTranslation();
  const query = useContent(route.params.contentId);
  if (query.data && !isNotFound(query.error)) {
    return <ReelPager key={query.data.id} firstReel={query.data} />;
  }

  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={480} />
      <SkeletonBlock width="70%" height={22} />
    </Skeleton>
  );
  return <ScreenFallback title={t('learn.filters.reel')} query={query} skeleton={skeleton} />;
}
