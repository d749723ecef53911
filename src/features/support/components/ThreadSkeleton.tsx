import type { ReactNode } from 'react';

import { Column, Skeleton, SkeletonBlock } from '@/shared/components';

export function ThreadSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column align="flex-end">
        <SkeletonBlock width="65%" height={46} />
      </Column>
      <SkeletonBlock width="80%" height={120} />
      <Column align="flex-end">
        <SkeletonBlock width="50%" height={46} />
      </Column>
    </Skeleton>
  );
}
