import { clsx } from 'clsx';
import { range } from 'es-toolkit';
import { View } from 'react-native';
import { JOIN_CODE_LENGTH } from '../../../domain/limits';
import { extractJoinCode } from '../../../domain/invitation';
import { AppTextInput } from '../../components/Input/AppTextInput';
import { AppText } from '../../components/Text/AppText';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

function getBorderClass(index: number, code: string, hasError: boolean): string {
  if (hasError) return 'border-danger';
  return index === code.length ? 'border-highlight' : 'border-borderActive';
}

/** One real input, invisible, lies over the digit boxes, so that typing and pasting just work. */
export function CodeInput({ code, hasError, onChange }: CodeInputProps) {
  return (
    <View className="w-full max-w-[420px] self-center">
      <View aria-hidden className="flex-row gap-1.5">
        {range(JOIN_CODE_LENGTH).map(index => (
          <View
            key={index}
            className={clsx(
              'h-14 flex-1 items-center justify-center rounded-input border bg-background/70',
              getBorderClass(index, code, hasError),
              index === JOIN_CODE_LENGTH / 2 && 'ml-2.5',
            )}
          >
            <AppText variant="displayMedium">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        aria-label="Join code"
        value={code}
        onChangeText={text => onChange(extractJoinCode(text))}
        keyboardType="number-pad"
        autoFocus={code === ''}
        // Android draws the handles in a window of their own, which the opacity does not reach.
        selectionHandleColor="transparent"
        // iOS sends no touches to a view whose opacity is below 0.01.
        className="absolute inset-0 opacity-[0.011]"
      />
    </View>
  );
}
