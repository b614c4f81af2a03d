import { sortBy } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { bidDocumentSchema, type Bid } from '../../../domain/schemas/bid';
import { getAuctionCollection, parseDocuments } from '../database';

/** The bids among `snapshots` that are still pending, in order of arrival. */
export function parsePendingBids(snapshots: readonly DocumentSnapshot[]): Bid[] {
  const orderedSnapshots = sortBy(snapshots, [snapshot => snapshot.createTime?.valueOf()]);
  return parseDocuments(bidDocumentSchema, orderedSnapshots).filter(bid => bid.state === 'pending');
}

export async function loadPendingBids(auctionId: string): Promise<Bid[]> {
  const query = getAuctionCollection(auctionId, 'bids').where('state', '==', 'pending');
  return parsePendingBids((await query.get()).docs);
}
