import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { connectClient } from './clients';

/** A live auction with lot-1 open, in which `owner` bids for team-1. */
export async function seedLiveRoom(fixture = {}) {
  const [hostUser, owner] = [await seedUser({ plan: 'pro' }), await seedUser()];
  const { auctionId } = await seedAuction({
    host: hostUser,
    teams: [{ owner }, {}],
    openLotId: 'lot-1',
    ...fixture,
  });
  return { auctionId, hostUser, owner };
}

/** Like `seedLiveRoom`, with the host's and the bidder's device connected. */
export async function connectLiveRoom(fixture = {}) {
  const room = await seedLiveRoom(fixture);
  const [host, bidder] = await Promise.all([
    connectClient(room.hostUser, room.auctionId),
    connectClient(room.owner, room.auctionId),
  ]);
  return { ...room, host, bidder };
}
