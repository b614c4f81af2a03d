import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { Auction } from '../../../domain/schemas/auction';
import type { Lot, LotDetails } from '../../../domain/schemas/lot';
import { useHostAction } from '../../hooks/useHostAction';
import { enqueueOp } from '../../store/actions/enqueueOps';
import { addLots } from '../../store/actions/setupActions';
import { useAuctionSelector } from '../../store/hooks';
import { selectLots } from '../../store/selectors/auctionSelectors';
import { enqueueToast } from '../Feedback/toasts';
import { formatAmountInput } from '../Input/amountInput';
import { getDefaultBasePrice, getRoleSuggestions, lotFormSchema } from './lotForm';

/** Edits `lot`, or adds lots if there is none. */
export function useLotForm(auction: Auction, lot: Lot | undefined, onSaved: () => void) {
  const runHostAction = useHostAction(auction.id);
  const lots = useAuctionSelector(selectLots, auction.id);
  const form = useForm({
    resolver: zodResolver(lotFormSchema),
    defaultValues: {
      label: lot?.label ?? '',
      role: lot?.role ?? '',
      basePrice: formatAmountInput(
        lot?.basePrice ?? getDefaultBasePrice(auction, lots),
        auction.unit,
      ),
    },
  });

  function saveLot(details: LotDetails): boolean {
    const isQueued = runHostAction(
      lot
        ? enqueueOp(auction.id, { type: 'updateLot', lotId: lot.id, changes: details })
        : addLots(auction.id, [details]),
    );
    if (isQueued) enqueueToast('success', lot ? 'Changes saved' : `${details.label} added`);
    return isQueued;
  }

  /** Keeps the role and the base price for the next lot. */
  function startNextLot() {
    form.reset({ ...form.getValues(), label: '' }, { keepFieldsRef: true });
    form.setFocus('label');
  }

  return {
    form,
    roleSuggestions: getRoleSuggestions(lots),
    submitLot: form.handleSubmit(details => saveLot(details) && onSaved()),
    submitLotAndContinue: form.handleSubmit(details => saveLot(details) && startNextLot()),
  };
}
