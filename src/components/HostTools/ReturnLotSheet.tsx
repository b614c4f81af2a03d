import { formatAuctionAmount } from '../../../domain/amountFormat';
import { getLotTitle } from '../../../domain/lotText';
import type { Auction } from '../../../domain/schemas/auction';
import type { Lot } from '../../../domain/schemas/lot';
import { useHostAction } from '../../hooks/useHostAction';
import { enqueueOp } from '../../store/actions/enqueueOps';
import { useAuctionSelector } from '../../store/hooks';
import { selectTeams } from '../../store/selectors/auctionSelectors';
import { enqueueToast } from '../Feedback/toasts';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';

interface ReturnLotSheetProps {
  auction: Auction;
  lot: Lot;
  onReturned(): void;
  onClose(): void;
}

/** A completed auction has no pool, so there a returned lot becomes unsold. */
export function getReturnWording({ status }: Auction) {
  return status === 'completed'
    ? { action: 'Mark as unsold', confirmation: 'Refund and mark unsold', outcome: 'unsold' }
    : { action: 'Return to pool', confirmation: 'Refund and return', outcome: 'back in the pool' };
}

export function ReturnLotSheet({ auction, lot, onReturned, onClose }: ReturnLotSheetProps) {
  const runHostAction = useHostAction(auction.id);
  const teams = useAuctionSelector(selectTeams, auction.id);
  const buyerName = teams.find(team => team.id === lot.soldToTeamId)?.name ?? 'the buyer';
  const refund = formatAuctionAmount(lot.soldPrice ?? 0, auction.unit);
  const { action, confirmation, outcome } = getReturnWording(auction);

  function returnLot() {
    const op = { type: 'returnLot', lotId: lot.id, round: lot.round } as const;
    if (!runHostAction(enqueueOp(auction.id, op))) return;
    enqueueToast('success', `${getLotTitle(lot)} is ${outcome}`);
    onReturned();
  }

  return (
    <ConfirmSheet
      title={`${action}?`}
      message={`${getLotTitle(lot)} will be ${outcome}, and ${refund} goes back to ${buyerName}. Other sales stand.`}
      confirmLabel={confirmation}
      cancelLabel="Keep the sale"
      isDestructive
      onConfirm={returnLot}
      onClose={onClose}
    />
  );
}
