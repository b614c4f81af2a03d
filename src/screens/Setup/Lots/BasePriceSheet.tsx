import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import type { Auction } from '../../../../domain/schemas/auction';
import { FORMAT_WORDING, formatCount } from '../../../../domain/wording';
import { ActionButton } from '../../../components/Button/ActionButton';
import { enqueueToast } from '../../../components/Feedback/toasts';
import { lotFormSchema } from '../../../components/HostTools/lotForm';
import { AmountField } from '../../../components/Input/AmountField';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useHostAction } from '../../../hooks/useHostAction';
import { enqueueOp } from '../../../store/actions/enqueueOps';
import { useAuctionSelector } from '../../../store/hooks';
import { selectPendingLots } from '../../../store/selectors/auctionSelectors';

const basePriceFormSchema = lotFormSchema.pick({ basePrice: true });

/** Gives every pending lot one base price. */
export function BasePriceSheet({ auction, onClose }: { auction: Auction; onClose(): void }) {
  const runHostAction = useHostAction(auction.id);
  const pendingLots = useAuctionSelector(selectPendingLots, auction.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(basePriceFormSchema),
    defaultValues: { basePrice: '' },
  });
  const { lotNoun } = FORMAT_WORDING[auction.format];

  const submitPrice = handleSubmit(({ basePrice }) => {
    const lotIds = pendingLots.map(lot => lot.id);
    if (!runHostAction(enqueueOp(auction.id, { type: 'repriceLots', lotIds, basePrice }))) return;
    enqueueToast('success', `Base price set to ${formatAuctionAmount(basePrice, auction.unit)}`);
    onClose();
  });

  return (
    <Sheet
      title="One base price"
      subtitle={`Replaces the base price of every ${lotNoun} in the pool.`}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="basePrice"
        label="Base price"
        unit={auction.unit}
        autoFocus
        returnKeyType="done"
      />
      <ActionButton
        label={`Set for ${formatCount(pendingLots.length, lotNoun)}`}
        onPress={submitPrice}
      />
    </Sheet>
  );
}
