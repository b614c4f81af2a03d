import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/tokens';
import { useSheetRegistration } from './SheetHost';
import { DiscardPrompt, SheetBackground, SheetHandle, SheetHeader } from './SheetParts';
import { useHardwareBack } from './useHardwareBack';

const FADE_DURATION_MS = 160;
const TOP_MARGIN = 24;
const FULL_HEIGHT = ['100%'];
/** Only a vertical drag moves the sheet, which leaves a horizontal one to its content. */
const DRAG_ACTIVATION_OFFSETS: [number, number] = [-8, 8];

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
  /** Makes closing ask first. */
  hasUnsavedChanges?: boolean;
  /** For content that scrolls by itself, such as a SheetList. Otherwise the sheet fits and scrolls. */
  isFullHeight?: boolean;
}

function SheetOverlay({
  title,
  subtitle,
  onClose,
  children,
  hasUnsavedChanges,
  isFullHeight,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [isDiscardPromptShown, setIsDiscardPromptShown] = useState(false);
  useSheetRegistration();
  useHardwareBack(requestClose);

  function requestClose() {
    if (!hasUnsavedChanges) return onClose();
    Keyboard.dismiss();
    setIsDiscardPromptShown(true);
  }

  const content = (
    <View
      className={clsx('gap-4 px-gutter', isFullHeight && 'flex-1')}
      style={{ paddingBottom: insets.bottom + 16 }}
    >
      <SheetHeader title={title} subtitle={subtitle} onClose={requestClose} />
      {isDiscardPromptShown && (
        <DiscardPrompt onKeep={() => setIsDiscardPromptShown(false)} onDiscard={onClose} />
      )}
      {children}
    </View>
  );

  return (
    <Animated.View
      role="dialog"
      // React Native maps `aria-modal` on Pressable only.
      accessibilityViewIsModal
      onAccessibilityEscape={requestClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable aria-hidden onPress={requestClose} className="flex-1 bg-background/70" />
      <BottomSheet
        // BottomSheet locates the keyboard with the screen height that it read when it mounted.
        key={width}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!isFullHeight}
        enablePanDownToClose={!hasUnsavedChanges}
        activeOffsetY={DRAG_ACTIVATION_OFFSETS}
        onClose={onClose}
        topInset={insets.top + TOP_MARGIN}
        keyboardBlurBehavior="restore"
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        containerStyle={{ marginHorizontal: Math.max(0, (width - layout.readableWidth) / 2) }}
      >
        {isFullHeight ? (
          content
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Animated.View>
  );
}

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. Its children render
 * at the app's root, outside their screen's context, and receive new props one render late; keep
 * the state of a text input in a child component or in react-hook-form.
 */
export function Sheet(props: SheetProps) {
  const isFocused = useIsFocused();
  // The portal host sets no keys, so a sheet would inherit the state of the one that it replaces.
  const sheetId = useId();
  // A keyboard left open would cover the sheet. This runs before the portal mounts its inputs.
  useEffect(() => {
    if (isFocused) Keyboard.dismiss();
  }, [isFocused]);
  if (!isFocused) return null;
  return (
    <Portal>
      <SheetOverlay key={sheetId} {...props} />
    </Portal>
  );
}
