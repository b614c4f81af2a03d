import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

/** The props of an input whose return key moves to the field `nextName`, keeping the keyboard up. */
export function getNextKeyProps<Values extends FieldValues>(
  setFocus: UseFormSetFocus<Values>,
  nextName: FieldPath<Values>,
) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  } satisfies TextInputProps;
}
