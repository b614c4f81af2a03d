import { pickBy } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { createAuctionState, type AuctionState } from '../../../domain/auctionState';
import type { Auction } from '../../../domain/schemas/auction';
import { writeFormerNames } from '../account/formerNames';
import { writeCastView } from '../cast/writeCastView';
import { getAuctionCollection, getAuctionReference, type DocumentWriter } from '../database';
import { writeListing } from '../search/writeListing';
import type { StoredAuction } from './loadAuction';

export interface StateChange {
  before: AuctionState;
  after: AuctionState;
}

/** Increments only the revision, so that the commit conflicts with every concurrent writer. */
export function createEmptyChange(auction: Auction): StateChange {
  const state = createAuctionState(auction);
  return { before: state, after: state };
}

function writeBidChanges(writer: DocumentWriter, { before, after }: StateChange): void {
  const collection = getAuctionCollection(after.auction.id, 'bids');
  for (const bid of Object.values(after.bids)) {
    const reference = collection.doc(bid.id);
    if (!before.bids[bid.id]) {
      writer.set(reference, { ...bid, serverTime: Timestamp.fromMillis(bid.serverTime) });
    } else if (bid !== before.bids[bid.id]) {
      const { state, rejectReason, previousTopBid } = bid;
      writer.update(reference, { state, rejectReason, previousTopBid });
    }
  }
}

/** Writes the subcollection documents whose identity differs between `before` and `after`. */
export function writeCollectionChanges(writer: DocumentWriter, change: StateChange): void {
  const { before, after } = change;
  for (const name of ['teams', 'lots', 'participants', 'opResults'] as const) {
    const collection = getAuctionCollection(after.auction.id, name);
    for (const [id, document] of Object.entries(after[name])) {
      if (document !== before[name][id]) writer.set(collection.doc(id), document);
    }
    for (const id of Object.keys(before[name])) {
      if (!after[name][id]) writer.delete(collection.doc(id));
    }
  }
  writeBidChanges(writer, change);
}

/** The only write path of an existing auction. The commit fails if `stored` is out of date. */
export function writeAuctionChanges(
  writer: DocumentWriter,
  stored: StoredAuction,
  change: StateChange,
): void {
  const auction = {
    ...change.after.auction,
    revision: stored.auction.revision + 1,
    updatedAt: Date.now(),
  };
  const changedFields = pickBy(auction, (value, field) => value !== stored.auction[field]);
  writer.update(getAuctionReference(auction.id), changedFields, {
    lastUpdateTime: stored.updateTime,
  });
  writeCollectionChanges(writer, change);
  if (stored.access.castToken) writeCastView(writer, stored.access.castToken, change);
  writeFormerNames(writer, change);
  writeListing(writer, stored.auction, auction);
}
