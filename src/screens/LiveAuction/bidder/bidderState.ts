import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { isBeforeStart } from '../../../../domain/auctionState';
import { getMinBid } from '../../../../domain/bidding';
import { COUNTDOWN_CALLS, type CountdownPhase } from '../../../../domain/countdownPhase';
import { getLotTitle } from '../../../../domain/lotText';
import { getRefusalMessage, type RefusalReason } from '../../../../domain/refusals';
import type { Auction } from '../../../../domain/schemas/auction';
import type { BidRejectReason, TopBid } from '../../../../domain/schemas/bid';
import type { Team } from '../../../../domain/schemas/team';
import { FORMAT_WORDING } from '../../../../domain/wording';
import { getBidRefusal } from '../controls/teamBidding';

export interface BidderContext {
  /** Includes the bids that the server has yet to decide. */
  auction: Auction;
  team: Team;
  confirmedTopBid: TopBid | null;
  phase: CountdownPhase;
  isFresh: boolean;
  isRequestPending: boolean;
  hasBidOnLot: boolean;
  /** This device's last bid on the latest lot, if it failed. */
  failedBid: { amount: number; reason: RefusalReason } | null;
}

export interface BidderStatus {
  kind: 'idle' | 'sending' | 'leading' | 'outbid' | 'failed' | 'blocked' | 'won';
  text: string;
}

const REFUSAL_LABELS: Partial<Record<BidRejectReason, string>> = {
  'squad full': 'Squad full',
  'already top bid': 'Top bidder',
  'already skipped': 'You skipped',
};

function isSending({ auction, team, confirmedTopBid, isRequestPending }: BidderContext): boolean {
  return (
    isRequestPending || (auction.topBid?.teamId === team.id && confirmedTopBid?.teamId !== team.id)
  );
}

/** What the disabled Bid button says; null if the bidder can bid. */
export function getDisabledLabel(context: BidderContext): string | null {
  const { auction, team, phase } = context;
  if (!context.isFresh) return 'Reconnect to bid';
  if (isBeforeStart(auction)) return 'Not started yet';
  if (auction.status === 'paused') return 'Paused by the host';
  if (auction.currentLotId === null) {
    const { lotNoun } = FORMAT_WORDING[auction.format];
    return auction.lotCounts.pending > 0 ? `Next ${lotNoun} soon` : `No ${lotNoun}s left`;
  }
  if (isSending(context)) return 'Sending…';
  if (phase === 'expired' || phase === 'awaitingHost') return COUNTDOWN_CALLS[phase] ?? null;
  const refusal = getBidRefusal(auction, team);
  return refusal && (REFUSAL_LABELS[refusal] ?? getRefusalMessage(refusal, auction.format));
}

/** Where the bidder stands, for the line above the Bid button. */
export function getBidderStatus(context: BidderContext): BidderStatus {
  const { auction, team, confirmedTopBid, failedBid } = context;
  const refusal = getBidRefusal(auction, team);
  const idleStatus: BidderStatus = { kind: 'idle', text: team.name };

  if (auction.latestLot?.soldToTeamId === team.id) {
    return { kind: 'won', text: `You won ${getLotTitle(auction.latestLot)}` };
  }
  if (isSending(context)) return { kind: 'sending', text: 'On its way' };
  // Without a fresh snapshot, the bidder may have been outbid since.
  if (auction.topBid?.teamId === team.id) {
    return context.isFresh ? { kind: 'leading', text: "You're leading" } : idleStatus;
  }
  // Once a rival has matched its amount, the cause of a failure no longer matters.
  if (failedBid && (!confirmedTopBid || confirmedTopBid.amount < failedBid.amount)) {
    return { kind: 'failed', text: getRefusalMessage(failedBid.reason, auction.format) };
  }
  if (refusal === 'squad full') return { kind: 'blocked', text: 'Your squad is complete' };
  if (refusal === 'already skipped') return { kind: 'blocked', text: 'Back in on the next number' };
  const isRivalLeading = confirmedTopBid !== null && confirmedTopBid.teamId !== team.id;
  if (isRivalLeading && (context.hasBidOnLot || failedBid)) {
    return { kind: 'outbid', text: "You've been outbid" };
  }
  if (refusal === 'insufficient budget') {
    const minBid = formatAuctionAmount(getMinBid(auction), auction.unit);
    return { kind: 'blocked', text: `You can't afford ${minBid}` };
  }
  return idleStatus;
}
