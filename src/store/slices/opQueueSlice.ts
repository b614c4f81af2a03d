import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getOpId } from '../../../domain/ops/applyOpBatch';
import type { RefusalReason } from '../../../domain/refusals';
import type { AuctionOp } from '../../../domain/schemas/op';
import type { StoredOpQueue } from '../storage/opQueueStorage';
import { sessionEnded, sessionStarted } from './sessionSlice';

interface OpQueueState extends StoredOpQueue {
  /**
   * New for each session. A counter that was lost or restored from a backup can therefore never
   * repeat a sequence number that the server has already processed.
   */
  queueId: string;
  lastSequence: number;
  hasStorageFailed: boolean;
}

interface NewOps {
  auctionId: string;
  ops: AuctionOp[];
  createdAt: number;
}

const initialState: OpQueueState = {
  queueId: '',
  lastSequence: 0,
  ops: [],
  failedOps: [],
  hasStorageFailed: false,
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
      for (const op of ops) {
        state.lastSequence += 1;
        state.ops.push({
          id: getOpId(state.queueId, state.lastSequence),
          auctionId,
          queueId: state.queueId,
          sequence: state.lastSequence,
          type: op.type,
          payload: op,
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
      for (const { id, auctionId, payload } of pickByIds(state.ops, ids)) {
        state.failedOps.push({ id, auctionId, payload, reason });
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
    storageFailureChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasStorageFailed = payload;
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
  storageFailureChanged,
} = opQueueSlice.actions;
