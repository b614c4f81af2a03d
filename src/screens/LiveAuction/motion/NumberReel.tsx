import { randomInt, range } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Initials } from '../../../components/Artwork/Initials';
import { VioletTile } from '../../../components/Artwork/VioletTile';
import { useProgress } from './useProgress';

/** The draw sound rings its bell at this time. */
export const DRAW_DURATION_MS = 800;
const PASSING_NUMBER_COUNT = 10;

interface NumberReelProps {
  label: string;
  maxNumber: number;
  size: number;
}

/** Spins through random numbers and stops at `label`. */
export function NumberReel({ label, maxNumber, size }: NumberReelProps) {
  const [passingLabels] = useState(() =>
    range(PASSING_NUMBER_COUNT).map(() => String(randomInt(1, maxNumber + 1))),
  );
  const progress = useProgress(DRAW_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -progress.get() * PASSING_NUMBER_COUNT * size }],
  }));
  return (
    <VioletTile size={size}>
      <View className="absolute inset-x-0 top-0">
        <Animated.View style={animatedStyle}>
          {[...passingLabels, label].map((name, index) => (
            <View key={index} className="items-center justify-center" style={{ height: size }}>
              <Initials name={name} size={size * 1.4} tone="text" />
            </View>
          ))}
        </Animated.View>
      </View>
    </VioletTile>
  );
}
