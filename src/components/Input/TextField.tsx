import { clsx } from 'clsx';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../Text/AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

export interface TextFieldProps<Values extends FieldValues, Output> extends AppTextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}

/** A labelled text field of a react-hook-form form, with its error beside it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  className,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const errorMessage = fieldState.error?.message;
  return (
    <View className={clsx('gap-2', className)}>
      <AppText aria-hidden variant="label" tone="textSubtle">
        {label}
      </AppText>
      <AppTextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        className={clsx(
          'rounded-input border bg-background/70 px-4 py-3',
          inputProps.multiline ? 'min-h-32 align-top' : 'min-h-[52px]',
          errorMessage ? 'border-danger focus:border-danger' : 'border-border focus:border-action',
        )}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
      {hint !== undefined && !errorMessage && (
        <AppText variant="caption" tone="textSubtle">
          {hint}
        </AppText>
      )}
    </View>
  );
}
