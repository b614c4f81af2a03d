import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { MAX_INCREMENT_TIER_COUNT } from '../../../domain/limits';
import { ActionButton } from '../../components/Button/ActionButton';
import { IconButton } from '../../components/Button/IconButton';
import { AmountField } from '../../components/Input/AmountField';
import { getNextKeyProps } from '../../components/Input/returnKey';
import { AppText } from '../../components/Text/AppText';
import { SectionLabel } from '../../components/Text/SectionLabel';
import type { AuctionFormApi } from './auctionFormValues';

export function IncrementTiers({ form: { control, setFocus } }: { form: AuctionFormApi }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'incrementTiers' });
  const unit = useWatch({ control, name: 'unit' });
  const isAtLimit = fields.length >= MAX_INCREMENT_TIER_COUNT;

  return (
    <View className="gap-3">
      <View className="gap-1">
        <SectionLabel>Increment steps</SectionLabel>
        <AppText variant="caption" tone="textSubtle">
          Raise the increment as the bidding climbs.
        </AppText>
      </View>
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row gap-2">
          <AmountField
            control={control}
            name={`incrementTiers.${index}.fromAmount`}
            label="From"
            aria-label={`Step ${index + 1} starts at`}
            unit={unit}
            className="flex-1"
            {...getNextKeyProps(setFocus, `incrementTiers.${index}.increment`)}
          />
          <AmountField
            control={control}
            name={`incrementTiers.${index}.increment`}
            label="Raise by"
            aria-label={`Step ${index + 1} increment`}
            unit={unit}
            returnKeyType="done"
            className="flex-1"
          />
          <View className="pt-7">
            <IconButton icon={X} label={`Remove step ${index + 1}`} onPress={() => remove(index)} />
          </View>
        </View>
      ))}
      <ActionButton
        label={isAtLimit ? `The limit is ${MAX_INCREMENT_TIER_COUNT} steps` : 'Add a step'}
        icon={Plus}
        variant="secondary"
        size="compact"
        isDisabled={isAtLimit}
        className="self-start"
        onPress={() => append({ fromAmount: '', increment: '' })}
      />
    </View>
  );
}
