import { isEqual } from 'es-toolkit';
import type { Auction } from '../../../domain/schemas/auction';
import { buildListing, buildListingDocument } from '../../../domain/search/listings';
import { firestore, type DocumentWriter } from '../database';

export function getListingReference(auctionId: string) {
  return firestore.collection('listings').doc(auctionId);
}

/** Creates, replaces or deletes the auction's listing, if it differs from that of `before`. */
export function writeListing(writer: DocumentWriter, before: Auction | null, after: Auction): void {
  const listing = buildListing(after);
  if (isEqual(listing, before && buildListing(before))) return;
  const reference = getListingReference(after.id);
  if (listing) writer.set(reference, buildListingDocument(listing));
  else writer.delete(reference);
}
