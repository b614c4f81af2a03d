import {
  applyFixtureOps,
  buildAuctionState,
  FIXTURE_TIME,
} from '../../dev/fixtures/auctionFixtures';
import { canDelete } from '../../domain/auctionState';
import { getActivePlan } from '../../domain/plans';
import { buildOpenOp, runOp } from '../support/domainBuilders';

const draftState = buildAuctionState({ status: 'draft' });
const stateWithoutLots = applyFixtureOps(draftState, [
  { type: 'removeLots', lotIds: Object.keys(draftState.lots) },
]);

describe('start', () => {
  test('makes a ready auction live', () => {
    expect(runOp(draftState, { type: 'start' }).state.auction.status).toBe('live');
  });

  test('needs two teams', () => {
    const state = buildAuctionState({ status: 'draft', teams: [{}] });

    expect(runOp(state, { type: 'start' }).outcome.reason).toBe('too few teams');
  });

  test('needs a lot', () => {
    expect(runOp(stateWithoutLots, { type: 'start' }).outcome.reason).toBe('no lots');
  });

  test('needs a plan that covers the teams', () => {
    const state = buildAuctionState({ status: 'draft', teams: Array(6).fill({}) });

    expect(runOp(state, { type: 'start' }, { plan: 'basic' }).outcome.reason).toBe(
      'plan team limit',
    );
  });
});

describe('an expired plan', () => {
  test('counts as no plan', () => {
    expect(getActivePlan({ plan: 'pro', planExpiresAt: FIXTURE_TIME }, FIXTURE_TIME)).toBe('none');
  });

  test('does not stop a running auction', () => {
    expect(runOp(buildAuctionState(), buildOpenOp('lot-1'), { plan: 'none' }).outcome).toEqual({
      ok: true,
    });
  });
});

describe('openLot', () => {
  test('opens any pending lot that the host picks', () => {
    expect(runOp(buildAuctionState(), buildOpenOp('lot-3')).state.auction.currentLotId).toBe(
      'lot-3',
    );
  });

  test('is refused before Start', () => {
    expect(runOp(draftState, buildOpenOp('lot-1')).outcome.reason).toBe('auction not live');
  });
});

describe('updateSettings', () => {
  test('schedules a draft that gets a start time', () => {
    const { state } = runOp(draftState, {
      type: 'updateSettings',
      changes: { scheduledAt: FIXTURE_TIME },
    });

    expect(state.auction.status).toBe('scheduled');
  });

  test('refuses a new format once lots exist', () => {
    const { outcome } = runOp(draftState, { type: 'updateSettings', changes: { format: 'team' } });

    expect(outcome.reason).toBe('format locked');
  });

  test('changes the format while there are no lots', () => {
    const { state } = runOp(stateWithoutLots, {
      type: 'updateSettings',
      changes: { format: 'team' },
    });

    expect(state.auction.format).toBe('team');
  });
});

describe('ending an auction', () => {
  test('finishing early marks the pending lots unsold', () => {
    const { state } = runOp(buildAuctionState({ lots: [{}, {}] }), {
      type: 'finish',
      previousLotId: null,
    });

    expect(state.auction).toMatchObject({
      status: 'completed',
      lotCounts: { pending: 0, unsold: 2 },
    });
  });

  test('cancelling ends the bidding without a sale', () => {
    const openState = buildAuctionState({
      openLotId: 'lot-1',
      bids: [{ teamId: 'team-1', amount: 100 }],
    });

    const { state } = runOp(openState, { type: 'cancel' });

    expect(state.auction).toMatchObject({
      status: 'cancelled',
      currentLotId: null,
      lotCounts: { sold: 0 },
    });
  });

  test('a completed auction cannot be cancelled', () => {
    expect(
      runOp(buildAuctionState({ status: 'completed' }), { type: 'cancel' }).outcome.reason,
    ).toBe('auction ended');
  });

  test('only draft, completed and cancelled auctions can be deleted', () => {
    const statuses = ['draft', 'scheduled', 'live', 'paused', 'completed', 'cancelled'];

    expect(statuses.filter(status => canDelete({ status }))).toEqual([
      'draft',
      'completed',
      'cancelled',
    ]);
  });
});
