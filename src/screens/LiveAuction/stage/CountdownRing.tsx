import Pause from 'lucide-react-native/icons/pause';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import {
  FINAL_COUNTDOWN_MS,
  getRemainingMs,
  getRemainingSeconds,
} from '../../../../domain/countdown';
import { getRingFraction } from '../../../../domain/countdownPhase';
import type { Auction } from '../../../../domain/schemas/auction';
import { formatCount } from '../../../../domain/wording';
import { AppText } from '../../../components/Text/AppText';
import { useServerClock } from '../../../hooks/useServerClock';
import { applyOpacity, colors } from '../../../theme/tokens';
import { formatCountdown } from '../timing/durationText';
import { useClockValue } from '../timing/useClockValue';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 8.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const START_AT_TOP = { transform: [{ rotate: '-90deg' }] };

/** Animates the arc to where it will be at the next change of `seconds`. */
function useArcProps({ lotEndsAt, pausedRemainingMs, timerSec }: Auction, seconds: number) {
  const getServerNow = useServerClock();
  const fraction = useSharedValue(getRingFraction(seconds * 1000, timerSec));

  useEffect(() => {
    const remainingMs = getRemainingMs({ lotEndsAt, pausedRemainingMs }, getServerNow()) ?? 0;
    fraction.set(getRingFraction(remainingMs, timerSec));
    if (lotEndsAt === null || remainingMs === 0) return;
    // The last millisecond of this second, which is still on the same scale of the ring.
    const targetMs = Math.min(remainingMs, (seconds - 1) * 1000 + 1);
    fraction.set(
      withTiming(getRingFraction(targetMs, timerSec), {
        duration: remainingMs - targetMs,
        easing: Easing.linear,
      }),
    );
  }, [fraction, getServerNow, lotEndsAt, pausedRemainingMs, seconds, timerSec]);

  return useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()) }));
}

function getArcColor(seconds: number, isPaused: boolean): string {
  if (isPaused) return colors.highlight;
  return seconds * 1000 <= FINAL_COUNTDOWN_MS ? colors.danger : colors.actionText;
}

/** The fraction of the ring's size at which "45", "4:05" or "14:05" fits inside it. */
function getFontSizeRatio(text: string, isPaused: boolean): number {
  if (text.length > 4) return 0.25;
  return text.length > 2 || isPaused ? 0.3 : 0.46;
}

/** Renders nothing with manual close. */
export function CountdownRing({ auction, size }: { auction: Auction; size: number }) {
  const seconds = useClockValue(auction.lotEndsAt, (_lotEndsAt, now) =>
    getRemainingSeconds(auction, now),
  );
  const arcProps = useArcProps(auction, seconds ?? 0);
  if (seconds === null) return null;

  const isPaused = auction.status === 'paused';
  const text = formatCountdown(seconds);
  const fontSize = size * getFontSizeRatio(text, isPaused);
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(seconds, 'second')} left`}
      style={{ width: size, height: size }}
    >
      <View style={START_AT_TOP}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={applyOpacity(colors.text, 0.1)} />
          {seconds > 0 && (
            <AnimatedCircle
              {...RING}
              stroke={getArcColor(seconds, isPaused)}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <View className="absolute inset-0 items-center justify-center">
        {isPaused && <Pause size={size * 0.2} color={colors.highlight} fill={colors.highlight} />}
        <AppText
          variant="displayLarge"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}
