import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { formatAuctionAmount } from '../../../domain/amountFormat';
import { isSquadFull } from '../../../domain/bidding';
import { getLotTitle } from '../../../domain/lotText';
import { subtractPurchase, type Sale } from '../../../domain/ops/sales';
import type { Auction } from '../../../domain/schemas/auction';
import type { Lot } from '../../../domain/schemas/lot';
import { useHostAction } from '../../hooks/useHostAction';
import { enqueueOp } from '../../store/actions/enqueueOps';
import { assignLot } from '../../store/actions/liveActions';
import { useAuctionSelector } from '../../store/hooks';
import { selectTeams } from '../../store/selectors/auctionSelectors';
import { enqueueToast } from '../Feedback/toasts';
import { createSaleFormSchema, getSaleDefaults } from './saleForm';

export function useSaleForm(auction: Auction, lot: Lot, onSaved: () => void) {
  const runHostAction = useHostAction(auction.id);
  // A correction replaces the sale, so its price and its squad slot are available again.
  const teams = useAuctionSelector(selectTeams, auction.id).map(team =>
    subtractPurchase(team, lot),
  );
  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(createSaleFormSchema(teams, auction.unit)),
    defaultValues: getSaleDefaults(auction, lot),
  });
  const teamId = useWatch({ control, name: 'teamId' });
  const buyer = teams.find(team => team.id === teamId && !isSquadFull(team));

  function selectBuyer(selectedTeamId: string) {
    setValue('teamId', selectedTeamId, { shouldDirty: true });
    trigger('price');
  }

  function saveSale(sale: Sale) {
    const action =
      lot.status === 'sold'
        ? enqueueOp(auction.id, { type: 'correctSale', lotId: lot.id, round: lot.round, ...sale })
        : assignLot(auction.id, lot, sale);
    if (!buyer || !runHostAction(action)) return;
    const price = formatAuctionAmount(sale.price, auction.unit);
    enqueueToast('success', `${getLotTitle(lot)} goes to ${buyer.name} for ${price}`);
    onSaved();
  }

  return {
    control,
    teams,
    buyer,
    isPriceEdited: formState.dirtyFields.price === true,
    selectBuyer,
    submitSale: handleSubmit(saveSale),
  };
}
