import { compact, lowerFirst, maxBy, upperFirst } from 'es-toolkit';
import {
  describeActivity,
  formatSummary,
  type ActivityText,
  type WordingSettings,
} from '../../../domain/activityWording';
import type { AuctionState } from '../../../domain/auctionState';
import { summarizeClosedLot } from '../../../domain/ops/summarizeOp';
import { getRefusalMessage } from '../../../domain/refusals';
import type { Lot } from '../../../domain/schemas/lot';
import type { OpSummary } from '../../../domain/schemas/opResult';
import { formatCount } from '../../../domain/wording';
import type { Rejection, RejectionGroup } from '../../store/selectors/rejectionSelectors';

/** For an unreadable op of an auction that is not loaded. Its text has no noun or amount. */
const FALLBACK_SETTINGS: WordingSettings = { format: 'player', unit: 'points' };

export interface RejectionText {
  /** How things stand: "Arjun Mehta went to Metro Mavericks for 1,300". */
  outcome: string;
  /** Continues `outcome` after a colon: "their bid arrived while you were offline". */
  cause: string;
  /** What the host did that was not applied. */
  attempts: (ActivityText & { opId: string })[];
}

function isSaleAttempt({ type, reason }: Rejection): boolean {
  return reason !== null && (type === 'closeLot' || type === 'assignLot' || type === 'correctSale');
}

function isSameResult(left: OpSummary, right: OpSummary): boolean {
  return left.teamName === right.teamName && left.amount === right.amount;
}

/** A rejected open explains all that follows it; otherwise the close matters more than its bids. */
function findMainRejection(rejections: Rejection[]): Rejection | undefined {
  return (
    rejections.find(rejection => rejection.type === 'openLot') ??
    rejections.filter(isSaleAttempt).at(-1) ??
    rejections[0]
  );
}

/** False once the host has corrected the sale. */
function isSoldToTopBid(state: AuctionState, lot: Lot, rejections: Rejection[]): boolean {
  if (lot.status !== 'sold') return false;
  const forcedClose = rejections.find(rejection => rejection.reason === null);
  if (forcedClose) return isSameResult(forcedClose.summary, summarizeClosedLot(state, lot));

  const bids = Object.values(state.bids).filter(
    bid => bid.state === 'accepted' && bid.lotId === lot.id && bid.round === lot.round,
  );
  const topBid = maxBy(bids, bid => bid.amount);
  return topBid?.teamId === lot.soldToTeamId && topBid.amount === lot.soldPrice;
}

function describeCause(
  { reason, summary }: Rejection,
  settings: WordingSettings,
  isBuyerBid = false,
): string {
  const { team, amount } = formatSummary(summary, settings);
  switch (reason) {
    case null:
      return 'bidding was still open when you moved on';
    case 'unseen bid': {
      const time = summary.isIssuedOffline ? 'while you were offline' : 'before your change did';
      return `${isBuyerBid ? 'their' : 'another'} bid arrived ${time}`;
    }
    case 'outbid':
      return `the bid you entered for ${team} had been outbid`;
    case 'insufficient budget':
      return `${team} could not afford ${amount}`;
    case 'squad full':
      return `${team} already had a full squad`;
    case 'bid not leading':
      return 'the bid you undid no longer led';
    case 'lot not open':
      return 'bidding had already stopped';
    case 'auction ended':
      return 'the auction had already ended';
    case 'auction not found':
      return 'the auction was deleted';
    case 'invalid op':
      return 'check your latest changes and enter any that are missing';
    default:
      return lowerFirst(getRefusalMessage(reason, settings.format));
  }
}

function describeLotStatus(state: AuctionState, lot: Lot): string {
  const { lot: label, team, amount } = formatSummary(summarizeClosedLot(state, lot), state.auction);
  const statusTexts = {
    sold: `went to ${team} for ${amount}`,
    unsold: 'is unsold',
    open: 'is still open',
    pending: lot.round > 1 ? 'is back in the pool' : 'is still in the pool',
  };
  // A name keeps the host's own capitals; "number 7" starts the sentence.
  return `${label === lot.label ? label : upperFirst(label)} ${statusTexts[lot.status]}`;
}

function describeLotCause(state: AuctionState, lot: Lot, rejections: Rejection[], main: Rejection) {
  const isClosed = lot.status === 'sold' || lot.status === 'unsold';
  if (
    isClosed &&
    isSaleAttempt(main) &&
    isSameResult(main.summary, summarizeClosedLot(state, lot))
  ) {
    return 'this now matches what you entered';
  }
  return describeCause(main, state.auction, isSoldToTopBid(state, lot, rejections));
}

function describeAttempt({ opId, type, summary, reason }: Rejection, settings: WordingSettings) {
  if (reason === null) return null;
  if (type === null) return { opId, title: 'A change that could not be read' };
  return { opId, ...describeActivity(type, summary, settings) };
}

/** Tells `group` in the host's words. `state` is null if the auction is not loaded or is gone. */
export function describeRejectionGroup(
  { key, rejections, lotId, storedAuction }: RejectionGroup,
  state: AuctionState | null,
): RejectionText {
  const main = findMainRejection(rejections);
  if (!main) throw new Error(`rejection group key=${key} is empty`);
  const settings = state?.auction ?? storedAuction ?? FALLBACK_SETTINGS;
  const attempts = compact(rejections.map(rejection => describeAttempt(rejection, settings)));

  const lot = lotId === null ? undefined : state?.lots[lotId];
  if (state && lot) {
    const cause = describeLotCause(state, lot, rejections, main);
    return { outcome: describeLotStatus(state, lot), cause, attempts };
  }
  const changes = formatCount(rejections.length, 'change');
  const subject = storedAuction ? `${changes} to ${storedAuction.name}` : changes;
  return {
    outcome: `${subject} could not be saved`,
    cause: describeCause(main, settings),
    attempts,
  };
}
