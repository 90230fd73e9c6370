import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';

const BUBBLES = [
  { width: '55%', height: 40, alignItems: 'flex-start' },
  { width: '70%', height: 60, alignItems: 'flex-end' },
  { width: '60%', height: 140, alignItems: 'flex-start' },
  { width: '40%', height: 40, alignItems: 'flex-start' },
  { width: '50%', height: 40, alignItems: 'flex-end' },
] as const;

export function ThreadSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.thread}>
      {BUBBLES.map(({ alignItems, ...size }, index) => (
        <View key={index} style={{ alignItems }}>
          <SkeletonBlock {...size} borderRadius={RADII.card} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, justifyContent: 'flex-end', padding: SCREEN_MARGIN, paddingBottom: 96 },
});
