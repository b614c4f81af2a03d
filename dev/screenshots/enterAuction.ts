import { randomUUID } from 'node:crypto';
import { indexById, type AuctionState } from '../../domain/auctionState';
import type { Plan } from '../../domain/schemas/user';
import { clickButton } from '../browser/pageActions';
import { buildAuctionState, type AuctionFixture } from '../fixtures/auctionFixtures';
import { mergeDocument } from '../seed/adminDatabase';
import { seedAuctionState } from '../seed/seedAuction';
import { seedUser, type SeededUser } from '../seed/seedUser';
import type { SceneContext } from './scene';

const BID_INTERVAL_MS = 3000;

export function seedHost(plan: Plan = 'premium'): Promise<SeededUser> {
  return seedUser({ displayName: 'Priya Sharma', plan });
}

/** Spaces the bids in time, and attributes those of an owned team to its owner. */
function varyBids(state: AuctionState): AuctionState {
  const bids = Object.values(state.bids)
    .reverse()
    .map((bid, index) => ({
      ...bid,
      serverTime: bid.serverTime - index * BID_INTERVAL_MS,
      isEnteredByHost: !state.teams[bid.teamId]?.ownerUserId,
    }));
  return { ...state, bids: indexById(bids) };
}

/** Signs `user` in first, so that the countdown of `fixture` does not run while the app loads. */
export async function enterAuction(
  { openApp }: SceneContext,
  user: SeededUser,
  fixture: AuctionFixture,
) {
  // Seeding a lot with bids would otherwise raise a banner on Home.
  await mergeDocument(`users/${user.id}`, { notifyKeyBids: false, notifyStart: false });
  const page = await openApp(user);
  const state = buildAuctionState({ auctionId: randomUUID(), now: Date.now(), ...fixture });
  const { auctionId } = await seedAuctionState(varyBids(state));
  await clickButton(page, new RegExp(state.auction.name));
  return { page, auctionId };
}

/** Enters the auction of `fixture` as a new user who hosts it on `plan`. */
export async function enterAsHost(context: SceneContext, fixture: AuctionFixture, plan?: Plan) {
  const host = await seedHost(plan);
  return { host, ...(await enterAuction(context, host, { ...fixture, host })) };
}
