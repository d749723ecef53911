import type { ReactNode } from 'react';

import { sizes } from '@/lib/theme';
import { Card, Column, Row, Skeleton, SkeletonBlock } from '@/shared/components';

import { PHOTO_TILE_SIZE } from './PhotoTile';

const CHECKLIST_ROW_COUNT = 5;

export function ReportSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="35%" height={16} />
        <SkeletonBlock width={PHOTO_TILE_SIZE} height={PHOTO_TILE_SIZE} />
        <SkeletonBlock width="35%" height={16} />
        <SkeletonBlock width={PHOTO_TILE_SIZE} height={PHOTO_TILE_SIZE} />
      </Card>
      <Card>
        <SkeletonBlock width="25%" height={16} />
        {Array.from({ length: CHECKLIST_ROW_COUNT }, (_, index) => (
          <Row key={index} gap="sm">
            <Column fill>
              <SkeletonBlock width="75%" height={16} />
            </Column>
            <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} />
            <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
