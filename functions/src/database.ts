import { chunk } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import {
  getFirestore,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Precondition,
  type SetOptions,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { CollectionName } from '../../domain/auctionState';
import { getActivePlan } from '../../domain/plans';
import { userSchema, type Plan, type User } from '../../domain/schemas/user';

export const firestore = getFirestore(initializeApp());

/** The methods that a WriteBatch and a Transaction share. */
export interface DocumentWriter {
  create(reference: DocumentReference, data: DocumentData): unknown;
  set(reference: DocumentReference, data: DocumentData, options?: SetOptions): unknown;
  update(reference: DocumentReference, data: DocumentData, precondition?: Precondition): unknown;
  delete(reference: DocumentReference): unknown;
}

export function getUserReference(userId: string) {
  return firestore.collection('users').doc(userId);
}

export function getAuctionReference(auctionId: string) {
  return firestore.collection('auctions').doc(auctionId);
}

export function getAuctionCollection(auctionId: string, name: CollectionName) {
  return getAuctionReference(auctionId).collection(name);
}

export function getAccessReference(auctionId: string) {
  return getAuctionReference(auctionId).collection('private').doc('access');
}

export function getJoinCodeReference(code: string) {
  return firestore.collection('joinCodes').doc(code);
}

/** Parses the documents that exist. */
export function parseDocuments<Schema extends z.ZodType>(
  schema: Schema,
  snapshots: readonly DocumentSnapshot[],
): z.output<Schema>[] {
  return snapshots
    .filter(snapshot => snapshot.exists)
    .map(snapshot => schema.parse({ ...snapshot.data(), id: snapshot.id }));
}

/** A deleted document counts with its size toward Firestore's limit of 10 MiB for a commit. */
export async function deleteInBatches(
  references: DocumentReference[],
  batchSize: number,
): Promise<void> {
  for (const batchReferences of chunk(references, batchSize)) {
    const batch = firestore.batch();
    batchReferences.forEach(reference => batch.delete(reference));
    await batch.commit();
  }
}

export async function loadUser(userId: string): Promise<User> {
  const snapshot = await getUserReference(userId).get();
  return userSchema.parse({ ...snapshot.data(), id: userId });
}

export async function loadActivePlan(userId: string): Promise<Plan> {
  return getActivePlan(await loadUser(userId), Date.now());
}
