import {
  getLotCount,
  getOpenLot,
  getStatusBeforeStart,
  isBeforeStart,
  isRunning,
} from '../auctionState';
import { FINAL_COUNTDOWN_MS, getRemainingMs } from '../countdown';
import { validateTeamCount } from '../plans';
import { createRefusal, SUCCESS } from '../result';
import type { Auction } from '../schemas/auction';
import type { Plan } from '../schemas/user';
import { validateSquadRange } from '../teams';
import { closePreviousLot, markLotsUnsold, returnLotsToPool } from './sales';
import type { OpHandler, OpOutcome } from './types';

export const MIN_TEAM_COUNT_TO_START = 2;

export const updateSettings: OpHandler<'updateSettings'> = (draft, { changes }) => {
  const auction = { ...draft.auction, ...changes };
  if (auction.format !== draft.auction.format && getLotCount(auction) > 0) {
    return createRefusal('format locked');
  }
  const squadOutcome = validateSquadRange(auction.defaultMinSquad, auction.defaultMaxSquad);
  if (!squadOutcome.ok) return squadOutcome;

  draft.updateAuction(changes);
  if (isBeforeStart(auction)) draft.updateAuction({ status: getStatusBeforeStart(auction) });
  if (auction.isManualClose) draft.updateAuction({ lotEndsAt: null, pausedRemainingMs: null });
  return SUCCESS;
};

export function validateStart(auction: Auction, plan: Plan): OpOutcome {
  if (!isBeforeStart(auction)) return createRefusal('auction already started');
  if (auction.teamCount < MIN_TEAM_COUNT_TO_START) return createRefusal('too few teams');
  if (auction.lotCounts.pending === 0) return createRefusal('no lots');
  return validateTeamCount(plan, auction.teamCount);
}

export const startAuction: OpHandler<'start'> = (draft, _op, { now, plan }) => {
  const outcome = validateStart(draft.auction, plan);
  if (outcome.ok) draft.updateAuction({ status: 'live', startedAt: now });
  return outcome;
};

export const pauseAuction: OpHandler<'pause'> = (draft, { issuedAt }) => {
  if (draft.auction.status !== 'live') return createRefusal('auction not live');
  draft.updateAuction({
    status: 'paused',
    lotEndsAt: null,
    pausedRemainingMs: getRemainingMs(draft.auction, issuedAt),
  });
  return SUCCESS;
};

export const resumeAuction: OpHandler<'resume'> = (draft, { issuedAt }) => {
  const { status, pausedRemainingMs } = draft.auction;
  if (status !== 'paused') return createRefusal('auction not paused');
  draft.updateAuction({ status: 'live', pausedRemainingMs: null });
  if (pausedRemainingMs !== null) {
    draft.updateAuction({ lotEndsAt: issuedAt + Math.max(pausedRemainingMs, FINAL_COUNTDOWN_MS) });
  }
  return SUCCESS;
};

export const finishAuction: OpHandler<'finish'> = (draft, op, { now }) => {
  if (!isRunning(draft.auction)) return createRefusal('auction not live');
  const closeOutcome = closePreviousLot(draft, op);
  if (!closeOutcome.ok) return closeOutcome;

  const pendingLots = Object.values(draft.state.lots).filter(lot => lot.status === 'pending');
  markLotsUnsold(draft, pendingLots, op.issuedAt);
  draft.updateAuction({ status: 'completed', endedAt: now });
  return SUCCESS;
};

export const cancelAuction: OpHandler<'cancel'> = (draft, _op, { now }) => {
  const lot = getOpenLot(draft.auction);
  if (lot) returnLotsToPool(draft, [lot]);
  draft.updateAuction({ status: 'cancelled', endedAt: now });
  return SUCCESS;
};
