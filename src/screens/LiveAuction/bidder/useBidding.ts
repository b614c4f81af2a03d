import { AccessibilityInfo } from 'react-native';
import { getOpenLot } from '../../../../domain/auctionState';
import { getCountdownPhase } from '../../../../domain/countdownPhase';
import { getRefusalMessage, type RefusalReason } from '../../../../domain/refusals';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Bid } from '../../../../domain/schemas/bid';
import type { Team } from '../../../../domain/schemas/team';
import { useServices } from '../../../services/ServicesContext';
import { usePlaceBidMutation } from '../../../store/api/bidsApi';
import { getFailureReason } from '../../../store/api/requests';
import { useAuctionSelector } from '../../../store/hooks';
import { selectIsFresh } from '../../../store/selectors/connectionSelectors';
import { selectConfirmedTopBid, selectHasOwnBidOnLot } from '../liveSelectors';
import { useClockValue } from '../timing/useClockValue';
import { getBidderStatus, getDisabledLabel, type BidderContext } from './bidderState';

export function useBidding(auction: Auction, team: Team) {
  const { haptics } = useServices();
  const [sendBid, request] = usePlaceBidMutation();
  const context: BidderContext = {
    auction,
    team,
    confirmedTopBid: useAuctionSelector(selectConfirmedTopBid, auction.id),
    phase: useClockValue(auction.lotEndsAt, getCountdownPhase),
    isFresh: useAuctionSelector(selectIsFresh, auction.id),
    isRequestPending: request.isLoading,
    hasBidOnLot: useAuctionSelector(selectHasOwnBidOnLot, auction.id),
    failedBid:
      request.error && request.originalArgs
        ? { amount: request.originalArgs.amount, reason: getFailureReason(request.error) }
        : null,
  };

  /** Resolves to the reason for a refusal, or to null once the server has accepted the bid. */
  async function placeBid(kind: Bid['kind'], amount: number): Promise<RefusalReason | null> {
    const lot = getOpenLot(auction);
    if (!lot) return 'lot not open';
    haptics.triggerFeedback('bidSent');
    const { error } = await sendBid({
      auctionId: auction.id,
      lotId: lot.id,
      round: lot.round,
      kind,
      amount,
    });
    if (!error) return null;

    const reason = getFailureReason(error);
    AccessibilityInfo.announceForAccessibility(getRefusalMessage(reason, auction.format));
    if (reason === 'outbid') haptics.triggerFeedback('outbid');
    return reason;
  }

  return { disabledLabel: getDisabledLabel(context), status: getBidderStatus(context), placeBid };
}
