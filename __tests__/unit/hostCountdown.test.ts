import { advanceTimers, openInMemoryRoom } from '../support/inMemory/InMemoryRoom';
import { FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import { getRemainingSeconds } from '../../domain/countdown';
import { enqueueOp } from '../../src/store/actions/enqueueOps';
import { closeOpenLot, openNextLot, undoTopBid } from '../../src/store/actions/liveActions';
import { selectAuction } from '../../src/store/selectors/auctionSelectors';
import { selectRejectionGroups } from '../../src/store/selectors/rejectionSelectors';
import { getServerNow } from '../../src/store/serverTime';

const OPEN_LOT = { settings: { timerSec: 20 }, openLotId: 'lot-1' };
const OPEN_LOT_WITH_BID = { ...OPEN_LOT, bids: [{ teamId: 'team-2', amount: 100 }] };
const AUTO_OPEN = { settings: { isAutoOpenEnabled: true }, openLotId: 'lot-1' };

function getShownSeconds(device) {
  return getRemainingSeconds(
    device.selectValue(selectAuction),
    device.store.dispatch(getServerNow()),
  );
}

describe.each([40_000, -40_000])('with a device clock that is off by %i ms', skewMs => {
  test("a bidder's countdown shows the server's remaining time", async () => {
    const { room } = await openInMemoryRoom(OPEN_LOT);

    const bidder = await room.addDevice('bidder', { skewMs });

    expect(getShownSeconds(bidder)).toBe(20);
  });

  test("the host opens a lot with a deadline on the server's clock", async () => {
    const { room, server, host } = await openInMemoryRoom(
      { settings: { timerSec: 20 } },
      { skewMs },
    );

    await host.runAction(openNextLot);
    await room.flushNetwork();

    expect(server.state.auction.lotEndsAt).toBe(FIXTURE_TIME + 20_000);
  });

  test("the host closes the lot within a second of the server's deadline", async () => {
    const { room, server } = await openInMemoryRoom(OPEN_LOT, { skewMs });

    await room.advanceTime(21_000);

    expect(server.state.lots['lot-1'].closedAt).toBeGreaterThanOrEqual(FIXTURE_TIME + 20_000);
  });

  test('an offline restart keeps the measured offset', async () => {
    const { host } = await openInMemoryRoom(OPEN_LOT, { skewMs });
    await host.setConnected(false);

    await host.launchApp();

    expect(getShownSeconds(host)).toBe(20);
  });

  test('returning to the foreground measures the offset again', async () => {
    const { room, host } = await openInMemoryRoom(OPEN_LOT);
    host.services.clock.skewMs = skewMs;

    host.services.appLifecycle.setForeground(true);
    await room.flushNetwork();

    expect(getShownSeconds(host)).toBe(20);
  });
});

test('a pending bid in the final 10 s shows 10 before the server has decided it', async () => {
  const { server, host } = await openInMemoryRoom(OPEN_LOT);
  await advanceTimers(15_000);

  server.receiveBid({ amount: 100 });
  await advanceTimers(50);
  host.link.deliverSnapshot();

  expect(getShownSeconds(host)).toBe(10);
});

describe('when time expires', () => {
  test("the host's device sells the lot to the top bid", async () => {
    const { room, server } = await openInMemoryRoom(OPEN_LOT_WITH_BID);

    await room.advanceTime(21_000);

    expect(server.state.lots['lot-1']).toMatchObject({ soldToTeamId: 'team-2', soldPrice: 100 });
  });

  test('a close that a late bid overtook is sent again when due, without a message', async () => {
    const { room, server, host } = await openInMemoryRoom(OPEN_LOT_WITH_BID);
    await advanceTimers(19_900);
    server.receiveBid({ teamId: 'team-1', amount: 110 });
    await advanceTimers(500);

    await room.advanceTime(11_000);

    const rejectReasons = Object.values(server.state.opResults).map(result => result.rejectReason);
    expect(rejectReasons).toEqual(['close not due', null]);
    expect(server.state.lots['lot-1']).toMatchObject({ soldToTeamId: 'team-1', soldPrice: 110 });
    expect(host.selectValue(selectRejectionGroups)).toEqual([]);
  });

  test('an offline host sees the lot sold while the server keeps it open', async () => {
    const { room, server, host } = await openInMemoryRoom(OPEN_LOT_WITH_BID);
    await host.setConnected(false);

    await room.advanceTime(21_000);

    expect(host.selectValue(selectAuction).latestLot.status).toBe('sold');
    expect(server.state.lots['lot-1'].status).toBe('open');
  });

  test('a late bid is rejected while the host is away', async () => {
    const { room, server, host } = await openInMemoryRoom(OPEN_LOT);
    await host.setConnected(false);
    await room.advanceTime(21_000);

    server.receiveBid({ id: 'late-bid' });
    await room.flushNetwork();

    expect(server.state.bids['late-bid'].rejectReason).toBe('lot not open');
  });

  test('a host who reopens the app offline afterwards carries on at the same lot', async () => {
    const { room, host } = await openInMemoryRoom(OPEN_LOT_WITH_BID);
    await host.setConnected(false);
    host.stopSession();
    await advanceTimers(60_000);

    await host.launchApp();
    await room.advanceTime(2000);

    expect(host.selectValue(selectAuction).currentLotId).toBe('lot-1');
  });

  test("only the one of the host's devices that opened the lot sends the close", async () => {
    const { room, server, host } = await openInMemoryRoom({ settings: { timerSec: 20 } });
    await room.addDevice('host');
    await host.runAction(openNextLot);

    await room.advanceTime(21_000);

    const opTypes = Object.values(server.state.opResults).map(result => result.type);
    expect(opTypes).toEqual(['openLot', 'closeLot']);
  });
});

test('a paused lot keeps its remaining time and does not close', async () => {
  const { room, host } = await openInMemoryRoom(OPEN_LOT);
  await room.advanceTime(5000);
  await host.runAction(enqueueOp, { type: 'pause' });
  await room.advanceTime(30_000);

  await host.runAction(enqueueOp, { type: 'resume' });

  expect(getShownSeconds(host)).toBe(15);
});

test('an undo just before the deadline postpones the close by 10 s', async () => {
  const { room, host } = await openInMemoryRoom(OPEN_LOT_WITH_BID);
  await room.advanceTime(19_000);

  await host.runAction(undoTopBid);
  await room.advanceTime(4000);

  expect(getShownSeconds(host)).toBe(6);
});

test('a lot with manual close stays open', async () => {
  const { room, server } = await openInMemoryRoom({
    settings: { timerSec: 10, isManualClose: true },
    openLotId: 'lot-1',
  });

  await room.advanceTime(20_000);

  expect(server.state.auction.currentLotId).toBe('lot-1');
});

test('a number closes early once every other team has skipped', async () => {
  const { room, server } = await openInMemoryRoom({
    ...OPEN_LOT_WITH_BID,
    settings: { format: 'number' },
  });

  server.receiveBid({ teamId: 'team-1', kind: 'skip' });
  await room.advanceTime(100);

  expect(server.state.lots['lot-1'].soldToTeamId).toBe('team-2');
});

describe('opening lots automatically', () => {
  test('opens the next lot after the result has been shown', async () => {
    const { room, server, host } = await openInMemoryRoom(AUTO_OPEN);

    await host.runAction(closeOpenLot, 'unsold');
    await room.advanceTime(5000);

    expect(server.state.auction.currentLotId).toBe('lot-2');
  });

  test('stops once every squad is full', async () => {
    const { room, server, host } = await openInMemoryRoom({
      ...AUTO_OPEN,
      teams: [{ maxSquad: 1 }, { maxSquad: 1 }],
      lots: [{}, {}, { result: { teamId: 'team-1', price: 100 } }],
      bids: [{ teamId: 'team-2', amount: 100 }],
    });

    await host.runAction(closeOpenLot, 'sold');
    await room.advanceTime(5000);

    expect(server.state.auction.currentLotId).toBeNull();
  });

  test('stops while offline', async () => {
    const { room, host } = await openInMemoryRoom(AUTO_OPEN);
    await host.setConnected(false);

    await host.runAction(closeOpenLot, 'unsold');
    await room.advanceTime(5000);

    expect(host.selectValue(selectAuction).currentLotId).toBeNull();
  });
});
