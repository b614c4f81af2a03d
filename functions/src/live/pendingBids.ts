import { sortBy } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { bidDocumentSchema, type Bid } from '../../../domain/schemas/bid';
import { getAuctionCollection, parseDocuments } from '../database';

/** Bounds the size of a commit. Each further bid has a trigger of its own. */
const MAX_BIDS_PER_COMMIT = 500;

/** The bids among `snapshots` that are still pending, in order of arrival. */
export function parsePendingBids(snapshots: readonly DocumentSnapshot[]): Bid[] {
  const orderedSnapshots = sortBy(snapshots, [snapshot => snapshot.createTime?.valueOf()]);
  return parseDocuments(bidDocumentSchema, orderedSnapshots).filter(bid => bid.state === 'pending');
}

export async function loadPendingBids(auctionId: string): Promise<Bid[]> {
  const query = getAuctionCollection(auctionId, 'bids').where('state', '==', 'pending');
  return parsePendingBids((await query.get()).docs).slice(0, MAX_BIDS_PER_COMMIT);
}
