import { buildAuctionState } from '../../dev/fixtures/auctionFixtures';
import {
  getBidderStatus,
  getDisabledLabel,
} from '../../src/screens/LiveAuction/bidder/bidderState';
import { isFarAboveMinBid } from '../../src/screens/LiveAuction/controls/teamBidding';
import { buildCloseOp, runOp } from '../support/domainBuilders';

const OWN_BID = { teamId: 'team-1', amount: 100 };
const RIVAL_BID = { teamId: 'team-2', amount: 110 };

function buildOpenLot(fixture = {}) {
  return buildAuctionState({ openLotId: 'lot-1', ...fixture });
}

/** The view of team-1's owner, connected and with every bid confirmed. */
function buildContext({ auction, teams }, overrides = {}) {
  return {
    auction,
    team: teams['team-1'],
    confirmedTopBid: auction.topBid,
    phase: 'running',
    isFresh: true,
    isRequestPending: false,
    hasBidOnLot: false,
    failedBid: null,
    ...overrides,
  };
}

describe('the Bid button', () => {
  test('is enabled on an open lot that the team can afford', () => {
    expect(getDisabledLabel(buildContext(buildOpenLot()))).toBeNull();
  });

  test("stays enabled while a rival's bid is unconfirmed", () => {
    const context = buildContext(buildOpenLot({ bids: [RIVAL_BID] }), { confirmedTopBid: null });

    expect(getDisabledLabel(context)).toBeNull();
  });

  test.each([
    ['Not started yet', { status: 'scheduled', openLotId: undefined }],
    ['Paused by the host', { status: 'paused' }],
    ['Next number soon', { settings: { format: 'number' }, openLotId: undefined }],
    ['No players left', { lots: [{ result: 'unsold' }], openLotId: undefined }],
    ['Top bidder', { bids: [OWN_BID] }],
    ['Insufficient budget', { bids: [{ teamId: 'team-2', amount: 800 }] }],
    [
      'Squad full',
      { teams: [{ maxSquad: 1 }, {}], lots: [{}, { result: { teamId: 'team-1', price: 1 } }] },
    ],
  ])('says "%s" when the auction rules out a bid', (expectedLabel, fixture) => {
    expect(getDisabledLabel(buildContext(buildOpenLot(fixture)))).toBe(expectedLabel);
  });

  test.each([
    ['Reconnect to bid', { isFresh: false }],
    ['Sending…', { isRequestPending: true }],
    ["Time's up", { phase: 'expired' }],
    ['Waiting for the host', { phase: 'awaitingHost' }],
  ])('says "%s" with %j', (expectedLabel, overrides) => {
    expect(getDisabledLabel(buildContext(buildOpenLot(), overrides))).toBe(expectedLabel);
  });
});

describe("the bidder's status", () => {
  test('is sending, not leading, until the server confirms the bid', () => {
    const context = buildContext(buildOpenLot({ bids: [OWN_BID] }), { confirmedTopBid: null });

    expect(getBidderStatus(context).kind).toBe('sending');
  });

  test('is leading once the bid is confirmed', () => {
    expect(getBidderStatus(buildContext(buildOpenLot({ bids: [OWN_BID] }))).kind).toBe('leading');
  });

  test('does not claim the lead while offline', () => {
    const context = buildContext(buildOpenLot({ bids: [OWN_BID] }), { isFresh: false });

    expect(getBidderStatus(context).kind).toBe('idle');
  });

  test.each([
    ['outbid', 'after a higher bid', { hasBidOnLot: true }],
    ['outbid', 'after losing a tie', { failedBid: { amount: 110, reason: 'outbid' } }],
    ['idle', 'for a team that has not bid', {}],
  ])('is %s %s', (expectedKind, _situation, overrides) => {
    const context = buildContext(buildOpenLot({ bids: [RIVAL_BID] }), overrides);

    expect(getBidderStatus(context).kind).toBe(expectedKind);
  });

  test('says that a bid was left unconfirmed', () => {
    const context = buildContext(buildOpenLot(), {
      failedBid: { amount: 100, reason: 'bid unconfirmed' },
    });

    expect(getBidderStatus(context).text).toMatch(/^Your bid was not confirmed/);
  });

  test('is outbid when an unconfirmed bid turns out to have been accepted and beaten', () => {
    const context = buildContext(buildOpenLot({ bids: [OWN_BID, RIVAL_BID] }), {
      hasBidOnLot: true,
      failedBid: { amount: 100, reason: 'bid unconfirmed' },
    });

    expect(getBidderStatus(context).kind).toBe('outbid');
  });

  test('names the lot that the team won', () => {
    const openState = buildOpenLot({ bids: [OWN_BID] });
    const { state } = runOp(openState, buildCloseOp('sold', openState.auction.topBid));

    expect(getBidderStatus(buildContext(state))).toEqual({
      kind: 'won',
      text: 'You won Arjun Mehta',
    });
  });
});

test.each([
  { basePrice: 100, increment: 10, amount: 200, expected: false },
  { basePrice: 100, increment: 10, amount: 201, expected: true },
  { basePrice: 1, increment: 1, amount: 6, expected: false },
  { basePrice: 1, increment: 1, amount: 11, expected: true },
])(
  'isFarAboveMinBid is $expected for $amount at base $basePrice and increment $increment',
  ({ basePrice, increment, amount, expected }) => {
    const { auction } = buildOpenLot({ settings: { increment }, lots: [{ basePrice }] });

    expect(isFarAboveMinBid(auction, amount)).toBe(expected);
  },
);
