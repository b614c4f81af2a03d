import { minBy, uniqBy } from 'es-toolkit';
import { getReferencedLotIds } from '../../../domain/ops/opReferences';
import { MAX_OPS_PER_BATCH, type OpBatch } from '../../../domain/schemas/op';
import { selectUnsentOps } from '../selectors/opQueueSelectors';
import type { QueuedOp } from '../storage/storedSchemas';
import type { RootState } from '../types';

/** Bounds the size of one commit. A single op that names more lots is sent alone. */
const MAX_LOTS_PER_BATCH = 1000;

export interface OutgoingBatch {
  request: OpBatch & { auctionId: string };
  opIds: string[];
  attempts: number;
}

function takeBatchOps(ops: QueuedOp[], queueId: string): QueuedOp[] {
  const batchOps: QueuedOp[] = [];
  let lotCount = 0;
  for (const op of ops.slice(0, MAX_OPS_PER_BATCH)) {
    lotCount += getReferencedLotIds(op.payload).length;
    if (op.queueId !== queueId || (batchOps.length > 0 && lotCount > MAX_LOTS_PER_BATCH)) break;
    batchOps.push(op);
  }
  return batchOps;
}

/** The oldest unsent ops of one auction. An auction whose batch keeps failing yields to others. */
export function selectNextBatch(state: RootState): OutgoingBatch | null {
  const unsentOps = selectUnsentOps(state);
  const oldestOps = uniqBy(unsentOps, op => op.auctionId);
  const firstOp = minBy(oldestOps, op => op.attempts);
  if (!firstOp) return null;

  const { auctionId, queueId, attempts } = firstOp;
  const auctionOps = unsentOps.filter(op => op.auctionId === auctionId);
  const batchOps = takeBatchOps(auctionOps, queueId);
  const ops = batchOps.map(({ sequence, payload }) => ({ sequence, op: payload }));
  return { request: { auctionId, queueId, ops }, opIds: batchOps.map(op => op.id), attempts };
}
