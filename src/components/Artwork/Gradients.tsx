import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme/tokens';

/** Stretches a 100 × 100 gradient over its parent, behind the parent's other children. */
function GradientFill({ renderGradient }: { renderGradient(id: string): React.ReactElement }) {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>{renderGradient(gradientId)}</Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface RadialGlowProps {
  color?: string;
  opacity?: number;
  /** The centre and the radius are percentages of the parent's size. */
  centerX?: number;
  centerY?: number;
  radius?: number;
}

export function RadialGlow({
  color = colors.action,
  opacity = 0.4,
  centerX = 50,
  centerY = 50,
  radius = 50,
}: RadialGlowProps) {
  return (
    <GradientFill
      renderGradient={id => (
        <RadialGradient id={id} cx={centerX} cy={centerY} r={radius} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.55} stopColor={color} stopOpacity={opacity * 0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      )}
    />
  );
}

export function VioletGradient() {
  return (
    <GradientFill
      renderGradient={id => (
        <LinearGradient id={id} x1={0} y1={0} x2={0.8} y2={1}>
          <Stop offset={0} stopColor={colors.actionLight} />
          <Stop offset={1} stopColor={colors.actionDeep} />
        </LinearGradient>
      )}
    />
  );
}
