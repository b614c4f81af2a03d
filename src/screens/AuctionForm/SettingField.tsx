import { useController, useWatch, type FieldPathByValue } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { parseAmount } from '../../../domain/amountParsing';
import type { IconComponent } from '../../components/Button/ActionButton';
import { getAmountKeyboardType } from '../../components/Input/AmountField';
import { AppTextInput, type AppTextInputProps } from '../../components/Input/AppTextInput';
import { FieldError } from '../../components/Input/FieldError';
import { AppText } from '../../components/Text/AppText';
import { colors } from '../../theme/tokens';
import { formatAmountText, type AuctionFormApi, type AuctionFormValues } from './auctionFormValues';

interface SettingFieldProps extends AppTextInputProps {
  form: AuctionFormApi;
  name: FieldPathByValue<AuctionFormValues, string>;
  label: string;
  icon: IconComponent;
  /** The unit after the value. */
  suffix?: string;
}

/** A row of a RowGroup whose value is typed in place. */
export function SettingField({
  form,
  name,
  label,
  icon: Icon,
  suffix,
  ...inputProps
}: SettingFieldProps) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => form.setFocus(name)}
        className="min-h-[52px] flex-row items-center gap-1"
      >
        <Icon size={20} color={colors.actionText} />
        <AppText aria-hidden className="ml-2 max-w-[55%] py-2">
          {label}
        </AppText>
        <AppTextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          keyboardType="number-pad"
          returnKeyType="done"
          autoCorrect={false}
          selectTextOnFocus
          className="min-h-11 flex-1 p-0 text-right font-semibold focus:text-highlight"
          {...inputProps}
        />
        {suffix !== undefined && <AppText tone="textSubtle">{suffix}</AppText>}
      </Pressable>
      {fieldState.error && (
        <View className="pb-3">
          <FieldError message={fieldState.error.message} />
        </View>
      )}
    </View>
  );
}

interface AmountSettingFieldProps extends SettingFieldProps {
  /** Called after each edit that leaves a valid amount. */
  onAmountChange(amount: number): void;
}

/** Rewrites the amount when the field is left, which shows how it was read. */
export function AmountSettingField({ onAmountChange, ...props }: AmountSettingFieldProps) {
  const { form, name } = props;
  const unit = useWatch({ control: form.control, name: 'unit' });
  const keyboardType = getAmountKeyboardType(unit);

  function setText(text: string) {
    form.setValue(name, text, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }

  function handleChange(text: string) {
    // A number pad has no comma, so any comma is a group separator that the edit has displaced.
    setText(keyboardType === 'number-pad' ? text.replaceAll(',', '') : text);
    const parsed = parseAmount(form.getValues(name));
    if (parsed.ok) onAmountChange(parsed.amount);
  }

  function handleBlur() {
    const parsed = parseAmount(form.getValues(name));
    if (parsed.ok) setText(formatAmountText(parsed.amount, unit));
  }

  return (
    <SettingField
      keyboardType={keyboardType}
      suffix={unit === 'points' ? undefined : unit}
      onChangeText={handleChange}
      onBlur={handleBlur}
      {...props}
    />
  );
}
