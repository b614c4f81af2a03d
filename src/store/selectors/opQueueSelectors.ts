import { createSelector } from '@reduxjs/toolkit';
import { isOpProcessed } from '../../../domain/ops/applyOpBatch';
import type { RootState } from '../types';

const selectQueuedOps = (state: RootState) => state.opQueue.ops;

export function selectConfirmedState(state: RootState, auctionId: string) {
  return state.snapshots[auctionId]?.confirmedState ?? null;
}

/** The ops of an auction whose effect its confirmed state does not include yet. */
export const selectUnconfirmedOps = createSelector(
  [selectQueuedOps, selectConfirmedState],
  (ops, confirmedState) => {
    if (!confirmedState) return [];
    const { auction } = confirmedState;
    return ops.filter(op => op.auctionId === auction.id && !isOpProcessed(auction, op));
  },
);

/** The ops, of every auction, that the server is not known to have received. */
export const selectUnsentOps = createSelector(
  [selectQueuedOps, (state: RootState) => state.snapshots],
  (ops, snapshots) =>
    ops.filter(op => {
      const auction = snapshots[op.auctionId]?.confirmedState?.auction;
      return !op.isAcknowledged && !(auction && isOpProcessed(auction, op));
    }),
);

export function selectUnsentOpCount(state: RootState, auctionId: string): number {
  return selectUnsentOps(state).filter(op => op.auctionId === auctionId).length;
}

export function selectIsStartPending(state: RootState, auctionId: string): boolean {
  return selectUnconfirmedOps(state, auctionId).some(op => op.type === 'start');
}

export function selectStorageFailure({ opQueue }: RootState): 'read' | 'write' | null {
  const { readOpQueue, writeHostData, writeUserCache } = opQueue.storageFailures;
  if (writeHostData || writeUserCache) return 'write';
  return readOpQueue ? 'read' : null;
}
