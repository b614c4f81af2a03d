import { randomUUID } from 'node:crypto';
import { serverTimestamp } from 'firebase/firestore';
import type { Bid } from '../../domain/schemas/bid';
import { mergeDocument } from './adminDatabase';

/** Stores a bid that stays pending, as if its trigger had failed. Returns the document's path. */
export async function seedPendingBid(
  bid: Pick<Bid, 'auctionId' | 'lotId' | 'teamId' | 'userId' | 'amount'>,
): Promise<string> {
  const bidPath = `auctions/${bid.auctionId}/bids/${randomUUID()}`;
  // The trigger fires only on creation, and ignores a bid that is created already decided.
  await mergeDocument(bidPath, {
    ...bid,
    round: 1,
    kind: 'bid',
    clientTime: Date.now(),
    serverTime: serverTimestamp(),
    state: 'rejected',
  });
  await mergeDocument(bidPath, { state: 'pending' });
  return bidPath;
}
