import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconCircle } from '../../components/base/IconCircle';
import { Tag } from '../../components/base/Tag';
import { Touchable } from '../../components/base/Touchable';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { useIsRtl, useServices } from '../../hooks/use-services';
import { SIZES } from '../../theme/metrics';
import {
  findNearestCellIndex,
  getCellPosition,
  getDisplacedIndex,
  PHOTO_GAP,
  type PhotoDrag,
} from './photo-grid-layout';

const LONG_PRESS_MS = 250;
const DRAGGED_SCALE = 1.06;
const MOVE_TIMING = { duration: 180 };

interface PhotoTileProps {
  uri: string;
  index: number;
  photoCount: number;
  cellSize: number;
  /** Shared by every tile of the grid. */
  drag: SharedValue<PhotoDrag | null>;
  onPress: () => void;
  /** Called when a drag ends. The parent then clears `drag`. */
  onDrop: (targetIndex: number) => void;
  onRemove: () => void;
}

export function PhotoTile({
  uri,
  index,
  photoCount,
  cellSize,
  drag,
  onPress,
  onDrop,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const directionSign = useIsRtl() ? -1 : 1;
  const position = index + 1;

  function signalDragStart(): void {
    haptics.triggerFeedback('selection');
  }

  const pan = Gesture.Pan()
    .withTestId(`photo-tile-${index}`)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      drag.set({ sourceIndex: index, targetIndex: index, ...getCellPosition(index, cellSize) });
      scheduleOnRN(signalDragStart);
    })
    .onUpdate(({ translationX, translationY }) => {
      const origin = getCellPosition(index, cellSize);
      const point = { x: origin.x + directionSign * translationX, y: origin.y + translationY };
      drag.set({
        sourceIndex: index,
        targetIndex: findNearestCellIndex(point, cellSize, photoCount),
        ...point,
      });
    })
    .onEnd(() => {
      scheduleOnRN(onDrop, drag.get()?.targetIndex ?? index);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    const isDragged = currentDrag?.sourceIndex === index;
    const cell = getCellPosition(getDisplacedIndex(index, currentDrag), cellSize);
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        {
          translateX: isDragged
            ? directionSign * currentDrag.x
            : withTiming(directionSign * cell.x, MOVE_TIMING),
        },
        { translateY: isDragged ? currentDrag.y : withTiming(cell.y, MOVE_TIMING) },
        { scale: withTiming(isDragged ? DRAGGED_SCALE : 1, MOVE_TIMING) },
      ],
    };
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.tile, animatedStyle]}>
        <Touchable
          aria-label={t('photos.position', { position, total: photoCount })}
          onPress={() => onPress()}
        >
          <Thumbnail url={uri} size={cellSize - PHOTO_GAP} />
          {index === 0 && <Tag tone="scrim" label={t('listingForm.cover')} style={styles.coverLabel} />}
        </Touchable>
        <Touchable
          aria-label={t('listingForm.removePhoto', { position })}
          onPress={() => onRemove()}
          style={styles.removeButton}
        >
          <IconCircle icon="x" tone="scrim" size={28} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, start: 0 },
  coverLabel: { position: 'absolute', start: 6, bottom: 6 },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
});
