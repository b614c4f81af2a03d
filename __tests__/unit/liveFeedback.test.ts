import { applyFixtureOps, buildAuctionState } from '../../dev/fixtures/auctionFixtures';
import { getFeedback } from '../../src/screens/LiveAuction/feedback/feedbackEvents';
import { buildCloseOp, buildHostBidOp, buildOpenOp } from '../support/domainBuilders';

/** What team-1's owner sees. */
function buildFeedbackState({ auction, teams }, overrides = {}) {
  return {
    auction,
    teams,
    confirmedTopBid: auction.topBid,
    ownTeamId: 'team-1',
    phase: 'running',
    ...overrides,
  };
}

function getFeedbackForOp(state, op) {
  return getFeedback(buildFeedbackState(state), buildFeedbackState(applyFixtureOps(state, [op])));
}

function buildLotWithBids(...teamIds) {
  const bids = teamIds.map((teamId, index) => ({ teamId, amount: 100 + index * 10 }));
  return buildAuctionState({ openLotId: 'lot-1', bids });
}

test('an unchanged state gives no feedback', () => {
  const state = buildFeedbackState(buildLotWithBids('team-2'), { phase: 'goingOnce' });

  expect(getFeedback(state, state)).toBeNull();
});

test('a bid is announced with its amount and team', () => {
  const op = buildHostBidOp({ teamId: 'team-2', amount: 100 });

  expect(getFeedbackForOp(buildLotWithBids(), op)).toEqual({
    announcement: 'Top bid 100, Metro Mavericks',
    sound: 'bid',
  });
});

test('a bid gives no feedback until it is confirmed', () => {
  const predictedState = buildFeedbackState(buildLotWithBids('team-2'), { confirmedTopBid: null });

  expect(getFeedback(buildFeedbackState(buildLotWithBids()), predictedState)).toBeNull();
});

test("undoing the user's bid is not reported as being outbid", () => {
  const state = buildLotWithBids('team-2', 'team-1');

  expect(getFeedbackForOp(state, { type: 'undoBid', bidId: 'bid-2' })).toEqual({
    announcement: 'Bid undone. Top bid 100, Metro Mavericks',
  });
});

test.each([
  ['team-1', 'Harbour Hawks', 'won'],
  ['team-2', 'Metro Mavericks', undefined],
])('a sale to %s (%s) is announced, with the haptic %s', (teamId, teamName, haptic) => {
  const state = buildLotWithBids(teamId);

  expect(getFeedbackForOp(state, buildCloseOp('sold', state.auction.topBid))).toEqual({
    announcement: `Arjun Mehta sold to ${teamName} for 100`,
    sound: 'sold',
    haptic,
  });
});

test('an unsold lot is announced', () => {
  expect(getFeedbackForOp(buildLotWithBids(), buildCloseOp('unsold', null))).toEqual({
    announcement: 'Arjun Mehta is unsold',
    sound: 'unsold',
  });
});

test('opening a number plays the draw', () => {
  const state = buildAuctionState({ settings: { format: 'number' } });

  expect(getFeedbackForOp(state, buildOpenOp('lot-2'))).toEqual({
    announcement: 'Number 2, base price 100',
    sound: 'draw',
  });
});

test('a pause is announced', () => {
  expect(getFeedbackForOp(buildLotWithBids(), { type: 'pause' })).toEqual({
    announcement: 'The auction is paused',
  });
});

test('the countdown calls "Going twice" on entering that phase', () => {
  const state = buildLotWithBids('team-2');

  expect(
    getFeedback(
      buildFeedbackState(state, { phase: 'goingOnce' }),
      buildFeedbackState(state, { phase: 'goingTwice' }),
    ),
  ).toEqual({ announcement: 'Going twice', sound: 'going_twice' });
});
