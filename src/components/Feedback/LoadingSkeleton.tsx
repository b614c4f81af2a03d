import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** Pulsing blocks in the shape of the content to come. Reduced motion stops the pulse. */
export function LoadingSkeleton({ blockHeights }: { blockHeights: readonly number[] }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity }}>
      <View className="gap-3">
        {blockHeights.map((height, index) => (
          <View key={index} className="rounded-card bg-actionText/15" style={{ height }} />
        ))}
      </View>
    </Animated.View>
  );
}
