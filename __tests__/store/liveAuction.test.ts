import { range, sortBy } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';
import { loadBidFunctions } from '../../dev/emulators/loadBidFunctions';
import { readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedPendingBid } from '../../dev/seed/seedPendingBid';
import { seedUser } from '../../dev/seed/seedUser';
import { enqueueOp } from '../../src/store/actions/enqueueOps';
import { closeOpenLot } from '../../src/store/actions/liveActions';
import { addLots } from '../../src/store/actions/setupActions';
import {
  selectIsDisconnected,
  selectSnapshotStatus,
} from '../../src/store/selectors/connectionSelectors';
import { callFunction, expectRefusal } from '../support/callables';
import { connectClient } from '../support/clients';
import { connectLiveRoom, seedLiveRoom } from '../support/liveRoom';

const LEADING_BID = { teamId: 'team-2', amount: 100 };

const { defineOnBidCreated } = loadBidFunctions();

afterAll(() => getFirestore().terminate());

/** Only the Admin SDK, which `loadBidFunctions` has connected, exposes `createTime`. */
async function readBidsInCommitOrder(auctionId) {
  const { docs } = await getFirestore().collection(`auctions/${auctionId}/bids`).get();
  return sortBy(docs, [snapshot => snapshot.createTime.valueOf()]).map(snapshot => snapshot.data());
}

function seedUndecidedBid({ auctionId, owner }) {
  return seedPendingBid({
    auctionId,
    lotId: 'lot-1',
    teamId: 'team-1',
    userId: owner.id,
    amount: 110,
  });
}

test("a sale to a bidder's bid is added to the team's spent on the bidder's device", async () => {
  const { auctionId, host, bidder } = await connectLiveRoom();
  await bidder.placeBid(auctionId, 110);
  await host.waitForConfirmedState(auctionId, ({ auction }) => auction.topBid !== null);

  host.runHostAction(closeOpenLot(auctionId, 'sold'));
  await bidder.waitForAuction(auctionId, ({ auction }) => auction.currentLotId === null);

  expect(bidder.getAuctionState(auctionId).teams['team-1'].spent).toBe(110);
});

async function waitForDecidedBids(auctionId, bidCount) {
  for (;;) {
    const bids = await readBidsInCommitOrder(auctionId);
    if (bids.filter(bid => bid.state !== 'pending').length === bidCount) return bids;
  }
}

test('of twenty simultaneous equal bids, the earliest is accepted and nineteen are outbid', async () => {
  const owners = [];
  while (owners.length < 20) owners.push(await seedUser());
  const { auctionId } = await seedAuction({
    teams: owners.map(owner => ({ owner })),
    openLotId: 'lot-1',
  });
  const bidders = await Promise.all(owners.map(owner => connectClient(owner, auctionId)));

  await Promise.all(bidders.map(bidder => bidder.placeBid(auctionId, 110)));

  const bids = await waitForDecidedBids(auctionId, 20);
  expect(bids.map(bid => bid.rejectReason ?? bid.state)).toEqual([
    'accepted',
    ...Array(19).fill('outbid'),
  ]);
});

test('a trigger that is delivered twice commits its bid once', async () => {
  const room = await seedLiveRoom();
  const { auctionId } = room;
  await seedUndecidedBid(room);
  const trigger = defineOnBidCreated(0);
  const event = { params: { auctionId }, data: new Map([['state', 'pending']]) };

  await Promise.all([trigger.run(event), trigger.run(event)]);

  expect(await readDocument(`auctions/${auctionId}`)).toMatchObject({
    revision: 1,
    topBid: { amount: 110 },
  });
});

test("a bid whose trigger failed is decided at the request of the bidder's device", async () => {
  const room = await seedLiveRoom();
  const bidder = await connectClient(room.owner, room.auctionId);

  const bidPath = await seedUndecidedBid(room);
  await bidder.waitForConfirmedState(room.auctionId, ({ auction }) => auction.topBid !== null);

  expect(await readDocument(bidPath)).toMatchObject({ state: 'accepted' });
});

