import { range } from 'es-toolkit';
import { applyFixtureOps, buildAuctionState } from '../../dev/fixtures/auctionFixtures';
import { indexById } from '../../domain/auctionState';
import { retainStandingBids } from '../../src/store/listeners/standingBids';
import { buildBid, buildCloseOp, buildOpenOp, receiveBid } from '../support/domainBuilders';

function buildStateWithBids(bidCount) {
  const bids = range(bidCount).map(index => ({
    teamId: `team-${(index % 2) + 1}`,
    amount: 100 + index * 10,
  }));
  return buildAuctionState({ settings: { defaultBudget: 10_000 }, openLotId: 'lot-1', bids });
}

/** The bids that a device keeps when every bid has left its window. */
function getRetainedBids(state, previousState) {
  return retainStandingBids({ ...state, bids: {} }, previousState).bids;
}

const twoBidState = buildStateWithBids(2);

test('keeps the standing bids of the open lot', () => {
  expect(getRetainedBids(twoBidState, twoBidState)).toEqual(twoBidState.bids);
});

test('keeps the bids of a lot that has just been sold', () => {
  const state = applyFixtureOps(twoBidState, [buildCloseOp('sold', twoBidState.auction.topBid)]);

  expect(getRetainedBids(state, twoBidState)).toEqual(twoBidState.bids);
});

test('drops the bids once the next lot opens', () => {
  const state = applyFixtureOps(twoBidState, [buildOpenOp('lot-2', { previousLotId: 'lot-1' })]);

  expect(getRetainedBids(state, twoBidState)).toEqual({});
});

test('drops a bid that was undone', () => {
  const state = applyFixtureOps(twoBidState, [{ type: 'undoBid', bidId: 'bid-2' }]);

  expect(Object.keys(getRetainedBids(state, twoBidState))).toEqual(['bid-1']);
});

test('accepts a pending bid that the auction names as its top bid', () => {
  const pendingBid = buildBid({ amount: 120 });
  const pendingState = { ...twoBidState, bids: indexById([pendingBid]) };
  const decidedState = receiveBid(pendingState, pendingBid);

  expect(getRetainedBids(decidedState, pendingState)).toEqual(decidedState.bids);
});

test('keeps at most 100 bids', () => {
  const state = buildStateWithBids(150);

  expect(Object.keys(getRetainedBids(state, state))).toHaveLength(100);
});
