import { buildAuctionState, FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import {
  buildAssignOp,
  buildCloseOp,
  buildHostBidOp,
  buildOpenOp,
  receiveBid,
  runBatch,
} from '../support/domainBuilders';

const openState = buildAuctionState({ settings: { timerSec: 30 }, openLotId: 'lot-1' });

/** The ops of a host who enters a bid of `amount` for team-1 and taps Sold. */
function buildSaleOps(amount) {
  const seenTopBid = { bidId: 'host-bid', teamId: 'team-1', amount };
  return [buildHostBidOp(seenTopBid), buildCloseOp('sold', seenTopBid)];
}

function receiveUnseenBid(amount, fields = {}) {
  return receiveBid(openState, { teamId: 'team-2', amount, ...fields });
}

function getListedReasons(state) {
  return Object.values(state.opResults)
    .filter(result => result.needsReview)
    .map(result => result.rejectReason);
}

describe('offline conflicts', () => {
  test('a sale without a conflict is applied', () => {
    const state = runBatch(openState, buildSaleOps(150));

    expect(state.lots['lot-1']).toMatchObject({ soldToTeamId: 'team-1', soldPrice: 150 });
    expect(getListedReasons(state)).toEqual([]);
  });

  test('a bid for a team that is now too low is listed', () => {
    const state = runBatch(receiveUnseenBid(200), [
      buildHostBidOp({ teamId: 'team-1', amount: 150 }),
    ]);

    expect(getListedReasons(state)).toEqual(['outbid']);
  });

  test('an undo of a bid that no longer leads is listed', () => {
    const outbidState = receiveBid(receiveUnseenBid(100, { id: 'seen-bid' }), { amount: 110 });

    const state = runBatch(outbidState, [{ type: 'undoBid', bidId: 'seen-bid' }]);

    expect(getListedReasons(state)).toEqual(['bid not leading']);
  });

  test.each([
    ['Sold', buildSaleOps(150)[1]],
    ['Unsold', buildCloseOp('unsold', null)],
    ['an expiry', buildCloseOp('automatic', null, { isIssuedOffline: true })],
    ['Assign', buildAssignOp({ price: 150 })],
  ])(
    "%s is listed and leaves the lot open if an unseen bid leads at the host's price",
    (_name, closeOp) => {
      const state = runBatch(receiveUnseenBid(150), [closeOp], { now: FIXTURE_TIME + 60_000 });

      expect(getListedReasons(state)).toEqual(['unseen bid']);
      expect(state.auction.currentLotId).toBe('lot-1');
    },
  );

  test("a sale stands if the unseen bid is below the host's price", () => {
    const state = runBatch(receiveUnseenBid(145), buildSaleOps(150));

    expect(state.lots['lot-1']).toMatchObject({ soldToTeamId: 'team-1', soldPrice: 150 });
  });

  test('a sale that the buyer cannot afford returns the lot to the pool, not to the underbidder', () => {
    const state = runBatch(receiveUnseenBid(100), [
      ...buildSaleOps(900),
      buildOpenOp('lot-2', { previousLotId: 'lot-1' }),
    ]);

    expect(state.lots['lot-1']).toMatchObject({ status: 'pending', round: 2 });
    expect(state.opResults['queue-2']).toMatchObject({
      rejectReason: 'insufficient budget',
      needsReview: true,
    });
  });

  test.each([
    ['Next lot', buildOpenOp('lot-2', { previousLotId: 'lot-1' })],
    ['Finish', { type: 'finish', previousLotId: 'lot-1' }],
  ])('%s first closes the previous lot to its top bid', (_name, nextOp) => {
    const state = runBatch(receiveUnseenBid(200), [...buildSaleOps(150), nextOp]);

    expect(state.lots['lot-1']).toMatchObject({ soldToTeamId: 'team-2', soldPrice: 200 });
    expect(state.opResults['queue-3']).toMatchObject({
      rejectReason: null,
      forcedClose: { teamName: 'Metro Mavericks', amount: 200 },
    });
  });

  test('Next lot is rejected if another lot than the previous one is open', () => {
    const state = runBatch(openState, [buildOpenOp('lot-3', { previousLotId: 'lot-2' })]);

    expect(getListedReasons(state)).toEqual(['another lot open']);
  });

  test("a connected host's expiry is dropped unlisted if a bid extended the deadline", () => {
    const extendedState = receiveUnseenBid(100, { serverTime: FIXTURE_TIME + 29_900 });

    const state = runBatch(extendedState, [buildCloseOp('automatic', null)], {
      now: FIXTURE_TIME + 30_300,
    });

    expect(state.auction.currentLotId).toBe('lot-1');
    expect(getListedReasons(state)).toEqual([]);
  });
});

describe('applyOpBatch', () => {
  test('skips the ops of a batch that is sent again', () => {
    const state = runBatch(openState, buildSaleOps(150));

    expect(runBatch(state, buildSaleOps(150))).toBe(state);
  });

  test('numbers the ops of each queue separately', () => {
    const pausedState = runBatch(openState, [{ type: 'pause' }], { queueId: 'phone' });

    expect(runBatch(pausedState, [{ type: 'resume' }], { queueId: 'tablet' }).auction.status).toBe(
      'live',
    );
  });

  test('applies the ops after a malformed one', () => {
    const state = runBatch(openState, [{ type: 'sellEverything' }, { type: 'pause' }]);

    expect(getListedReasons(state)).toEqual(['invalid op']);
    expect(state.auction.status).toBe('paused');
  });

  test("caps issuedAt at the server's time", () => {
    const idleState = buildAuctionState({ settings: { timerSec: 30 } });

    const state = runBatch(idleState, [buildOpenOp('lot-1', { issuedAt: FIXTURE_TIME + 40_000 })]);

    expect(state.auction.lotEndsAt).toBe(FIXTURE_TIME + 30_000);
  });

  test('records the sale that a correction replaced', () => {
    const correctionOp = {
      type: 'correctSale',
      lotId: 'lot-1',
      round: 1,
      teamId: 'team-2',
      price: 120,
    };

    const state = runBatch(openState, [...buildSaleOps(150), correctionOp]);

    expect(state.opResults['queue-3'].summary).toMatchObject({
      teamName: 'Metro Mavericks',
      amount: 120,
      previousTeamName: 'Harbour Hawks',
      previousAmount: 150,
    });
  });
});
