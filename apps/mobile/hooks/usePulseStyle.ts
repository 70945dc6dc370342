import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const HALF_PERIOD_MS = 1100;
const MIN_OPACITY = 0.45;

/** A slow fade in and out, for something that is waiting. Reanimated stops it under reduced motion. */
export function usePulseStyle(): ReturnType<typeof useAnimatedStyle<{ opacity: number }>> {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: HALF_PERIOD_MS }), -1, true));
  }, [opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}
