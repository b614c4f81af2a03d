import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

/** Eases from 0 to 1 on the UI thread after mounting. With reduced motion it jumps to 1. */
export function useProgress(durationMs: number) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.quad) }));
  }, [durationMs, progress]);
  return progress;
}
