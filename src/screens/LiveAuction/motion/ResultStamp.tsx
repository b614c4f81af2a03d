import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../../components/Text/AppText';
import { useProgress } from './useProgress';

const STAMP_DURATION_MS = 420;

export function ResultStamp({ isSold, fontSize }: { isSold: boolean; fontSize: number }) {
  const progress = useProgress(STAMP_DURATION_MS);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [0, 1, 1]),
    transform: [
      { rotate: '-6deg' },
      { scale: interpolate(progress.get(), [0, 0.8, 1], [2.4, 0.92, 1]) },
    ],
  }));
  return (
    <Animated.View style={animatedStyle}>
      <View
        className={clsx(
          'rounded-input border-2 px-6',
          isSold ? 'border-highlight bg-highlight' : 'border-textSubtle bg-surfaceRaised',
        )}
      >
        <AppText
          variant="displayHuge"
          tone={isSold ? 'onHighlight' : 'textSubtle'}
          allowFontScaling={false}
          className="uppercase tracking-[3px]"
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {isSold ? 'Sold' : 'Unsold'}
        </AppText>
      </View>
    </Animated.View>
  );
}
