import { range } from 'es-toolkit';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { closeOpenLot, openNextLot, placeBidForTeam } from '../../src/store/actions/liveActions';
import { addLots } from '../../src/store/actions/setupActions';
import { connectClient } from '../support/clients';

async function startAuction() {
  const [hostUser, owner] = [await seedUser({ plan: 'pro' }), await seedUser()];
  const { auctionId } = await seedAuction({
    host: hostUser,
    teams: [{ owner }, {}],
    openLotId: 'lot-1',
  });
  const host = await connectClient(hostUser, auctionId);
  const bidder = await connectClient(owner, auctionId);
  return { auctionId, host, bidder };
}

test("a sale to a bidder's bid is added to the team's spent on the bidder's device", async () => {
  const { auctionId, host, bidder } = await startAuction();
  await bidder.placeBid(auctionId, 110);
  await host.waitUntil(state => state.snapshots[auctionId].confirmedState.auction.topBid !== null);

  host.runHostAction(closeOpenLot(auctionId, 'sold'));
  await bidder.waitForAuction(auctionId, ({ auction }) => auction.currentLotId === null);

  expect(bidder.getAuctionState(auctionId).teams['team-1'].spent).toBe(110);
});

test('ops queued offline survive a restart and reach other devices', async () => {
  const { auctionId, host, bidder } = await startAuction();
  host.services.network.setAvailable(false);
  host.runHostAction(placeBidForTeam(auctionId, { teamId: 'team-2', kind: 'bid', amount: 150 }));
  host.runHostAction(closeOpenLot(auctionId, 'sold'));
  host.runHostAction(openNextLot(auctionId));
  await new Promise(setImmediate);

  await host.restartStore();
  host.services.network.setAvailable(true);
  await bidder.waitForAuction(auctionId, ({ auction }) => auction.currentLotId === 'lot-2');

  expect(bidder.getAuctionState(auctionId).teams['team-2'].spent).toBe(150);
});

test('an import up to the lot limit is stored', async () => {
  const { auctionId, host } = await startAuction();
  const lots = range(4997).map(index => ({ label: `Player ${index}`, role: null, basePrice: 1 }));

  host.runHostAction(addLots(auctionId, lots));
  await host.waitUntilSynced(auctionId, 80000);

  expect(Object.keys(host.getAuctionState(auctionId).lots)).toHaveLength(5000);
});
