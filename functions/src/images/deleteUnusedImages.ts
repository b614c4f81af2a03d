import { imageOwnerSchema } from '../../../domain/schemas/image';
import type { StateChange } from '../auctions/writeAuctionChanges';
import type { DocumentWriter } from '../database';
import { findImageReferences, getImageCollection, OWNER_COLLECTIONS } from './imageDocuments';

/** Deletes the images that a change detaches, and every image of a lot or team that it removes. */
export async function deleteUnusedImages(
  writer: DocumentWriter,
  { before, after }: StateChange,
): Promise<void> {
  const auctionId = after.auction.id;
  for (const kind of imageOwnerSchema.shape.kind.options) {
    const collectionName = OWNER_COLLECTIONS[kind];
    const removedOwnerIds: string[] = [];
    for (const { id, imageId } of Object.values(before[collectionName])) {
      const owner = after[collectionName][id];
      if (!owner) {
        removedOwnerIds.push(id);
      } else if (imageId && imageId !== owner.imageId) {
        writer.delete(getImageCollection(auctionId).doc(imageId));
      }
    }
    const references = await findImageReferences(auctionId, kind, removedOwnerIds);
    references.forEach(reference => writer.delete(reference));
  }
}
