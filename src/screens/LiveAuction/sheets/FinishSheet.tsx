import type { Auction } from '../../../../domain/schemas/auction';
import { FORMAT_WORDING, formatCount } from '../../../../domain/wording';
import { ConfirmSheet } from '../../../components/Sheet/ConfirmSheet';
import { useHostAction } from '../../../hooks/useHostAction';
import { finishAuction } from '../../../store/actions/liveActions';
import { useAuctionSelector } from '../../../store/hooks';
import { selectIsAwaitingClose } from '../../../store/selectors/auctionSelectors';

export function FinishSheet({ auction, onClose }: { auction: Auction; onClose(): void }) {
  const runHostAction = useHostAction(auction.id);
  const isAwaitingClose = useAuctionSelector(selectIsAwaitingClose, auction.id);
  const isEarly = auction.lotCounts.pending > 0;
  const pendingText = formatCount(
    auction.lotCounts.pending,
    FORMAT_WORDING[auction.format].lotNoun,
  );

  function confirmFinish() {
    if (runHostAction(finishAuction(auction.id))) onClose();
  }

  return (
    <ConfirmSheet
      title={isEarly ? 'Finish early?' : 'Finish the auction?'}
      message={
        isEarly
          ? `${pendingText} still in the pool will be marked unsold, and bidding cannot be reopened.`
          : 'Bidding cannot be reopened. You can still correct a sale afterwards.'
      }
      confirmLabel="Finish now"
      isDestructive={isEarly}
      isPending={isAwaitingClose}
      onConfirm={confirmFinish}
      onClose={onClose}
    />
  );
}
