import { getOrdersForMove, getOrdersForSequence } from '../../../../domain/lotOrder';
import type { Lot } from '../../../../domain/schemas/lot';
import type { OpOfType } from '../../../../domain/schemas/op';
import { enqueueToast } from '../../../components/Feedback/toasts';
import { useHostAction } from '../../../hooks/useHostAction';
import { enqueueOp } from '../../../store/actions/enqueueOps';
import { useAuctionSelector } from '../../../store/hooks';
import { selectLots } from '../../../store/selectors/auctionSelectors';

export function useLotOrder(auctionId: string) {
  const runHostAction = useHostAction(auctionId);
  const lots = useAuctionSelector(selectLots, auctionId);

  function saveOrders(orders: OpOfType<'reorderLots'>['orders']): boolean {
    return (
      orders.length === 0 || runHostAction(enqueueOp(auctionId, { type: 'reorderLots', orders }))
    );
  }

  function moveLot(fromIndex: number, toIndex: number): void {
    saveOrders(getOrdersForMove(lots, fromIndex, toIndex));
  }

  /** Replaces the whole sequence. The toast restores the previous one. */
  function rearrangeLots(arrangeLots: (lots: Lot[]) => Lot[], successMessage: string): void {
    const previousOrders = lots.map(({ id, order }) => ({ lotId: id, order }));
    if (!saveOrders(getOrdersForSequence(arrangeLots(lots)))) return;
    enqueueToast('success', successMessage, {
      detail: 'Tap to undo',
      onPress: () => saveOrders(previousOrders),
    });
  }

  return { lots, moveLot, rearrangeLots };
}
