import { uniq } from 'es-toolkit';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import type { GlobalOptions } from 'firebase-functions/options';
import { createAuctionState, indexById } from '../../../domain/auctionState';
import { decideBids } from '../../../domain/bidding';
import { resolveStaleBidsContract } from '../../../domain/callables/auctionContracts';
import type { Auction } from '../../../domain/schemas/auction';
import type { Bid } from '../../../domain/schemas/bid';
import { teamSchema } from '../../../domain/schemas/team';
import { runWithAuctionLock } from '../auctions/auctionLock';
import {
  getStoredAuctionReferences,
  loadParticipants,
  loadSnapshotsById,
  parseStoredAuction,
} from '../auctions/loadAuction';
import { runAuctionCommit } from '../auctions/runAuctionCommit';
import { writeAuctionChanges, type StateChange } from '../auctions/writeAuctionChanges';
import { defineCallable, RefusalError } from '../callable';
import { firestore, getAuctionCollection, parseDocuments } from '../database';
import { loadPendingBids, parsePendingBids } from './pendingBids';

function buildBidChange(
  auction: Auction,
  pendingBids: Bid[],
  teamSnapshots: DocumentSnapshot[],
): StateChange | null {
  if (pendingBids.length === 0) return null;
  const before = createAuctionState(auction, {
    bids: indexById(pendingBids),
    teams: indexById(parseDocuments(teamSchema, teamSnapshots)),
  });
  return { before, after: decideBids(before, pendingBids) };
}

async function decideInTransaction(transaction: Transaction, auctionId: string, candidates: Bid[]) {
  const bids = getAuctionCollection(auctionId, 'bids');
  const teams = getAuctionCollection(auctionId, 'teams');
  const bidReferences = candidates.map(bid => bids.doc(bid.id));
  const snapshots = await transaction.getAll(
    ...getStoredAuctionReferences(auctionId),
    ...bidReferences,
    ...uniq(candidates.map(bid => bid.teamId)).map(teamId => teams.doc(teamId)),
  );
  const filterSnapshots = (collectionId: string) =>
    snapshots.filter(snapshot => snapshot.ref.parent.id === collectionId);

  const stored = parseStoredAuction(snapshots);
  if (!stored) {
    // These bids raced the deletion of their auction.
    bidReferences.forEach(reference => transaction.delete(reference));
    return;
  }
  const pendingBids = parsePendingBids(filterSnapshots(bids.id));
  const change = buildBidChange(stored.auction, pendingBids, filterSnapshots(teams.id));
  if (change) writeAuctionChanges(transaction, stored, change);
}

/**
 * Decides every pending bid of the auction. Triggers arrive unordered and at least once, so
 * deciding only the triggering bid would give some ties to the later bid.
 */
export function resolvePendingBids(auctionId: string): Promise<void> {
  return runWithAuctionLock(auctionId, async () => {
    // Inside the transaction, this query would lock the collection against new bids.
    const candidates = await loadPendingBids(auctionId);
    if (candidates.length === 0) return;
    await firestore.runTransaction(transaction =>
      decideInTransaction(transaction, auctionId, candidates),
    );
  });
}

export function defineOnBidCreated(minInstances: GlobalOptions['minInstances']) {
  return onDocumentCreated(
    { document: 'auctions/{auctionId}/bids/{bidId}', retry: true, minInstances },
    async event => {
      // A bid entered by the host is created already accepted.
      if (event.data?.get('state') === 'pending') await resolvePendingBids(event.params.auctionId);
    },
  );
}

export const resolveStaleBids = defineCallable(
  resolveStaleBidsContract,
  async ({ auctionId }, userId) => {
    if (!(userId in (await loadParticipants(auctionId, [userId])))) {
      throw new RefusalError('auction not found', `auctionId=${auctionId}, userId=${userId}`);
    }
    // A second locking transaction would deadlock with a trigger that is slow rather than failed.
    await runAuctionCommit(auctionId, async ({ auction }) => {
      const bids = await loadPendingBids(auctionId);
      const teamIds = bids.map(bid => bid.teamId);
      return buildBidChange(auction, bids, await loadSnapshotsById(auctionId, 'teams', teamIds));
    });
    return null;
  },
);
