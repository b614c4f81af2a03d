import { clsx } from 'clsx';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { glowOpacities } from '../../theme/tokens';
import { RadialGlow } from '../Artwork/Gradients';

interface ScreenProps {
  children: ReactNode;
  /** Uses a tablet's whole width. By default the content is one readable column. */
  isFullWidth?: boolean;
  /** The tab bar already keeps the content clear of the home indicator. */
  hasTabBar?: boolean;
  /** Replaces the glow at the top. */
  backdrop?: ReactNode;
}

function TopGlow() {
  return (
    <View className="absolute inset-x-0 top-0 h-[340px]">
      <RadialGlow centerY={0} radius={85} opacity={glowOpacities.page} />
    </View>
  );
}

/** The page: background, safe areas and keyboard avoidance. Children add their own gutter. */
export function Screen({
  children,
  isFullWidth = false,
  hasTabBar = false,
  backdrop = <TopGlow />,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <View className="flex-1 overflow-hidden bg-background">
      {backdrop}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        className="flex-1"
      >
        <View
          className={clsx('w-full flex-1 self-center', !isFullWidth && 'max-w-readable')}
          style={{
            paddingTop: insets.top,
            paddingBottom: bottomInset,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling body of a screen, with the gutter and the standard gap. */
export function ScreenBody(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow gap-4 px-gutter pb-6 pt-1"
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** Holds the main action under the thumb. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  return (
    <View className="w-full max-w-readable gap-2.5 self-center px-gutter py-3">{children}</View>
  );
}
