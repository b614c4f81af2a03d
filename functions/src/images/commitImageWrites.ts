import type { WriteBatch } from 'firebase-admin/firestore';
import type { Auction } from '../../../domain/schemas/auction';
import { runAuctionCommit } from '../auctions/runAuctionCommit';
import { createEmptyChange } from '../auctions/writeAuctionChanges';

/**
 * Commits image writes as a revision of the auction. They therefore conflict with a concurrent
 * deletion of the auction or of the image's owner, and cannot outlive either.
 */
export function commitImageWrites(
  auctionId: string,
  addWrites: (auction: Auction, batch: WriteBatch) => Promise<void>,
): Promise<void> {
  return runAuctionCommit(auctionId, async ({ auction }, batch) => {
    await addWrites(auction, batch);
    return createEmptyChange(auction);
  });
}
