import { setImmediate } from 'node:timers/promises';
import { onSnapshotsInSync, waitForPendingWrites } from 'firebase/firestore';
import { createEmulatorClient } from '../../dev/emulators/emulatorClient';
import { createPresetTokenProvider } from '../../dev/fakes/fakeStoreServices';
import { createHeadlessServices } from '../../dev/headless/headlessServices';
import { readCollection, readDocument } from '../../dev/seed/adminDatabase';
import { seedUser } from '../../dev/seed/seedUser';
import { enqueueOp } from '../../src/store/actions/enqueueOps';
import { closeOpenLot, openNextLot, placeBidForTeam } from '../../src/store/actions/liveActions';
import { sessionApi } from '../../src/store/api/sessionApi';
import { selectIsDisconnected } from '../../src/store/selectors/connectionSelectors';
import { selectUnsentOps } from '../../src/store/selectors/opQueueSelectors';
import { selectFailedOpGroups } from '../../src/store/selectors/rejectionSelectors';
import { opsEnqueued } from '../../src/store/slices/opQueueSlice';
import { callFunction } from '../support/callables';
import { connectClient } from '../support/clients';
import { startFaultProxies } from '../support/FaultProxy';
import { connectLiveRoom, seedLiveRoom } from '../support/liveRoom';

async function connectThroughProxies(user, auctionId) {
  const { proxies, address } = await startFaultProxies();
  const services = createHeadlessServices(user, createEmulatorClient({ address }));
  return { proxies, client: await connectClient(user, auctionId, services) };
}

function sellOpenLot(host, auctionId) {
  host.runHostAction(placeBidForTeam(auctionId, { teamId: 'team-2', kind: 'bid', amount: 150 }));
  host.runHostAction(closeOpenLot(auctionId, 'sold'));
}

async function readRejectReasons(auctionId) {
  const opResults = await readCollection(`auctions/${auctionId}/opResults`);
  return opResults.map(opResult => opResult.rejectReason);
}

test('a batch whose response was lost is sent again and applied once', async () => {
  const { auctionId, hostUser } = await seedLiveRoom();
  const { client: host, proxies } = await connectThroughProxies(hostUser, auctionId);
  // A snapshot would confirm the batch before it is sent again.
  proxies.firestore.stallConnections();
  proxies.functions.dropNextResponse(/submitOps/);

  sellOpenLot(host, auctionId);
  await host.waitUntil(state => selectUnsentOps(state).length === 0);

  expect(proxies.functions.lostResponseCount).toBe(1);
  expect(await readRejectReasons(auctionId)).toEqual([null, null]);
  expect(await readDocument(`auctions/${auctionId}/teams/team-2`)).toMatchObject({ spent: 150 });
});

test('a sale reaches other devices although the app is killed between the tap and its sync', async () => {
  const { auctionId, hostUser, owner } = await seedLiveRoom();
  const bidder = await connectClient(owner, auctionId);
  const { client: host, proxies } = await connectThroughProxies(hostUser, auctionId);
  proxies.functions.dropConnections();
  sellOpenLot(host, auctionId);
  await host.waitUntil(state => state.opQueue.ops[0].attempts > 0);

  await host.restartStore();
  proxies.functions.restoreConnections();
  await bidder.waitForAuction(auctionId, ({ auction }) => auction.currentLotId === null);

  expect(bidder.getAuctionState(auctionId).teams['team-2'].spent).toBe(150);
});

test('an invalid op in the middle of the queue is rejected alone', async () => {
  const { auctionId, host } = await connectLiveRoom();
  const invalidOp = { payload: { type: 'undoBid', bidId: 'not/an/id', issuedAt: 0 } };

  host.runHostAction(enqueueOp(auctionId, { type: 'pause' }));
  host.store.dispatch(opsEnqueued({ auctionId, ops: [invalidOp], createdAt: 0 }));
  host.runHostAction(enqueueOp(auctionId, { type: 'resume' }));
  await host.waitUntilSynced(auctionId);

  expect(await readRejectReasons(auctionId)).toEqual([null, 'invalid op', null]);
});

test('the queued ops of an auction that was deleted are listed under its name', async () => {
  const { auctionId, hostUser, host } = await connectLiveRoom({
    status: 'draft',
    openLotId: undefined,
  });
  await host.disconnectNetwork();
  host.runHostAction(enqueueOp(auctionId, { type: 'removeTeam', teamId: 'team-2' }));
  await callFunction(hostUser, 'deleteAuction', { auctionId });

  host.services.network.setAvailable(true);
  await host.waitUntil(state => state.opQueue.ops.length === 0);

  expect(selectFailedOpGroups(host.store.getState())).toMatchObject([
    {
      storedAuction: { name: 'Office Premier League' },
      rejections: [{ reason: 'auction not found' }],
    },
  ]);
});

