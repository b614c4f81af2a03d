import { z } from 'zod';
import type { StateChange } from '../auctions/writeAuctionChanges';
import { firestore, getAuctionReference, parseDocuments, type DocumentWriter } from '../database';

const formerNameSchema = z.object({
  auctionId: z.string(),
  userId: z.string(),
  displayName: z.string(),
});

/**
 * Records the name of each participant who leaves or is renamed. That name can remain in teams
 * and op results, where deleting the account must still find it.
 */
export function writeFormerNames(writer: DocumentWriter, { before, after }: StateChange): void {
  for (const participant of Object.values(before.participants)) {
    if (after.participants[participant.id]?.displayName === participant.displayName) continue;
    const reference = getAuctionReference(participant.auctionId).collection('formerNames').doc();
    writer.create(reference, formerNameSchema.parse(participant));
  }
}

export function getFormerNamesQuery(userId: string) {
  return firestore.collectionGroup('formerNames').where('userId', '==', userId);
}

export async function loadFormerNames(userId: string) {
  return parseDocuments(formerNameSchema, (await getFormerNamesQuery(userId).get()).docs);
}
