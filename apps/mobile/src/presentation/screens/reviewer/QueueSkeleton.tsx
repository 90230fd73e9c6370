import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Stack';
import { RADII, SIZES } from '../../theme/metrics';

const CARD_COUNT = 2;

/** Cards with a heading, the evidence and a row of decisions. */
export function QueueSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} gap="md">
          <SkeletonBlock width="60%" height={20} />
          <SkeletonBlock width="35%" height={12} />
          <SkeletonBlock height={200} borderRadius={RADII.field} />
          <Row gap="sm">
            <SkeletonBlock flex={1} height={SIZES.touchTarget} borderRadius={RADII.round} />
            <SkeletonBlock flex={1} height={SIZES.touchTarget} borderRadius={RADII.round} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
