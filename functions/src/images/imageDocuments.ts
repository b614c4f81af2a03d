import { chunk } from 'es-toolkit';
import type { ImageOwner } from '../../../domain/schemas/image';
import { getAuctionCollection, getAuctionReference } from '../database';

const MAX_IN_FILTER_VALUE_COUNT = 30;
/** Keeps a commit that writes or deletes the largest images below Firestore's limit of 10 MiB. */
export const IMAGES_PER_COMMIT = 15;

export const OWNER_COLLECTIONS = { lot: 'lots', team: 'teams' } as const;

export function getImageCollection(auctionId: string) {
  return getAuctionReference(auctionId).collection('images');
}

export function getOwnerReference(auctionId: string, owner: ImageOwner) {
  return getAuctionCollection(auctionId, OWNER_COLLECTIONS[owner.kind]).doc(owner.id);
}

/** Finds the images that were uploaded for `ownerIds`, without loading their data. */
export async function findImageReferences(
  auctionId: string,
  kind: ImageOwner['kind'],
  ownerIds: string[],
) {
  const querySnapshots = await Promise.all(
    chunk(ownerIds, MAX_IN_FILTER_VALUE_COUNT).map(ids =>
      getImageCollection(auctionId).where('owner.id', 'in', ids).select('owner').get(),
    ),
  );
  return querySnapshots
    .flatMap(({ docs }) => docs)
    .filter(snapshot => snapshot.get('owner.kind') === kind)
    .map(snapshot => snapshot.ref);
}
