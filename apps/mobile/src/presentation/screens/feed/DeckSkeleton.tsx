import type { ReactElement } from 'react';

import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Column, Row } from '../../components/layout/Stack';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

export function DeckSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton style={styles.card}>
      <SkeletonBlock flex={1} borderRadius={RADII.card} />
      <SkeletonBlock width={132} height={24} borderRadius={RADII.round} />
      <Row gap="lg">
        <Column gap="sm" isFlexible>
          <SkeletonBlock width="90%" height={20} />
          <SkeletonBlock width="55%" height={14} />
        </Column>
        <SkeletonBlock width={128} height={SIZES.chip} borderRadius={RADII.round} />
      </Row>
      <Row gap="sm">
        <SkeletonBlock width={30} height={30} borderRadius={RADII.round} />
        <SkeletonBlock width="35%" height={16} />
      </Row>
    </Skeleton>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    position: 'absolute',
    inset: 0,
    padding: SPACING.lg,
    borderRadius: RADII.deckCard,
    backgroundColor: colors.card,
  },
}));
