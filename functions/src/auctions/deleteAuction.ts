import { canDelete, createAuctionState } from '../../../domain/auctionState';
import { deleteAuctionContract } from '../../../domain/callables/auctionContracts';
import { auctionSchema, type Auction } from '../../../domain/schemas/auction';
import { defineCallable, RefusalError } from '../callable';
import {
  deleteInBatches,
  firestore,
  getAuctionCollection,
  getAuctionReference,
  getJoinCodeReference,
  parseDocuments,
} from '../database';
import { getImageCollection, IMAGES_PER_COMMIT } from '../images/imageDocuments';
import { assertHost } from './loadAuction';
import { runAuctionCommit } from './runAuctionCommit';

const DOCUMENTS_PER_COMMIT = 500;

function assertDeletable(auction: Auction): void {
  if (!canDelete(auction)) {
    throw new RefusalError(
      'auction not deletable',
      `auctionId=${auction.id}, status=${auction.status}`,
    );
  }
}

/** Stops every other writer, and revokes the join code. */
function markAsDeleting(auctionId: string, assertAllowed: (auction: Auction) => void) {
  return runAuctionCommit(auctionId, async ({ auction, access }, batch) => {
    assertAllowed(auction);
    batch.delete(getJoinCodeReference(access.code));
    return {
      before: createAuctionState(auction),
      after: createAuctionState({ ...auction, isDeleting: true }),
    };
  });
}

/**
 * Guests go first, so that the rules refuse their bids. The host's participant document and the
 * auction go last, so that an interrupted deletion stays in My Auctions and can be repeated.
 */
async function deleteDocuments({ id: auctionId, hostId }: Auction): Promise<void> {
  const auctionReference = getAuctionReference(auctionId);
  const participants = getAuctionCollection(auctionId, 'participants');

  const guests = (await participants.listDocuments()).filter(({ id }) => id !== hostId);
  await deleteInBatches(guests, DOCUMENTS_PER_COMMIT);

  for (const collection of await auctionReference.listCollections()) {
    if (collection.id === participants.id) continue;
    const hasImages = collection.id === getImageCollection(auctionId).id;
    const references = (await collection.select().get()).docs.map(snapshot => snapshot.ref);
    await deleteInBatches(references, hasImages ? IMAGES_PER_COMMIT : DOCUMENTS_PER_COMMIT);
  }
  await firestore.batch().delete(participants.doc(hostId)).delete(auctionReference).commit();
}

/** Deletes `auction` and everything under it. `assertAllowed` sees its current state first. */
export async function destroyAuction(auction: Auction, assertAllowed: (auction: Auction) => void) {
  if (!auction.isDeleting) await markAsDeleting(auction.id, assertAllowed);
  await deleteDocuments(auction);
}

export const deleteAuction = defineCallable(
  deleteAuctionContract,
  async ({ auctionId }, userId) => {
    const [auction] = parseDocuments(auctionSchema, [await getAuctionReference(auctionId).get()]);
    if (!auction) return null;
    assertHost(auction, userId);
    await destroyAuction(auction, assertDeletable);
    return null;
  },
  { timeoutSeconds: 540 },
);
