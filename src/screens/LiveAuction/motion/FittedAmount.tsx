import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { FadeInDown, FadeOutUp, LayoutAnimationConfig } from 'react-native-reanimated';
import { AppText, type TextTone } from '../../../components/Text/AppText';
import { Entrance } from './Entrance';

/** The width of a tabular figure of the display font, as a fraction of its size. */
const GLYPH_WIDTH_RATIO = 0.5;
const LINE_HEIGHT_RATIO = 1.15;
const ROLL_IN = FadeInDown.duration(200);
const ROLL_OUT = FadeOutUp.duration(140);

interface FittedAmountProps {
  text: string;
  tone: TextTone;
  maxFontSize: number;
  isCentered?: boolean;
}

/** One line of constant height that shrinks to fit its width, and rolls when `text` changes. */
export function FittedAmount({ text, tone, maxFontSize, isCentered = false }: FittedAmountProps) {
  const [width, setWidth] = useState(0);
  const fittedSize =
    width > 0 ? Math.floor(width / (text.length * GLYPH_WIDTH_RATIO)) : maxFontSize;
  const fontSize = Math.min(maxFontSize, fittedSize);
  return (
    <View
      className="w-full justify-center overflow-hidden"
      style={{ height: maxFontSize * LINE_HEIGHT_RATIO }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <LayoutAnimationConfig skipEntering skipExiting>
        <View collapsable={false}>
          <Entrance key={text} entering={ROLL_IN} exiting={ROLL_OUT}>
            <AppText
              variant="displayHuge"
              tone={tone}
              numberOfLines={1}
              allowFontScaling={false}
              className={clsx(isCentered && 'text-center')}
              style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
            >
              {text}
            </AppText>
          </Entrance>
        </View>
      </LayoutAnimationConfig>
    </View>
  );
}
