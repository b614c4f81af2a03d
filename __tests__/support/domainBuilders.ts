import { FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import { decideBids } from '../../domain/bidding';
import { applyOp } from '../../domain/ops/applyOp';
import { applyOpBatch, parseOpBatch } from '../../domain/ops/applyOpBatch';

/** A pending bid of team-1 on lot-1. */
export function buildBid(fields = {}) {
  return {
    id: 'pending-bid',
    auctionId: 'auction-1',
    lotId: 'lot-1',
    round: 1,
    teamId: 'team-1',
    userId: 'bidder',
    kind: 'bid',
    amount: 100,
    clientTime: FIXTURE_TIME,
    serverTime: FIXTURE_TIME,
    state: 'pending',
    rejectReason: null,
    isEnteredByHost: false,
    previousTopBid: null,
    ...fields,
  };
}

/** The state after the server has decided one more bid. */
export function receiveBid(state, fields) {
  return decideBids(state, [buildBid(fields)]);
}

export function runOp(state, request, { now = FIXTURE_TIME, plan = 'premium' } = {}) {
  return applyOp(state, { issuedAt: now, ...request }, { now, plan });
}

/** Processes `requests` as one batch, numbered from 1. */
export function runBatch(
  state,
  requests,
  { now = FIXTURE_TIME, plan = 'premium', queueId = 'queue' } = {},
) {
  const ops = requests.map((request, index) => ({
    sequence: index + 1,
    op: { issuedAt: now, ...request },
  }));
  return applyOpBatch(state, parseOpBatch({ queueId, ops }), { now, plan });
}

export function buildOpenOp(lotId, fields = {}) {
  return { type: 'openLot', lotId, round: 1, previousLotId: null, deviceId: null, ...fields };
}

export function buildHostBidOp(fields) {
  return {
    type: 'placeBidForTeam',
    lotId: 'lot-1',
    round: 1,
    bidId: 'host-bid',
    kind: 'bid',
    ...fields,
  };
}

export function buildCloseOp(trigger, seenTopBid, fields = {}) {
  return {
    type: 'closeLot',
    lotId: 'lot-1',
    round: 1,
    trigger,
    seenTopBid,
    isIssuedOffline: false,
    ...fields,
  };
}

export function buildAssignOp(fields) {
  return {
    type: 'assignLot',
    lotId: 'lot-1',
    round: 1,
    teamId: 'team-1',
    seenTopBid: null,
    ...fields,
  };
}
