import { formatAuctionAmount } from '../../../../domain/amountFormat';
import type { DocumentsById } from '../../../../domain/auctionState';
import { COUNTDOWN_CALLS, type CountdownPhase } from '../../../../domain/countdownPhase';
import { describeResult, getLotRoundKey, getLotTitle } from '../../../../domain/lotText';
import type { Auction, AuctionStatus } from '../../../../domain/schemas/auction';
import type { TopBid } from '../../../../domain/schemas/bid';
import type { Team } from '../../../../domain/schemas/team';
import { COUNTDOWN_SOUNDS, type SoundName } from '../../../../domain/sounds';
import type { HapticName } from '../../../services/haptics';

export interface FeedbackState {
  auction: Auction;
  teams: DocumentsById<Team> | undefined;
  confirmedTopBid: TopBid | null;
  ownTeamId: string | undefined;
  phase: CountdownPhase;
}

export interface Feedback {
  /** Read out by screen readers. */
  announcement: string;
  sound?: SoundName;
  haptic?: HapticName;
}

const STATUS_ANNOUNCEMENTS: Partial<Record<AuctionStatus, string>> = {
  live: 'The auction is live',
  paused: 'The auction is paused',
  completed: 'The auction is complete',
  cancelled: 'The auction was cancelled',
};

function getLotStateKey({ auction: { latestLot } }: FeedbackState) {
  return latestLot && `${getLotRoundKey(latestLot)}/${latestLot.status}`;
}

function getLotFeedback(previous: FeedbackState, current: FeedbackState): Feedback | null {
  const { latestLot: lot, unit } = current.auction;
  if (!lot || lot.status === 'pending' || getLotStateKey(previous) === getLotStateKey(current))
    return null;
  if (lot.status === 'open') {
    return {
      announcement: `${getLotTitle(lot)}, base price ${formatAuctionAmount(lot.basePrice, unit)}`,
      sound: lot.kind === 'number' ? 'draw' : undefined,
    };
  }
  const buyer = lot.soldToTeamId ? current.teams?.[lot.soldToTeamId] : undefined;
  return {
    announcement: describeResult(lot, buyer?.name, unit),
    sound: lot.status,
    haptic: lot.soldToTeamId === current.ownTeamId ? 'won' : undefined,
  };
}

function getBidFeedback(previous: FeedbackState, current: FeedbackState): Feedback | null {
  const { confirmedTopBid: previousBid } = previous;
  const { confirmedTopBid: bid, auction, ownTeamId } = current;
  if (auction.currentLotId === null || bid?.bidId === previousBid?.bidId) return null;
  if (!bid) return { announcement: 'Bid undone. No bids yet' };

  const topBidText = `Top bid ${formatAuctionAmount(bid.amount, auction.unit)}, ${current.teams?.[bid.teamId]?.name}`;
  if (previousBid && bid.amount < previousBid.amount)
    return { announcement: `Bid undone. ${topBidText}` };
  if (previousBid && previousBid.teamId === ownTeamId && bid.teamId !== ownTeamId) {
    return { announcement: `You've been outbid. ${topBidText}`, sound: 'outbid', haptic: 'outbid' };
  }
  return { announcement: topBidText, sound: 'bid' };
}

function getStatusFeedback(previous: FeedbackState, { auction }: FeedbackState): Feedback | null {
  const announcement = STATUS_ANNOUNCEMENTS[auction.status];
  return announcement && auction.status !== previous.auction.status ? { announcement } : null;
}

function getCountdownFeedback(previous: FeedbackState, { phase }: FeedbackState): Feedback | null {
  const announcement = COUNTDOWN_CALLS[phase];
  return announcement && phase !== previous.phase
    ? { announcement, sound: COUNTDOWN_SOUNDS[phase] }
    : null;
}

/** The feedback for the most important change between two states, so that sounds never overlap. */
export function getFeedback(previous: FeedbackState, current: FeedbackState): Feedback | null {
  return (
    getLotFeedback(previous, current) ??
    getBidFeedback(previous, current) ??
    getStatusFeedback(previous, current) ??
    getCountdownFeedback(previous, current)
  );
}
