import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column, Row } from '../../components/layout/Stack';
import { RADII, SIZES, SPACING } from '../../theme/metrics';

const ROW_COUNT = 3;

/** The shape of the consent step: the banner above its explanations. */
export function VerificationSkeleton(): ReactElement {
  return (
    <ScrollBody>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={88} borderRadius={RADII.card} />
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Row key={index} gap="md">
            <SkeletonBlock width={SIZES.touchTarget} height={SIZES.touchTarget} borderRadius={RADII.round} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="45%" height={16} />
              <SkeletonBlock width="90%" height={12} />
            </Column>
          </Row>
        ))}
      </Skeleton>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.xxl } });