test('a bid that is still pending when Sold arrives comes first and keeps the lot open', async () => {
  const room = await seedLiveRoom({ bids: [LEADING_BID] });
  const { auctionId } = room;
  const host = await connectClient(room.hostUser, auctionId);
  await host.disconnectNetwork();
  host.runHostAction(closeOpenLot(auctionId, 'sold'));
  await seedUndecidedBid(room);

  host.services.network.setAvailable(true);
  await host.waitUntilSynced(auctionId);

  expect(await readDocument(`auctions/${auctionId}`)).toMatchObject({
    currentLotId: 'lot-1',
    topBid: { teamId: 'team-1', amount: 110 },
  });
});

test('of a bid and Sold that are sent together, exactly one takes effect', async () => {
  const { auctionId, host, bidder } = await connectLiveRoom({ bids: [LEADING_BID] });

  host.runHostAction(closeOpenLot(auctionId, 'sold'));
  const bidOutcome = await bidder.placeBid(auctionId, 110);
  await host.waitUntilSynced(auctionId);

  const { status } = await readDocument(`auctions/${auctionId}/lots/lot-1`);
  expect([
    ['accepted', 'open'],
    ['lot not open', 'sold'],
  ]).toContainEqual([bidOutcome, status]);
});

test("Sold on both of the host's devices at once charges the team once", async () => {
  const { auctionId, hostUser } = await seedLiveRoom({ bids: [LEADING_BID] });
  const devices = [
    await connectClient(hostUser, auctionId),
    await connectClient(hostUser, auctionId),
  ];

  devices.forEach(device => device.runHostAction(closeOpenLot(auctionId, 'sold')));
  await Promise.all(devices.map(device => device.waitUntilSynced(auctionId)));

  expect(await readDocument(`auctions/${auctionId}/teams/team-2`)).toMatchObject({
    spent: 100,
    squadCount: 1,
  });
});

test("the host's device closes an expired lot although no screen shows the auction", async () => {
  const { auctionId, hostUser, owner } = await seedLiveRoom({
    settings: { timerSec: 10 },
    bids: [LEADING_BID],
    now: Date.now() - 60_000,
  });
  const bidder = await connectClient(owner, auctionId);

  await connectClient(hostUser);
  await bidder.waitForAuction(auctionId, ({ auction }) => auction.currentLotId === null);

  expect(bidder.getAuctionState(auctionId).auction.latestLot.soldToTeamId).toBe('team-2');
});

test('a removed participant is denied, not offline', async () => {
  const { auctionId, host, bidder, owner } = await connectLiveRoom();

  host.runHostAction(enqueueOp(auctionId, { type: 'removeParticipant', userId: owner.id }));
  await bidder.waitUntil(state => selectSnapshotStatus(state, auctionId) === 'denied');

  expect(selectIsDisconnected(bidder.store.getState(), auctionId)).toBe(false);
});

test('a batch that names more than 5,000 lots is refused', async () => {
  const { auctionId, hostUser } = await seedLiveRoom();
  const op = { type: 'removeLots', issuedAt: 0, lotIds: range(2501).map(index => `lot-${index}`) };
  const ops = [1, 2].map(sequence => ({ sequence, op }));

  const call = callFunction(hostUser, 'submitOps', { auctionId, queueId: 'queue', ops });

  await expectRefusal(call, 'invalid input');
});

test('an import that needs several batches is stored', async () => {
  const { auctionId, host } = await connectLiveRoom();
  const lots = range(1001).map(index => ({ label: `Player ${index}`, role: null, basePrice: 1 }));

  host.runHostAction(addLots(auctionId, lots));
  await host.waitUntilSynced(auctionId);

  expect(Object.keys(host.getAuctionState(auctionId).lots)).toHaveLength(1004);
});
