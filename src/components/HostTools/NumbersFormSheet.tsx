import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { createNumberLots, getNextNumber } from '../../../domain/numberLots';
import type { Auction } from '../../../domain/schemas/auction';
import { formatCount } from '../../../domain/wording';
import { useHostAction } from '../../hooks/useHostAction';
import { addLots } from '../../store/actions/setupActions';
import { useAuctionSelector } from '../../store/hooks';
import { selectLots } from '../../store/selectors/auctionSelectors';
import { ActionButton } from '../Button/ActionButton';
import { enqueueToast } from '../Feedback/toasts';
import { AmountField } from '../Input/AmountField';
import { getNextKeyProps } from '../Input/returnKey';
import { TextField } from '../Input/TextField';
import { Sheet } from '../Sheet/Sheet';
import { formatAmountInput } from '../Input/amountInput';
import { createNumbersFormSchema, getDefaultBasePrice } from './lotForm';

function getSubmitLabel(firstNumber: number, count: number | undefined): string {
  if (count === undefined) return 'Add numbers';
  if (count === 1) return `Add number ${firstNumber}`;
  return `Add numbers ${firstNumber} to ${firstNumber + count - 1}`;
}

export function NumbersFormSheet({ auction, onClose }: { auction: Auction; onClose(): void }) {
  const runHostAction = useHostAction(auction.id);
  const lots = useAuctionSelector(selectLots, auction.id);
  const schema = createNumbersFormSchema(lots.length);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      count: '',
      basePrice: formatAmountInput(getDefaultBasePrice(auction, lots), auction.unit),
    },
  });
  const countText = useWatch({ control, name: 'count' });
  const firstNumber = getNextNumber(lots);

  const submitNumbers = handleSubmit(({ count, basePrice }) => {
    const newLots = createNumberLots(firstNumber, count, basePrice);
    if (!runHostAction(addLots(auction.id, newLots))) return;
    enqueueToast('success', `${formatCount(count, 'number')} added`);
    onClose();
  });

  return (
    <Sheet
      title="Add numbers"
      subtitle="They are drawn in random order."
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="count"
        label="How many numbers"
        hint={`Counting from ${firstNumber}`}
        keyboardType="number-pad"
        autoFocus
        {...getNextKeyProps(setFocus, 'basePrice')}
      />
      <AmountField
        control={control}
        name="basePrice"
        label="Base price"
        unit={auction.unit}
        returnKeyType="done"
        onSubmitEditing={submitNumbers}
      />
      <ActionButton
        label={getSubmitLabel(firstNumber, schema.shape.count.safeParse(countText).data)}
        onPress={submitNumbers}
      />
    </Sheet>
  );
}
