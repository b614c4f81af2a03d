import { clsx } from 'clsx';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

const VARIANT_CLASSES = {
  body: 'text-[15px] leading-[21px]',
  bodyStrong: 'text-[15px] leading-[21px] font-semibold',
  caption: 'text-[13px] leading-[18px]',
  captionStrong: 'text-[13px] leading-[18px] font-semibold',
  footnote: 'text-[11px] leading-[15px] font-semibold',
  label: 'text-[11px] leading-[15px] font-bold uppercase tracking-[1px]',
  heading: 'text-[17px] leading-[23px] font-semibold',
  title: 'text-[21px] leading-[27px] font-semibold',
  displaySmall: 'font-display text-[22px] leading-[28px]',
  displayMedium: 'font-display text-[28px] leading-[34px]',
  displayLarge: 'font-display text-[36px] leading-[43px]',
  displayHuge: 'font-display text-[60px] leading-[70px]',
};

const TONE_CLASSES = {
  text: 'text-text',
  textSubtle: 'text-textSubtle',
  actionText: 'text-actionText',
  highlight: 'text-highlight',
  onHighlight: 'text-onHighlight',
  success: 'text-success',
  danger: 'text-danger',
  background: 'text-background',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;
/** Each tone is also a key of `colors`, so an icon can match its text. */
export type TextTone = keyof typeof TONE_CLASSES;

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };
/** Display text is large already, so it grows less with the system's text size. */
const MAX_DISPLAY_SCALE = 1.2;
export const MAX_TEXT_SCALE = 1.6;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
}

/** All text. `variant` sets size and weight and `tone` the colour; `className` is for layout. */
export function AppText({
  variant = 'body',
  tone = 'text',
  className,
  style,
  ...props
}: AppTextProps) {
  const isDisplay = variant.startsWith('display');
  return (
    <Text
      className={clsx(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      // NativeWind resolves the classes again whenever `style` changes identity, as an array would.
      style={isDisplay ? StyleSheet.compose(TABULAR_FIGURES, style) : style}
      maxFontSizeMultiplier={isDisplay ? MAX_DISPLAY_SCALE : MAX_TEXT_SCALE}
      {...props}
    />
  );
}
