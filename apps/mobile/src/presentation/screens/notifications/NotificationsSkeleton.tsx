import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Column, Row } from '../../components/layout/Stack';
import { RADII, SPACING } from '../../theme/metrics';
import { PICTURE_SIZE } from './NotificationCard';

const ROW_COUNT = 6;

export function NotificationsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="25%" height={16} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md">
          <SkeletonBlock width={PICTURE_SIZE} height={PICTURE_SIZE} borderRadius={RADII.round} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="90%" height={14} />
            <SkeletonBlock width="40%" height={12} />
          </Column>
          <SkeletonBlock width={PICTURE_SIZE} height={PICTURE_SIZE} />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.xxl, padding: SPACING.md } });
