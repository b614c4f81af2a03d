import type { DocumentReference } from 'firebase-admin/firestore';
import { imageOwnerSchema } from '../../../domain/schemas/image';
import type { StateChange } from '../auctions/writeAuctionChanges';
import { findImageReferences, getImageCollection, OWNER_COLLECTIONS } from './imageDocuments';

/** The images that a change detaches, and every image of a lot or team that it removes. */
export async function findUnusedImages({ before, after }: StateChange) {
  const auctionId = after.auction.id;
  const references: DocumentReference[] = [];
  for (const kind of imageOwnerSchema.shape.kind.options) {
    const collectionName = OWNER_COLLECTIONS[kind];
    const removedOwnerIds: string[] = [];
    for (const { id, imageId } of Object.values(before[collectionName])) {
      const owner = after[collectionName][id];
      if (!owner) {
        removedOwnerIds.push(id);
      } else if (imageId && imageId !== owner.imageId) {
        references.push(getImageCollection(auctionId).doc(imageId));
      }
    }
    references.push(...(await findImageReferences(auctionId, kind, removedOwnerIds)));
  }
  return references;
}
