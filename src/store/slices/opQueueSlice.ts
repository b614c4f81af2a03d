import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getOpId } from '../../../domain/ops/applyOpBatch';
import type { RefusalReason } from '../../../domain/refusals';
import type { StoredOpQueue } from '../storage/opQueueStorage';
import type { QueuedOp } from '../storage/storedSchemas';
import { sessionEnded, sessionStarted } from './sessionSlice';
import { watchInterrupted } from './snapshotsSlice';

export type StorageOperation = 'readOpQueue' | 'writeHostData' | 'writeUserCache';
export type NewOp = Pick<QueuedOp, 'payload' | 'description'>;

interface OpQueueState extends StoredOpQueue {
  /**
   * New for each session. A counter that was lost or restored from a backup can therefore never
   * repeat a sequence number that the server has already processed.
   */
  queueId: string;
  lastSequence: number;
  /** True for each operation whose last attempt failed. */
  storageFailures: Record<StorageOperation, boolean>;
}

interface NewOps {
  auctionId: string;
  ops: NewOp[];
  createdAt: number;
}

const initialState: OpQueueState = {
  queueId: '',
  lastSequence: 0,
  ops: [],
  failedOps: [],
  storageFailures: { readOpQueue: false, writeHostData: false, writeUserCache: false },
};

function pickByIds<Op extends { id: string }>(ops: Op[], ids: string[]): Op[] {
  const idSet = new Set(ids);
  return ops.filter(op => idSet.has(op.id));
}

function omitByIds<Op extends { id: string }>(ops: Op[], ids: string[]): Op[] {
  const idSet = new Set(ids);
  return ops.filter(op => !idSet.has(op.id));
}

export const opQueueSlice = createSlice({
  name: 'opQueue',
  initialState,
  reducers: {
    opsEnqueued(state, { payload: { auctionId, ops, createdAt } }: PayloadAction<NewOps>) {
      for (const { payload, description } of ops) {
        state.lastSequence += 1;
        state.ops.push({
          id: getOpId(state.queueId, state.lastSequence),
          auctionId,
          queueId: state.queueId,
          sequence: state.lastSequence,
          type: payload.type,
          payload,
          description,
          createdAt,
          attempts: 0,
          isAcknowledged: false,
        });
      }
    },
    opsAcknowledged(state, { payload: ids }: PayloadAction<string[]>) {
      for (const op of pickByIds(state.ops, ids)) op.isAcknowledged = true;
    },
    opsUnanswered(state, { payload: ids }: PayloadAction<string[]>) {
      for (const op of pickByIds(state.ops, ids)) op.attempts += 1;
    },
    opsFailed(state, action: PayloadAction<{ ids: string[]; reason: RefusalReason }>) {
      const { ids, reason } = action.payload;
      for (const { id, auctionId, type, description } of pickByIds(state.ops, ids)) {
        state.failedOps.push({ id, auctionId, type, description, reason });
      }
      state.ops = omitByIds(state.ops, ids);
    },
    /** A saved snapshot includes the effect of these ops. */
    opsConfirmed(state, { payload: ids }: PayloadAction<string[]>) {
      state.ops = omitByIds(state.ops, ids);
    },
    failedOpsDismissed(state, { payload: ids }: PayloadAction<string[]>) {
      state.failedOps = omitByIds(state.failedOps, ids);
    },
    /** The host deleted the auction on this device. */
    auctionOpsDiscarded(state, { payload: auctionId }: PayloadAction<string>) {
      state.ops = state.ops.filter(op => op.auctionId !== auctionId);
      state.failedOps = state.failedOps.filter(op => op.auctionId !== auctionId);
    },
    storageFailed(state, { payload: operation }: PayloadAction<StorageOperation>) {
      state.storageFailures[operation] = true;
    },
    storageRecovered(state, { payload: operation }: PayloadAction<StorageOperation>) {
      state.storageFailures[operation] = false;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload: { queueId, ops, failedOps } }) => ({
        ...state,
        queueId,
        ops,
        failedOps,
        lastSequence: ops.at(-1)?.sequence ?? 0,
      }))
      .addCase(watchInterrupted, (state, { payload: { auctionId, status } }) => {
        if (status !== 'denied') return;
        // The server processed these ops before the deletion, and no snapshot will confirm them.
        state.ops = state.ops.filter(op => op.auctionId !== auctionId || !op.isAcknowledged);
      })
      .addCase(sessionEnded, () => initialState),
});

export const {
  opsEnqueued,
  opsAcknowledged,
  opsUnanswered,
  opsFailed,
  opsConfirmed,
  failedOpsDismissed,
  auctionOpsDiscarded,
  storageFailed,
  storageRecovered,
} = opQueueSlice.actions;
