import { AuctionDraft } from '../../../domain/AuctionDraft';
import { hasEnded } from '../../../domain/auctionState';
import { changeDisplayNameContract } from '../../../domain/callables/accountContracts';
import { renameUser } from '../../../domain/userIdentity';
import { runAuctionCommit } from '../auctions/runAuctionCommit';
import { defineCallable } from '../callable';
import { getUserReference } from '../database';
import { loadMembershipState } from '../joining/commitMembership';
import { consumeRateLimit, type RateLimit } from '../rateLimit';
import { loadAuctions, loadMemberAuctionIds } from './userAuctions';

/** Each rename is a commit to running auctions, which competes with their bids. */
const RENAME_LIMIT: RateLimit = { name: 'rename', maxRequestCount: 10, windowMs: 5 * 60_000 };

function renameInAuction(auctionId: string, userId: string, displayName: string): Promise<void> {
  return runAuctionCommit(auctionId, async ({ auction }) => {
    const before = await loadMembershipState(auction, userId);
    const draft = new AuctionDraft(before);
    renameUser(draft, userId, displayName);
    return draft.state === before ? null : { before, after: draft.state };
  });
}

export const changeDisplayName = defineCallable(
  changeDisplayNameContract,
  async ({ displayName }, userId) => {
    await consumeRateLimit(userId, RENAME_LIMIT);
    await getUserReference(userId).set({ displayName }, { merge: true });

    const auctions = await loadAuctions(await loadMemberAuctionIds(userId));
    await Promise.all(
      auctions
        .filter(auction => !hasEnded(auction) && !auction.isDeleting)
        .map(auction => renameInAuction(auction.id, userId, displayName)),
    );
    return null;
  },
);
