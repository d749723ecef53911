import type { ReactNode } from 'react';

import { Card, Divider, Skeleton, SkeletonBlock, SkeletonRows } from '@/shared/components';

function ServiceOptionSkeleton(): ReactNode {
  return (
    <Card>
      <SkeletonRows count={1} />
      <Divider />
      <SkeletonBlock width="75%" height={16} />
      <SkeletonBlock width="85%" height={16} />
      <SkeletonBlock width="60%" height={16} />
      <SkeletonBlock height={12} />
    </Card>
  );
}

export function ServicesSkeleton(): ReactNode {
  return (
    <Skeleton>
      <ServiceOptionSkeleton />
      <ServiceOptionSkeleton />
    </Skeleton>
  );
}
