import { delay, random } from 'es-toolkit';
import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import { deleteInBatches, firestore } from '../database';
import { findUnusedImages } from '../images/findUnusedImages';
import { IMAGES_PER_COMMIT } from '../images/imageDocuments';
import { runWithAuctionLock } from './auctionLock';
import { loadStoredAuction, type StoredAuction } from './loadAuction';
import { writeAuctionChanges, type StateChange } from './writeAuctionChanges';

const MAX_ATTEMPT_COUNT = 25;
const RETRY_JITTER_MS = 10;
const CONFLICT_CODES: readonly unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
];

/** Builds and commits a batch, and builds it again if a precondition or a `create` fails. */
export async function commitWithRetry<Value>(
  buildBatch: (batch: WriteBatch) => Promise<Value>,
): Promise<Value> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const batch = firestore.batch();
    const value = await buildBatch(batch);
    try {
      await batch.commit();
      return value;
    } catch (error) {
      const isConflict = CONFLICT_CODES.includes((error as { code?: unknown }).code);
      if (!isConflict || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await delay(random(attemptCount * RETRY_JITTER_MS));
    }
  }
}

/**
 * Runs an optimistic transaction on one auction. `computeChange` reads without locks after the
 * auction document was read; since every writer updates that document, an unchanged document
 * proves that those reads are still current. It returns null to leave the auction unchanged, and
 * may add other writes to `batch`.
 */
export async function runAuctionCommit(
  auctionId: string,
  computeChange: (stored: StoredAuction, batch: WriteBatch) => Promise<StateChange | null>,
): Promise<void> {
  const unusedImages = await runWithAuctionLock(auctionId, () =>
    commitWithRetry(async batch => {
      const stored = await loadStoredAuction(auctionId);
      const change = await computeChange(stored, batch);
      if (!change) return [];
      writeAuctionChanges(batch, stored, change);
      return findUnusedImages(change);
    }),
  );
  // In the auction's own commit, the images of many removed lots would exceed its size limit.
  await deleteInBatches(unusedImages, IMAGES_PER_COMMIT);
}
