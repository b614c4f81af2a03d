import { KEYBOARD_STATUS, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { Dimensions, Keyboard, type FocusEvent } from 'react-native';

/** A sheet learns of the keyboard from events, and Android sends none for one that stays open. */
function getOpenKeyboardState() {
  const metrics = Keyboard.isVisible() && Keyboard.metrics();
  if (!metrics) return null;
  return {
    status: KEYBOARD_STATUS.SHOWN,
    height: Dimensions.get('screen').height - metrics.screenY,
  };
}

/** Returns a focus handler that lifts the enclosing sheet, if there is one, above the keyboard. */
export function useSheetInputFocus() {
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  return function liftSheet({ nativeEvent: { target } }: FocusEvent) {
    keyboardState?.set({ ...keyboardState.get(), ...getOpenKeyboardState(), target });
  };
}
