import { useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

interface Size {
  width: number;
  height: number;
}

/** Physical coordinates, from the centre of the window. */
interface Point {
  x: number;
  y: number;
}

const CENTER: Point = { x: 0, y: 0 };

interface PhotoZoom {
  /** Goes on an untransformed view that fills the window. */
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  zoomIn: () => void;
  zoomOut: () => void;
}

/** Keeps the scaled photo over the window along one axis, or centred when it is shorter than the window. */
function clampOffset(offset: number, photoLength: number, windowLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (photoLength - windowLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch, double-tap and pan for a photo that is fitted inside the window. */
export function usePhotoZoom(photoSize: Size | undefined): PhotoZoom {
  const { width, height } = useWindowDimensions();
  const aspectRatio = photoSize ? photoSize.width / photoSize.height : width / height;
  const fittedWidth = Math.min(width, height * aspectRatio);
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue({ scale: 1, ...CENTER });

  /** Returns the transform at `scale` that keeps `focus` fixed, then moves it by `translation`. */
  function calculateTransform(
    scale: number,
    focus: Point,
    translation: Point,
  ): { scale: number; x: number; y: number } {
    'worklet';
    const { x, y, scale: previousScale } = transform.get();
    const ratio = scale / previousScale;
    const scaledWidth = fittedWidth * scale;
    return {
      scale,
      x: clampOffset(focus.x + (x - focus.x) * ratio + translation.x, scaledWidth, width),
      y: clampOffset(focus.y + (y - focus.y) * ratio + translation.y, scaledWidth / aspectRatio, height),
    };
  }

  function animateScale(scale: number, focus: Point): void {
    'worklet';
    transform.set(withTiming(calculateTransform(scale, focus, CENTER)));
    scheduleOnRN(setIsZoomed, scale > 1);
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(calculateTransform(scale, { x: focalX - width / 2, y: focalY - height / 2 }, CENTER));
    })
    .onEnd(() => {
      scheduleOnRN(setIsZoomed, transform.get().scale > 1);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(calculateTransform(transform.get().scale, CENTER, { x: changeX, y: changeY }));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      animateScale(isZoomed ? 1 : DOUBLE_TAP_SCALE, { x: x - width / 2, y: y - height / 2 });
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    isZoomed,
    zoomIn: () => animateScale(DOUBLE_TAP_SCALE, CENTER),
    zoomOut: () => animateScale(1, CENTER),
  };
}
