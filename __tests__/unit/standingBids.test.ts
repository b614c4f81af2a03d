import { pick } from 'es-toolkit';
import { applyFixtureOps, buildAuctionState } from '../../dev/fixtures/auctionFixtures';
import { retainStandingBids } from '../../src/store/listeners/standingBids';

function buildStateWithBids(bidCount) {
  const bids = Array.from({ length: bidCount }, (_, index) => ({
    teamId: `team-${(index % 2) + 1}`,
    amount: 100 + index * 10,
  }));
  return buildAuctionState({ settings: { defaultBudget: 10_000 }, openLotId: 'lot-1', bids });
}

test('keeps the standing bids that have left the window', () => {
  const state = buildStateWithBids(3);

  const bids = retainStandingBids({ ...state, bids: pick(state.bids, ['bid-3']) }, state.bids);

  expect(bids).toEqual(state.bids);
});

test('drops a bid that was undone outside the window', () => {
  const previousState = buildStateWithBids(2);
  const state = applyFixtureOps(previousState, [{ type: 'undoBid', bidId: 'bid-2' }]);

  const bids = retainStandingBids({ ...state, bids: {} }, previousState.bids);

  expect(Object.keys(bids)).toEqual(['bid-1']);
});

test('keeps at most 100 bids', () => {
  const state = buildStateWithBids(150);

  const bids = retainStandingBids({ ...state, bids: {} }, state.bids);

  expect(Object.keys(bids)).toHaveLength(100);
});
