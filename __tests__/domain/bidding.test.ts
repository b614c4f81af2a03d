import { buildAuctionState, FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import {
  decideBids,
  getIncrement,
  getMaxBid,
  getMinBid,
  haveAllRivalsSkipped,
  validateBid,
} from '../../domain/bidding';
import {
  buildBid,
  buildCloseOp,
  buildHostBidOp,
  receiveBid,
  runOp,
} from '../support/domainBuilders';

function buildOpenState(fixture = {}) {
  return buildAuctionState({ openLotId: 'lot-1', ...fixture });
}

function getFirstTeamMaxBid(state) {
  return getMaxBid(state.auction, state.teams['team-1']);
}

describe('getMinBid', () => {
  test('is the base price before the first bid', () => {
    expect(getMinBid(buildOpenState({ lots: [{ basePrice: 70 }] }).auction)).toBe(70);
  });

  test('is the top bid plus the increment', () => {
    const state = buildOpenState({
      settings: { increment: 25 },
      bids: [{ teamId: 'team-1', amount: 110 }],
    });

    expect(getMinBid(state.auction)).toBe(135);
  });

  test.each([
    [99, 5],
    [100, 10],
    [499, 20],
    [500, 25],
  ])(
    'uses the increment of the tier that a top bid of %i has reached',
    (topAmount, expectedIncrement) => {
      const incrementTiers = [
        { fromAmount: 500, increment: 25 },
        { fromAmount: 100, increment: 10 },
        { fromAmount: 200, increment: 20 },
      ];
      const { auction } = buildOpenState({ settings: { increment: 5, incrementTiers } });

      expect(getIncrement(auction, topAmount)).toBe(expectedIncrement);
    },
  );
});

describe('getMaxBid', () => {
  const lots = [{ basePrice: 10 }, { basePrice: 50 }, { basePrice: 80 }];

  test('reserves the cheapest pending base price, not that of the open lot, for each further slot', () => {
    const state = buildOpenState({ teams: [{ budget: 1000, maxSquad: 4 }, {}], lots });

    expect(getFirstTeamMaxBid(state)).toBe(850);
  });

  test('reserves nothing when no lot is pending', () => {
    const state = buildOpenState({ teams: [{ budget: 1000, maxSquad: 4 }, {}], lots: [{}] });

    expect(getFirstTeamMaxBid(state)).toBe(1000);
  });

  test('reserves only up to minSquad', () => {
    const state = buildOpenState({ teams: [{ budget: 1000, maxSquad: 4, minSquad: 2 }, {}], lots });

    expect(getFirstTeamMaxBid(state)).toBe(950);
  });

  test('reserves nothing with a minSquad of 0', () => {
    const state = buildOpenState({ teams: [{ budget: 1000, maxSquad: 4, minSquad: 0 }, {}], lots });

    expect(getFirstTeamMaxBid(state)).toBe(1000);
  });

  test('is 0 when the reservation exceeds the budget', () => {
    const state = buildOpenState({ teams: [{ budget: 100, maxSquad: 4 }, {}], lots });

    expect(getFirstTeamMaxBid(state)).toBe(0);
  });
});

describe('validateBid', () => {
  const nearlySpentFixture = {
    teams: [{ budget: 1000, maxSquad: 3 }, {}],
    lots: [{ basePrice: 50 }, { basePrice: 50 }, { result: { teamId: 'team-1', price: 900 } }],
  };

  test('rejects an amount above budget minus spent minus reservation', () => {
    const result = validateBid(buildOpenState(nearlySpentFixture), buildBid({ amount: 60 }));

    expect(result).toEqual({ ok: false, reason: 'insufficient budget' });
  });

  test('accepts an amount equal to the maximum bid', () => {
    expect(validateBid(buildOpenState(nearlySpentFixture), buildBid({ amount: 50 }))).toEqual({
      ok: true,
    });
  });

  test('rejects a first bid below the base price', () => {
    expect(validateBid(buildOpenState(), buildBid({ amount: 99 })).reason).toBe('below base price');
  });

  test.each([
    ['for another lot', {}, { lotId: 'lot-2' }],
    ['for another round', {}, { round: 2 }],
    ['while paused', { status: 'paused' }, {}],
    ['after the deadline', { settings: { timerSec: 30 } }, { serverTime: FIXTURE_TIME + 30_001 }],
  ])('rejects a bid %s as "lot not open"', (_description, fixture, bidFields) => {
    expect(validateBid(buildOpenState(fixture), buildBid(bidFields)).reason).toBe('lot not open');
  });

  test('reports a full squad before an insufficient budget', () => {
    const state = buildOpenState({
      teams: [{ maxSquad: 1 }, {}],
      lots: [{}, { result: { teamId: 'team-1', price: 1000 } }],
    });

    expect(validateBid(state, buildBid()).reason).toBe('squad full');
  });

  test('reports holding the top bid before an insufficient budget', () => {
    const state = buildOpenState({ bids: [{ teamId: 'team-1', amount: 100 }] });

    expect(validateBid(state, buildBid({ amount: 5000 })).reason).toBe('already top bid');
  });

  test('reports an insufficient budget before being outbid', () => {
    const state = buildOpenState({
      teams: [{ budget: 300 }, {}],
      bids: [{ teamId: 'team-2', amount: 500 }],
    });

    expect(validateBid(state, buildBid({ amount: 400 })).reason).toBe('insufficient budget');
  });

  test('reports being outbid before being below the base price', () => {
    const state = buildOpenState({
      lots: [{ basePrice: 100 }],
      bids: [{ teamId: 'team-2', amount: 100 }],
    });

    expect(validateBid(state, buildBid({ amount: 90 })).reason).toBe('outbid');
  });
});

describe('decideBids', () => {
  test('accepts the earlier of two equal bids and does not raise the later one', () => {
    const state = decideBids(buildOpenState(), [
      buildBid({ id: 'earlier', teamId: 'team-2', amount: 110 }),
      buildBid({ id: 'later', teamId: 'team-1', amount: 110 }),
    ]);

    expect(state.auction.topBid).toEqual({ bidId: 'earlier', teamId: 'team-2', amount: 110 });
    expect(state.bids.later).toMatchObject({
      state: 'rejected',
      rejectReason: 'outbid',
      amount: 110,
    });
  });

  test('keeps the identity of the lots', () => {
    const state = buildOpenState();

    expect(receiveBid(state, { amount: 110 }).lots).toBe(state.lots);
  });
});

describe('placeBidForTeam', () => {
  test('marks the bid as entered by the host', () => {
    const { state } = runOp(buildOpenState(), buildHostBidOp({ teamId: 'team-2', amount: 100 }));

    expect(state.bids['host-bid']).toMatchObject({ state: 'accepted', isEnteredByHost: true });
  });

  test('is valid after the deadline', () => {
    const state = buildOpenState({ settings: { timerSec: 30 } });

    const { outcome } = runOp(state, buildHostBidOp({ teamId: 'team-2', amount: 100 }), {
      now: FIXTURE_TIME + 90_000,
    });

    expect(outcome).toEqual({ ok: true });
  });

  test('passes the same budget check as any bid', () => {
    const { outcome } = runOp(buildOpenState(), buildHostBidOp({ teamId: 'team-2', amount: 900 }));

    expect(outcome.reason).toBe('insufficient budget');
  });
});

describe('skipping in a number draft', () => {
  function buildDraftState(fixture = {}) {
    return buildOpenState({
      settings: { format: 'number' },
      bids: [{ teamId: 'team-1', amount: 100 }],
      ...fixture,
    });
  }
  const skipFields = { teamId: 'team-2', kind: 'skip', amount: 0 };

  test('is final for the lot', () => {
    const state = receiveBid(buildDraftState(), skipFields);

    expect(validateBid(state, buildBid({ teamId: 'team-2', amount: 200 })).reason).toBe(
      'already skipped',
    );
  });

  test('is not open to the leader', () => {
    expect(validateBid(buildDraftState(), buildBid({ kind: 'skip' })).reason).toBe(
      'already top bid',
    );
  });

  test('is refused in a player auction', () => {
    expect(validateBid(buildOpenState(), buildBid(skipFields)).reason).toBe('skip not allowed');
  });

  test('keeps the lot open while a rival can still bid', () => {
    const state = receiveBid(buildDraftState({ teams: [{}, {}, {}] }), skipFields);

    expect(haveAllRivalsSkipped(state)).toBe(false);
  });

  test('lets the lot close early once every rival that could bid has skipped', () => {
    const state = receiveBid(buildDraftState({ teams: [{}, {}, { budget: 50 }] }), skipFields);

    const closed = runOp(state, buildCloseOp('automatic', state.auction.topBid));

    expect(closed.state.lots['lot-1']).toMatchObject({ status: 'sold', soldToTeamId: 'team-1' });
  });
});
