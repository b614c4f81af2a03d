import { createSelector } from '@reduxjs/toolkit';
import { attemptAsync } from 'es-toolkit';
import type { AuctionState } from '../../../domain/auctionState';
import { isOpProcessed } from '../../../domain/ops/applyOpBatch';
import {
  opsConfirmed,
  storageFailed,
  storageRecovered,
  type StorageOperation,
} from '../slices/opQueueSlice';
import { removeOtherAuctionCopies, writeAuctionCopy } from '../storage/auctionCopyStorage';
import { writeOpQueue, type StoredOpQueue } from '../storage/opQueueStorage';
import type { UserCache } from '../storage/storedSchemas';
import { getUserCacheKey, writeValues } from '../storage/versionedStorage';
import type { RootState } from '../types';
import type { SyncContext, SyncTask } from './syncContext';

const STORAGE_RETRY_MS = 2000;
/** My Auctions changes with every bid, and its stored copy need not keep up. */
const USER_CACHE_INTERVAL_MS = 250;

const selectUserCache = createSelector(
  [
    (state: RootState) => state.session.profile,
    (state: RootState) => state.myAuctions.memberships,
    (state: RootState) => state.connection.clockOffsetMs,
  ],
  (profile, memberships, clockOffsetMs): UserCache => ({ profile, memberships, clockOffsetMs }),
);

function selectHostedStates({ snapshots, session }: RootState): AuctionState[] {
  return Object.values(snapshots)
    .flatMap(({ confirmedState }) => confirmedState ?? [])
    .filter(({ auction }) => auction.hostId === session.userId);
}

/** Repeats `write` until it succeeds. The host sees the failure in the meantime. */
async function writeWithRetry(
  context: SyncContext,
  operation: StorageOperation,
  write: () => Promise<void>,
): Promise<void> {
  const { dispatch, getState, services } = context;
  for (let failureCount = 0; ; failureCount += 1) {
    const [error] = await context.waitForPromise(attemptAsync(write));
    if (!error) {
      if (failureCount > 0) dispatch(storageRecovered(operation));
      return;
    }
    if (failureCount === 0) services.crashReporter.recordError(error, operation);
    dispatch(storageFailed(operation));
    // The next op is small, and may fit where a whole copy does not.
    const { ops } = getState().opQueue;
    await context.waitUntil(state => state.opQueue.ops !== ops, STORAGE_RETRY_MS);
  }
}

/** Saves the op queue and the host's auctions. An op leaves the queue once a saved copy has it. */
export const persistHostData: SyncTask = async context => {
  const { userId, dispatch, getState, services, waitUntil } = context;
  let savedQueue: StoredOpQueue = getState().opQueue;
  let savedStates: AuctionState[] = [];

  async function saveChanges() {
    const { opQueue } = getState();
    await writeOpQueue(services.storage, userId, { saved: savedQueue, current: opQueue });
    savedQueue = opQueue;

    const hostedStates = selectHostedStates(getState());
    for (const current of hostedStates) {
      const saved = savedStates.find(({ auction }) => auction.id === current.auction.id);
      await writeAuctionCopy(services.storage, userId, { saved, current });
    }
    savedStates = hostedStates;
  }

  for (;;) {
    const { opQueue, snapshots } = getState();
    await writeWithRetry(context, 'writeHostData', saveChanges);
    const confirmedOps = savedStates.flatMap(({ auction }) =>
      savedQueue.ops.filter(op => op.auctionId === auction.id && isOpProcessed(auction, op)),
    );
    if (confirmedOps.length > 0) dispatch(opsConfirmed(confirmedOps.map(op => op.id)));
    await waitUntil(state => state.opQueue !== opQueue || state.snapshots !== snapshots);
  }
};

function isAuctionInUse({ myAuctions, snapshots }: RootState, auctionId: string): boolean {
  const isMember = myAuctions.memberships?.some(({ auction }) => auction.id === auctionId) ?? true;
  return isMember || Boolean(snapshots[auctionId]?.confirmedState);
}

/** Saves what Home shows, and removes the copies of deleted auctions. */
export const persistUserCache: SyncTask = async context => {
  const { userId, getState, services, waitUntil, waitForDelay } = context;
  let savedCache = selectUserCache(getState());
  for (;;) {
    await waitUntil(state => selectUserCache(state) !== savedCache);
    const cache = selectUserCache(getState());
    await writeWithRetry(context, 'writeUserCache', async () => {
      await writeValues(services.storage, { [getUserCacheKey(userId)]: cache });
      if (cache.memberships?.length === savedCache.memberships?.length) return;
      await removeOtherAuctionCopies(services.storage, userId, auctionId =>
        isAuctionInUse(getState(), auctionId),
      );
    });
    savedCache = cache;
    await waitForDelay(USER_CACHE_INTERVAL_MS);
  }
};
