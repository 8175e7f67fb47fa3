import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ImageSize } from '../adapters/photos';
import { clampTransform, type Point, zoomAround, type ZoomTransform } from '../utils/zoom';

const DOUBLE_TAP_SCALE = 3;
const MIN_SWIPE_DISTANCE_DP = 60;

interface ZoomGesture {
  gesture: ComposedGesture;
  transformStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom(): void;
}

/** Pinch and double tap zoom. A drag moves a zoomed photo, and otherwise calls `onSwipe` with 1 or -1. */
export function useZoomGesture(
  { width, height }: ImageSize,
  frame: ImageSize,
  onSwipe: (indexChange: number) => void,
): ZoomGesture {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });
  const isSwiping = useSharedValue(false);
  const [isZoomed, setIsZoomed] = useState(false);

  function animateTransform(target: ZoomTransform): void {
    'worklet';
    const { scale, x, y } = clampTransform(target, { width, height }, frame);
    transform.set(withTiming({ scale, x, y }, { duration: 180 }));
    scheduleOnRN(setIsZoomed, scale > 1);
  }

  function toggleZoomAround(focus: Point): void {
    'worklet';
    const factor = transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE;
    animateTransform(zoomAround(transform.get(), factor, focus, frame));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      isSwiping.set(false);
      transform.set(zoomAround(transform.get(), scaleChange, { x: focalX, y: focalY }, frame));
    })
    .onEnd(() => animateTransform(transform.get()));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => isSwiping.set(transform.get().scale === 1))
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set({ scale, x: x + changeX, y: isSwiping.get() ? y : y + changeY });
    })
    .onEnd(({ translationX }) => {
      animateTransform(transform.get());
      if (isSwiping.get() && Math.abs(translationX) >= MIN_SWIPE_DISTANCE_DP) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(16)
    .onEnd(({ x, y }) => toggleZoomAround({ x, y }));

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    transformStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAround({ x: frame.width / 2, y: frame.height / 2 }),
  };
}
