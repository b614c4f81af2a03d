import { hasEnded } from '../../../domain/auctionState';
import { uploadImageContract } from '../../../domain/callables/imageContracts';
import { parseImageData } from '../../../domain/images';
import { MAX_IMAGE_COUNT, type AuctionImage } from '../../../domain/schemas/image';
import { assertHost } from '../auctions/loadAuction';
import { defineCallable, RefusalError } from '../callable';
import type { DocumentWriter } from '../database';
import { commitImageWrites } from './commitImageWrites';
import { findImageReferences, getImageCollection, getOwnerReference } from './imageDocuments';

/** Also deletes the owner's earlier uploads that no op attached, so an owner has two at most. */
async function insertImage(writer: DocumentWriter, auctionId: string, image: AuctionImage) {
  const { owner } = image;
  const [ownerSnapshot, ownerImages, countSnapshot] = await Promise.all([
    getOwnerReference(auctionId, owner).get(),
    findImageReferences(auctionId, owner.kind, [owner.id]),
    getImageCollection(auctionId).count().get(),
  ]);
  if (!ownerSnapshot.exists) {
    throw new RefusalError(`${owner.kind} not found`, `id=${owner.id}, auctionId=${auctionId}`);
  }
  const unattachedImages = ownerImages.filter(({ id }) => id !== ownerSnapshot.get('imageId'));
  const imageCount = countSnapshot.data().count - unattachedImages.length;
  if (imageCount >= MAX_IMAGE_COUNT) {
    throw new RefusalError('image count limit', `imageCount=${imageCount}, auctionId=${auctionId}`);
  }
  unattachedImages.forEach(reference => writer.delete(reference));
  writer.create(getImageCollection(auctionId).doc(image.id), image);
}

export const uploadImage = defineCallable(
  uploadImageContract,
  async ({ auctionId, owner, data }, userId) => {
    const parsed = parseImageData(data);
    if (!parsed.ok) throw new RefusalError(parsed.reason, `data.length=${data.length}`);
    const { id } = getImageCollection(auctionId).doc();

    await commitImageWrites(auctionId, async (auction, batch) => {
      assertHost(auction, userId);
      if (hasEnded(auction)) throw new RefusalError('auction ended', `auctionId=${auctionId}`);
      await insertImage(batch, auctionId, { ...parsed.content, id, owner, createdAt: Date.now() });
    });
    return { imageId: id };
  },
);
