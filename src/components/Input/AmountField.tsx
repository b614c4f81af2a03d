import { useWatch, type FieldValues } from 'react-hook-form';
import { formatAuctionAmount } from '../../../domain/amountFormat';
import { parseAmount } from '../../../domain/amountParsing';
import type { AmountUnit } from '../../../domain/schemas/auction';
import { TextField, type TextFieldProps } from './TextField';

/** Rupees are typed with a scale word ("20 L", "1.5 Cr"), which needs letters. */
export function getAmountKeyboardType(unit: AmountUnit) {
  return unit === 'INR' ? 'default' : 'number-pad';
}

function describeRupeeInput(text: string): string {
  const parsed = parseAmount(text);
  return parsed.ok
    ? `Reads as ${formatAuctionAmount(parsed.amount, 'INR')}`
    : 'For example 5000, 20 L or 1.5 Cr';
}

/** A text field whose schema is `amountTextSchema`. */
export function AmountField<Values extends FieldValues, Output>({
  unit,
  ...props
}: TextFieldProps<Values, Output> & { unit: AmountUnit }) {
  const text = useWatch({ control: props.control, name: props.name });
  return (
    <TextField
      keyboardType={getAmountKeyboardType(unit)}
      autoCorrect={false}
      selectTextOnFocus
      hint={unit === 'INR' ? describeRupeeInput(text) : undefined}
      {...props}
    />
  );
}
