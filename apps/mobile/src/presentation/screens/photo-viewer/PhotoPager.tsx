import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsRtl } from '../../hooks/use-services';

const DRAG_THRESHOLD = 10;
/** A release settles on the page that the finger's velocity would reach in this time. */
const VELOCITY_PROJECTION_SEC = 0.25;
const MAX_OVERSCROLL_PAGES = 0.08;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface PagerPageProps {
  pageIndex: number;
  position: SharedValue<number>;
  pageOffset: number;
  children: ReactNode;
}

function PagerPage({ pageIndex, position, pageOffset, children }: PagerPageProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * pageOffset }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>;
}

interface PhotoPagerProps {
  urls: string[];
  index: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (url: string, isCurrent: boolean) => ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

/**
 * Fills a parent that is as wide as the window, and mounts the current photo and its neighbours only.
 * It uses a pan gesture, because the offsets of a right-to-left ScrollView differ between platforms.
 */
export function PhotoPager({
  urls,
  index,
  onIndexChange,
  renderPhoto,
  onPress,
  isDisabled = false,
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const pageOffset = useIsRtl() ? -width : width;
  const lastIndex = urls.length - 1;
  const position = useSharedValue(index);
  useEffect(() => position.set(withTiming(index)), [index, position]);

  const pan = Gesture.Pan()
    .withTestId('photo-pager')
    .enabled(!isDisabled && lastIndex > 0)
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onUpdate(({ translationX }) => {
      position.set(
        clamp(index - translationX / pageOffset, -MAX_OVERSCROLL_PAGES, lastIndex + MAX_OVERSCROLL_PAGES),
      );
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedPages = -(translationX + velocityX * VELOCITY_PROJECTION_SEC) / pageOffset;
      const step = isCompleted ? clamp(Math.round(projectedPages), -1, 1) : 0;
      const nextIndex = clamp(index + step, 0, lastIndex);
      position.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const tap = Gesture.Tap()
    .enabled(onPress !== undefined)
    .maxDistance(DRAG_THRESHOLD)
    .runOnJS(true)
    .onStart(() => onPress?.());

  function adjustIndex({ nativeEvent }: AccessibilityActionEvent): void {
    onIndexChange(clamp(index + (nativeEvent.actionName === 'increment' ? 1 : -1), 0, lastIndex));
  }

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={t('photos.position', { position: index + 1, total: urls.length })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustIndex}
        style={styles.pager}
      >
        {urls.map(
          (url, pageIndex) =>
            Math.abs(pageIndex - index) <= 1 && (
              <PagerPage key={pageIndex} pageIndex={pageIndex} position={position} pageOffset={pageOffset}>
                {renderPhoto(url, pageIndex === index)}
              </PagerPage>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
