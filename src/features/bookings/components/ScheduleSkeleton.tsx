import type { ReactNode } from 'react';

import { Column, Row, Skeleton, SkeletonBlock } from '@/shared/components';

function BlockRow({ count, height }: { count: number; height: number }): ReactNode {
  return (
    <Row gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} fill>
          <SkeletonBlock height={height} />
        </Column>
      ))}
    </Row>
  );
}

/** The placeholder of `SchedulePicker`. */
export function ScheduleSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="25%" height={24} />
      <BlockRow count={5} height={74} />
      <SkeletonBlock width="18%" height={24} />
      <BlockRow count={2} height={130} />
    </Skeleton>
  );
}
