import type { ReactNode } from 'react';

import { sizes } from '@/lib/theme';
import { Column, Row, SkeletonBlock, SkeletonCards } from '@/shared/components';

export function HomeSkeleton(): ReactNode {
  return (
    <Column>
      <Row>
        <Column fill>
          <SkeletonBlock width="60%" height={52} />
          <SkeletonBlock width="80%" height={16} />
        </Column>
        <SkeletonBlock width="42%" height={130} />
      </Row>
      <SkeletonBlock height={156} />
      <SkeletonBlock height={sizes.control} />
      <SkeletonCards count={1} />
    </Column>
  );
}
