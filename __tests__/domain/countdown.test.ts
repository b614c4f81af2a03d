import { buildAuctionState, FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import { getRemainingSeconds } from '../../domain/countdown';
import { buildCloseOp, receiveBid, runOp } from '../support/domainBuilders';

const DEADLINE = FIXTURE_TIME + 30_000;
const TWO_BIDS = [
  { teamId: 'team-1', amount: 100 },
  { teamId: 'team-2', amount: 110 },
];

function buildTimedState(fixture = {}) {
  return buildAuctionState({ settings: { timerSec: 30 }, openLotId: 'lot-1', ...fixture });
}

test('opening a lot sets the deadline to timerSec from now', () => {
  expect(buildTimedState().auction.lotEndsAt).toBe(DEADLINE);
});

test('a bid before the final 10 s keeps the deadline', () => {
  const state = receiveBid(buildTimedState(), { serverTime: DEADLINE - 15_000 });

  expect(state.auction.lotEndsAt).toBe(DEADLINE);
});

test("a bid in the final 10 s moves the deadline to 10 s after the bid's server time", () => {
  const state = receiveBid(buildTimedState(), { serverTime: DEADLINE - 2000, clientTime: 0 });

  expect(state.auction.lotEndsAt).toBe(DEADLINE + 8000);
});

test('the remaining seconds round up', () => {
  expect(getRemainingSeconds(buildTimedState().auction, DEADLINE - 9100)).toBe(10);
});

test('an automatic close before the deadline is not due', () => {
  const { outcome } = runOp(buildTimedState(), buildCloseOp('automatic', null), {
    now: DEADLINE - 1,
  });

  expect(outcome.reason).toBe('close not due');
});

test('an automatic close at the deadline sells to the top bid', () => {
  const state = buildTimedState({ bids: TWO_BIDS });

  const closed = runOp(state, buildCloseOp('automatic', state.auction.topBid), { now: DEADLINE });

  expect(closed.state.lots['lot-1']).toMatchObject({ soldToTeamId: 'team-2', soldPrice: 110 });
});

test('an automatic close without a bid marks the lot unsold', () => {
  const { state } = runOp(buildTimedState(), buildCloseOp('automatic', null), { now: DEADLINE });

  expect(state.lots['lot-1'].status).toBe('unsold');
});

test.each([
  [22, 22],
  [3, 10],
])('resuming a pause with %i s left leaves %i s', (remainingSeconds, expectedSeconds) => {
  const paused = runOp(
    buildTimedState(),
    { type: 'pause' },
    { now: DEADLINE - remainingSeconds * 1000 },
  );
  const resumeTime = DEADLINE + 600_000;

  const { state } = runOp(paused.state, { type: 'resume' }, { now: resumeTime });

  expect(getRemainingSeconds(state.auction, resumeTime)).toBe(expectedSeconds);
});

test('a lot with manual close never becomes due', () => {
  const state = buildTimedState({ settings: { isManualClose: true } });

  const { outcome } = runOp(state, buildCloseOp('automatic', null), { now: DEADLINE + 3_600_000 });

  expect(outcome.reason).toBe('close not due');
});

describe('undoBid', () => {
  const undoOp = { type: 'undoBid', bidId: 'bid-2' };

  test('rejects the bid with the reason "undone"', () => {
    const { state } = runOp(buildTimedState({ bids: TWO_BIDS }), undoOp);

    expect(state.bids['bid-2']).toMatchObject({ state: 'rejected', rejectReason: 'undone' });
  });

  test('lets the previous bid lead again', () => {
    const { state } = runOp(buildTimedState({ bids: TWO_BIDS }), undoOp);

    expect(state.auction.topBid).toEqual({ bidId: 'bid-1', teamId: 'team-1', amount: 100 });
  });

  test('leaves at least 10 s', () => {
    const { state } = runOp(buildTimedState({ bids: TWO_BIDS }), undoOp, { now: DEADLINE - 1000 });

    expect(state.auction.lotEndsAt).toBe(DEADLINE + 9000);
  });

  test('refuses a bid that does not lead', () => {
    const { outcome } = runOp(buildTimedState({ bids: TWO_BIDS }), {
      type: 'undoBid',
      bidId: 'bid-1',
    });

    expect(outcome.reason).toBe('bid not leading');
  });
});
