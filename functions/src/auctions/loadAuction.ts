import { uniq } from 'es-toolkit';
import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { indexById, type CollectionName } from '../../../domain/auctionState';
import { auctionAccessSchema, type AuctionAccess } from '../../../domain/schemas/access';
import { auctionSchema, type Auction } from '../../../domain/schemas/auction';
import { participantSchema } from '../../../domain/schemas/participant';
import { teamSchema } from '../../../domain/schemas/team';
import { RefusalError } from '../callable';
import {
  firestore,
  getAccessReference,
  getAuctionCollection,
  getAuctionReference,
  parseDocuments,
} from '../database';

export interface StoredAuction {
  auction: Auction;
  access: AuctionAccess;
  /** The auction document's update time: the precondition of the next commit. */
  updateTime: Timestamp;
}

export function getStoredAuctionReferences(auctionId: string) {
  return [getAuctionReference(auctionId), getAccessReference(auctionId)];
}

/** Parses the snapshots of `getStoredAuctionReferences`. Null once deletion has begun. */
export function parseStoredAuction(snapshots: readonly DocumentSnapshot[]): StoredAuction | null {
  const [auctionSnapshot, accessSnapshot] = snapshots;
  if (!auctionSnapshot?.updateTime || auctionSnapshot.get('isDeleting')) return null;
  return {
    auction: auctionSchema.parse(auctionSnapshot.data()),
    access: auctionAccessSchema.parse(accessSnapshot?.data()),
    updateTime: auctionSnapshot.updateTime,
  };
}

export async function loadStoredAuction(auctionId: string): Promise<StoredAuction> {
  const snapshots = await firestore.getAll(...getStoredAuctionReferences(auctionId));
  const stored = parseStoredAuction(snapshots);
  if (!stored) throw new RefusalError('auction not found', `auctionId=${auctionId}`);
  return stored;
}

export function assertHost(auction: Pick<Auction, 'id' | 'hostId'>, userId: string): void {
  if (auction.hostId !== userId) {
    throw new RefusalError('not host', `userId=${userId}, auctionId=${auction.id}`);
  }
}

export async function loadSnapshotsById(auctionId: string, name: CollectionName, ids: string[]) {
  const collection = getAuctionCollection(auctionId, name);
  return ids.length === 0 ? [] : firestore.getAll(...uniq(ids).map(id => collection.doc(id)));
}

export async function loadTeams(auctionId: string) {
  const snapshot = await getAuctionCollection(auctionId, 'teams').get();
  return indexById(parseDocuments(teamSchema, snapshot.docs));
}

export async function loadParticipants(auctionId: string, userIds: string[]) {
  const snapshots = await loadSnapshotsById(auctionId, 'participants', userIds);
  return indexById(parseDocuments(participantSchema, snapshots));
}
