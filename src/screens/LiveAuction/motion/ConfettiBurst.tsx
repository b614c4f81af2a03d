import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { colors } from '../../../theme/tokens';
import { useProgress } from './useProgress';

const PARTICLE_COUNT = 32;
const BURST_DURATION_MS = 2400;
/** Multiples of this angle spread any number of particles evenly. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const RADIUS_X = 185;
const FALL_DISTANCE = 16;

interface ParticleProps {
  index: number;
  color: string | undefined;
  radiusY: number;
  progress: SharedValue<number>;
}

function Particle({ index, color, radiusY, progress }: ParticleProps) {
  const distance = 0.5 + (0.5 * index) / PARTICLE_COUNT;
  const targetX = Math.cos(index * GOLDEN_ANGLE) * distance * RADIUS_X;
  const targetY = Math.sin(index * GOLDEN_ANGLE) * distance * radiusY;
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const travel = interpolate(time, [0, 0.25, 1], [0, 0.85, 1]);
    return {
      opacity: interpolate(time, [0, 0.05, 0.85, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: targetX * travel },
        { translateY: targetY * travel + FALL_DISTANCE * time ** 2 },
        { rotate: `${index * 47 + time * 420}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.particle, { backgroundColor: color }, animatedStyle]} />;
}

/** Bursts once from the centre of its parent. With reduced motion it never shows. */
export function ConfettiBurst({ color, height }: { color: string; height: number }) {
  const progress = useProgress(BURST_DURATION_MS);
  const palette = [color, colors.highlight, color, colors.actionText];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      {range(PARTICLE_COUNT).map(index => (
        <Particle
          key={index}
          index={index}
          color={palette[index % palette.length]}
          radiusY={height / 2}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  particle: { position: 'absolute', width: 7, height: 13, borderRadius: 2 },
});