test('a bid that arrives after the next lot has opened is rejected', async () => {
  const { auctionId, hostUser, owner } = await seedLiveRoom();
  const host = await connectClient(hostUser, auctionId);
  const { client: bidder, proxies } = await connectThroughProxies(owner, auctionId);
  await host.disconnectNetwork();
  host.runHostAction(closeOpenLot(auctionId, 'unsold'));
  host.runHostAction(openNextLot(auctionId));
  proxies.firestore.stallConnections();
  host.services.network.setAvailable(true);
  await host.waitUntilSynced(auctionId);

  const bidOutcome = bidder.placeBid(auctionId, 110);
  await setImmediate();
  proxies.firestore.restoreConnections();
  await bidOutcome;

  expect(await readCollection(`auctions/${auctionId}/bids`)).toMatchObject([
    { lotId: 'lot-1', rejectReason: 'lot not open' },
  ]);
});

test('a bid on a stalled connection is reported as unconfirmed and never delivered', async () => {
  const { auctionId, owner } = await seedLiveRoom();
  const { client: bidder, proxies } = await connectThroughProxies(owner, auctionId);
  proxies.firestore.stallConnections();

  const bidOutcome = await bidder.placeBid(auctionId, 110);
  proxies.firestore.restoreConnections();
  await waitForPendingWrites(bidder.services.firebase.firestore);

  expect(bidOutcome).toBe('bid unconfirmed');
  expect(await readCollection(`auctions/${auctionId}/bids`)).toEqual([]);
});

test('a device notices a stalled connection, and catches up when it clears', async () => {
  const { auctionId, hostUser, owner } = await seedLiveRoom();
  const { client: bidder, proxies } = await connectThroughProxies(owner, auctionId);
  proxies.firestore.stallConnections();
  sellOpenLot(await connectClient(hostUser, auctionId), auctionId);

  await bidder.waitUntil(state => selectIsDisconnected(state, auctionId));
  proxies.firestore.restoreConnections();
  await bidder.waitUntilSynced(auctionId);

  expect(bidder.getAuctionState(auctionId).teams['team-2'].spent).toBe(150);
});

test("a device's own unsent bid does not count as a snapshot from the server", async () => {
  const { auctionId, owner } = await seedLiveRoom();
  const { client: bidder, proxies } = await connectThroughProxies(owner, auctionId);
  proxies.firestore.stallConnections();
  const snapshotBeforeBid = bidder.store.getState().snapshots[auctionId];

  const bidOutcome = bidder.placeBid(auctionId, 110);
  await setImmediate();
  await new Promise(resolve => onSnapshotsInSync(bidder.services.firebase.firestore, resolve));
  const snapshotAfterBid = bidder.store.getState().snapshots[auctionId];
  proxies.firestore.restoreConnections();
  await bidOutcome;

  expect(snapshotAfterBid).toBe(snapshotBeforeBid);
});

test('an offline bid is refused, not queued', async () => {
  const { auctionId, bidder } = await connectLiveRoom();
  await bidder.disconnectNetwork();

  expect(await bidder.placeBid(auctionId, 110)).toBe('offline');
});

test.each([40_000, -40_000])(
  'a bid from a device whose clock is off by %i ms is accepted',
  async skewMs => {
    const { auctionId, owner } = await seedLiveRoom();
    const services = createHeadlessServices(owner);
    services.clock.skewMs = skewMs;
    const bidder = await connectClient(owner, auctionId, services);
    await bidder.waitUntil(state => state.connection.clockOffsetMs !== 0);

    expect(await bidder.placeBid(auctionId, 110)).toBe('accepted');
  },
);

describe('signing out with unsent changes', () => {
  async function signOutWithQueuedSale() {
    const { auctionId, hostUser } = await seedLiveRoom();
    const host = await connectClient(hostUser, auctionId);
    await host.disconnectNetwork();
    sellOpenLot(host, auctionId);
    await host.store.dispatch(sessionApi.endpoints.signOut.initiate());
    await setImmediate();
    return { auctionId, device: host };
  }

  test("leaves none of the user's data in storage", async () => {
    const { device } = await signOutWithQueuedSale();

    expect(
      [...device.services.storage.entries.keys()].filter(key => key.startsWith('users/')),
    ).toEqual([]);
  });

  test("leaves nothing of the auction in the next user's store", async () => {
    const { auctionId, device } = await signOutWithQueuedSale();
    device.services.signInTokens = createPresetTokenProvider(await seedUser());
    device.services.network.setAvailable(true);

    await device.signIn();
    await device.waitUntil(state => state.myAuctions.memberships !== null);

    expect(JSON.stringify(device.store.getState())).not.toContain(auctionId);
  });
});
