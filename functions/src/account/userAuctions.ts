import { uniq } from 'es-toolkit';
import { auctionSchema, type Auction } from '../../../domain/schemas/auction';
import { participantSchema } from '../../../domain/schemas/participant';
import { firestore, getAuctionReference, parseDocuments } from '../database';

/** The auctions that the user hosts or has joined. */
export async function loadMemberAuctionIds(userId: string): Promise<string[]> {
  const query = firestore.collectionGroup('participants').where('userId', '==', userId);
  const participants = parseDocuments(participantSchema, (await query.get()).docs);
  return participants.map(participant => participant.auctionId);
}

export async function loadAuctions(auctionIds: string[]): Promise<Auction[]> {
  if (auctionIds.length === 0) return [];
  const snapshots = await firestore.getAll(...uniq(auctionIds).map(getAuctionReference));
  return parseDocuments(auctionSchema, snapshots);
}
