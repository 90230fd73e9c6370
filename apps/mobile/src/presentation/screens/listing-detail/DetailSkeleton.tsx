import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Stack';
import { RADII, SCREEN_MARGIN, SIZES } from '../../theme/metrics';
import { CARD_OVERLAP, usePhotoHeight } from './detail-layout';

/** Fills the screen, behind the status bar and the header. */
export function DetailSkeleton(): ReactElement {
  const photoHeight = usePhotoHeight();
  return (
    <Skeleton style={StyleSheet.absoluteFill}>
      <SkeletonBlock height={photoHeight} borderRadius={0} />
      <Column gap="md" style={[styles.cards, { top: photoHeight - CARD_OVERLAP }]}>
        <Card gap="md">
          <SkeletonBlock width={128} height={SIZES.chip} borderRadius={RADII.round} />
          <SkeletonBlock width="80%" height={20} />
          <SkeletonBlock height={40} />
        </Card>
        <SkeletonBlock height={72} borderRadius={RADII.card} />
        <SkeletonBlock height={72} borderRadius={RADII.card} />
      </Column>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { position: 'absolute', start: SCREEN_MARGIN, end: SCREEN_MARGIN },
});
