import { countBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { buildAuctionState, FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import { getMinBid } from '../../domain/bidding';
import {
  buildAssignOp,
  buildCloseOp,
  buildHostBidOp,
  buildOpenOp,
  receiveBid,
  runOp,
} from '../support/domainBuilders';

const initialState = buildAuctionState({
  settings: { timerSec: 10 },
  teams: [
    { budget: 300, maxSquad: 2 },
    { budget: 500, maxSquad: 3, minSquad: 0 },
    { budget: 150, maxSquad: 1 },
  ],
  lots: [10, 50, 50, 100, 20, 0, 80, 120].map(basePrice => ({ basePrice })),
});

/** Each builder turns a random step into an op that is often, but not always, valid. */
const OP_BUILDERS = {
  open: ({ lot, auction }) =>
    buildOpenOp(lot.lotId, { ...lot, previousLotId: auction.currentLotId }),
  hostBid: ({ bid, bidId }) => buildHostBidOp({ ...bid, bidId }),
  sold: ({ auction, openLot }) => buildCloseOp('sold', auction.topBid, openLot),
  soldToUnknownBid: ({ bid, bidId, openLot }) => buildCloseOp('sold', { ...bid, bidId }, openLot),
  unsold: ({ auction, openLot }) => buildCloseOp('unsold', auction.topBid, openLot),
  expire: ({ auction, openLot }) => buildCloseOp('automatic', auction.topBid, openLot),
  assign: ({ lot, teamId, amount }) => buildAssignOp({ ...lot, teamId, price: amount }),
  correct: ({ lot, teamId, amount }) => ({ type: 'correctSale', ...lot, teamId, price: amount }),
  return: ({ lot }) => ({ type: 'returnLot', ...lot }),
  reoffer: ({ lot, amount }) => ({
    type: 'reofferLots',
    lotIds: [lot.lotId],
    maxBasePrice: amount,
  }),
  reprice: ({ lot, amount }) => ({
    type: 'updateLot',
    lotId: lot.lotId,
    changes: { basePrice: amount },
  }),
  rebudget: ({ teamId, amount }) => ({
    type: 'updateTeam',
    teamId,
    changes: { budget: amount * 2, maxSquad: (amount % 3) + 1 },
  }),
};
const RARE_OP_BUILDERS = {
  removeLot: ({ lot }) => ({ type: 'removeLots', lotIds: [lot.lotId] }),
  removeTeam: ({ teamId }) => ({ type: 'removeTeam', teamId }),
  togglePause: ({ auction }) => ({ type: auction.status === 'live' ? 'pause' : 'resume' }),
  finish: ({ auction }) => ({ type: 'finish', previousLotId: auction.currentLotId }),
};

const stepArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 10, arbitrary: fc.constant('bid') },
    { weight: 40, arbitrary: fc.constantFrom(...Object.keys(OP_BUILDERS)) },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(RARE_OP_BUILDERS)) },
  ),
  lotId: fc.constantFrom(...Object.keys(initialState.lots)),
  teamId: fc.constantFrom(...Object.keys(initialState.teams)),
  amount: fc.nat(300),
});

function applyStep(state, { kind, lotId, teamId, amount }, index) {
  const { auction } = state;
  const now = FIXTURE_TIME + index * 2000;
  const lot = { lotId, round: state.lots[lotId]?.round ?? 1 };
  const openLot = auction.latestLot
    ? { lotId: auction.latestLot.id, round: auction.latestLot.round }
    : lot;
  const bid = { ...openLot, teamId, amount: getMinBid(auction) + (amount % 100) };
  const bidId = `bid-${index}`;
  if (kind === 'bid') return receiveBid(state, { ...bid, id: bidId, serverTime: now });
  const buildOp = OP_BUILDERS[kind] ?? RARE_OP_BUILDERS[kind];
  return runOp(state, buildOp({ auction, lot, openLot, bid, bidId, teamId, amount }), { now })
    .state;
}

function assertAfterEveryStep(checkState) {
  const property = fc.property(fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }), steps => {
    let state = initialState;
    steps.forEach((step, index) => {
      state = applyStep(state, step, index);
      checkState({
        auction: state.auction,
        teams: Object.values(state.teams),
        lots: Object.values(state.lots),
      });
    });
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
}

test('no team spends more than its budget', () => {
  assertAfterEveryStep(({ teams }) => {
    expect(teams.filter(team => team.spent > team.budget)).toEqual([]);
  });
});

test('no team exceeds its squad size', () => {
  assertAfterEveryStep(({ teams }) => {
    expect(teams.filter(team => team.squadCount > team.maxSquad)).toEqual([]);
  });
});

test("a team's spent and squadCount equal the sum and the count of its purchases", () => {
  assertAfterEveryStep(({ teams, lots }) => {
    for (const team of teams) {
      const purchases = lots.filter(lot => lot.soldToTeamId === team.id);
      expect([team.spent, team.squadCount]).toEqual([
        sumBy(purchases, lot => lot.soldPrice),
        purchases.length,
      ]);
    }
  });
});

test('at most one lot is open, and it is the current lot', () => {
  assertAfterEveryStep(({ auction, lots }) => {
    const openLotIds = lots.filter(lot => lot.status === 'open').map(lot => lot.id);
    expect(openLotIds).toEqual(auction.currentLotId ? [auction.currentLotId] : []);
  });
});

test("the auction's lot figures agree with its lots", () => {
  assertAfterEveryStep(({ auction, lots }) => {
    const pendingPrices = lots.filter(lot => lot.status === 'pending').map(lot => lot.basePrice);
    expect(auction.lotCounts).toEqual({
      pending: 0,
      open: 0,
      sold: 0,
      unsold: 0,
      ...countBy(lots, lot => lot.status),
    });
    expect(auction.minPendingBasePrice).toBe(
      pendingPrices.length > 0 ? Math.min(...pendingPrices) : 0,
    );
  });
});
