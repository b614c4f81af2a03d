import { clsx } from 'clsx';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../theme/tokens';
import { useSheetInputFocus } from '../Sheet/useSheetInputFocus';
import { MAX_TEXT_SCALE } from '../Text/AppText';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a frame. Inside a sheet, it makes the sheet rise above the keyboard. */
export function AppTextInput({ className, onFocus, ...props }: AppTextInputProps) {
  const liftSheet = useSheetInputFocus();
  return (
    <TextInput
      className={clsx('min-w-0 text-[16px] text-text', className)}
      placeholderTextColor={colors.textPlaceholder}
      // Android paints `selectionColor` opaquely behind the selected text.
      selectionColor={colors.action}
      cursorColor={colors.actionText}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      onFocus={event => {
        liftSheet(event);
        onFocus?.(event);
      }}
      {...props}
    />
  );
}
