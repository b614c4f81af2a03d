import { chunk, compact } from 'es-toolkit';
import type { AuctionState } from '../../../domain/auctionState';
import { imageSchema, type AuctionImage } from '../../../domain/schemas/image';
import { firestore, parseDocuments, type DocumentWriter } from '../database';
import { commitImageWrites } from './commitImageWrites';
import { getImageCollection, getOwnerReference, IMAGES_PER_COMMIT } from './imageDocuments';

/** The host can already be editing the new auction, so the stored owner decides. */
async function writeImageIfAttached(
  writer: DocumentWriter,
  auctionId: string,
  image: AuctionImage,
) {
  const ownerSnapshot = await getOwnerReference(auctionId, image.owner).get();
  if (ownerSnapshot.get('imageId') === image.id) {
    writer.set(getImageCollection(auctionId).doc(image.id), image);
  }
}

/** Copies the images that the stored auction `target` refers to. Repeating it is harmless. */
export async function copyImages(sourceAuctionId: string, target: AuctionState): Promise<void> {
  const owners = [...Object.values(target.teams), ...Object.values(target.lots)];
  const sourceReferences = compact(owners.map(owner => owner.imageId)).map(imageId =>
    getImageCollection(sourceAuctionId).doc(imageId),
  );
  for (const references of chunk(sourceReferences, IMAGES_PER_COMMIT)) {
    const images = parseDocuments(imageSchema, await firestore.getAll(...references));
    await commitImageWrites(target.auction.id, async (auction, batch) => {
      await Promise.all(images.map(image => writeImageIfAttached(batch, auction.id, image)));
    });
  }
}
