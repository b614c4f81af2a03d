import type { ComponentProps } from 'react';
import Animated, { FadeIn, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

const REDUCED_MOTION_FADE = FadeIn.duration(200).reduceMotion(ReduceMotion.Never);

/** A view that plays `entering` when it mounts, or a fade if the user prefers reduced motion. */
export function Entrance({ entering, ...props }: ComponentProps<typeof Animated.View>) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      entering={entering && isMotionReduced ? REDUCED_MOTION_FADE : entering}
      {...props}
    />
  );
}
