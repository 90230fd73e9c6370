import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withSpring,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SwipeType } from '../../../data/browsing/swipes-slice';
import { useServices } from '../../hooks/use-services';

const ACTIVATION_DISTANCE = 8;
const COMMIT_WIDTH_FRACTION = 1 / 3;
/** In points per second. */
const FLICK_VELOCITY = 700;
const MIN_FLICK_DISTANCE = 24;
/** A tilted card is wider than the window, so it travels further than one width. */
const EXIT_WIDTH_FACTOR = 1.4;
const VERTICAL_DRAG_FACTOR = 0.3;
const EXIT_TIMING = { duration: 320, easing: Easing.out(Easing.quad) };
const RETURN_SPRING = { duration: 380, dampingRatio: 0.8 };

/** Directions are physical: a right swipe saves in a right-to-left layout too. */
export const SWIPE_DIRECTIONS = { save: 1, hide: -1 };

/** Returns the swipe that a release commits. A flick back towards the centre cancels a long drag. */
function getReleasedSwipe(offset: number, velocity: number, commitDistance: number): SwipeType | null {
  'worklet';
  const outwardVelocity = velocity * Math.sign(offset);
  const isFlick = outwardVelocity >= FLICK_VELOCITY && Math.abs(offset) >= MIN_FLICK_DISTANCE;
  const isLongDrag = Math.abs(offset) >= commitDistance && outwardVelocity > -FLICK_VELOCITY;
  if (!isFlick && !isLongDrag) {
    return null;
  }
  return offset > 0 ? 'save' : 'hide';
}

interface SwipeGestureOptions {
  listingId: string;
  isEnabled: boolean;
  /** The swipe that removed the card. The card leaves when it is set, and returns when it is cleared. */
  swipeType: SwipeType | null;
  /** When false, a right swipe calls `onSwipe` and the card returns. */
  canSave: boolean;
  onSwipe: (type: SwipeType) => void;
}

interface SwipeGesture {
  gesture: PanGesture;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
  /** The horizontal offset in commit distances: 1 saves and -1 hides. */
  progress: DerivedValue<number>;
  /** A control moves with the card and stays under the finger, so the end of a drag can count as its press. */
  runUnlessDragged: (pressAction: () => void) => void;
}

/** A drag changes shared values on the UI thread only. React renders after the release, through `onSwipe`. */
export function useSwipeGesture({
  listingId,
  isEnabled,
  swipeType,
  canSave,
  onSwipe,
}: SwipeGestureOptions): SwipeGesture {
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const commitDistance = width * COMMIT_WIDTH_FRACTION;
  const exitDistance = width * EXIT_WIDTH_FACTOR;
  const restingOffset = swipeType ? SWIPE_DIRECTIONS[swipeType] * exitDistance : 0;

  const offsetX = useSharedValue(restingOffset);
  const offsetY = useSharedValue(0);
  const hasDragged = useSharedValue(false);
  const progress = useDerivedValue(() => offsetX.get() / commitDistance);

  useEffect(() => {
    offsetX.set(restingOffset === 0 ? withSpring(0, RETURN_SPRING) : withTiming(restingOffset, EXIT_TIMING));
  }, [offsetX, restingOffset]);

  function signalThreshold(): void {
    haptics.triggerFeedback('selection');
  }

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${listingId}`)
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => hasDragged.set(false))
    .onStart(() => hasDragged.set(true))
    .onUpdate(({ translationX, translationY }) => {
      if (Math.abs(offsetX.get()) < commitDistance && Math.abs(translationX) >= commitDistance) {
        scheduleOnRN(signalThreshold);
      }
      offsetX.set(translationX);
      offsetY.set(translationY * VERTICAL_DRAG_FACTOR);
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const type = isReleased ? getReleasedSwipe(translationX, velocityX, commitDistance) : null;
      offsetY.set(withSpring(0, RETURN_SPRING));
      // The exit starts here, so that a busy JavaScript thread cannot delay it.
      if (type === 'hide' || (type === 'save' && canSave)) {
        offsetX.set(withTiming(SWIPE_DIRECTIONS[type] * exitDistance, EXIT_TIMING));
      } else {
        offsetX.set(withSpring(0, RETURN_SPRING));
      }
      if (type) {
        scheduleOnRN(onSwipe, type);
      }
    });

  function runUnlessDragged(pressAction: () => void): void {
    if (hasDragged.get()) {
      hasDragged.set(false);
    } else {
      pressAction();
    }
  }

  return { gesture, offsetX, offsetY, progress, runUnlessDragged };
}
