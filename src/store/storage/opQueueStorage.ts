import { difference, groupBy, sortBy } from 'es-toolkit';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { failedOpSchema, queuedOpSchema, type FailedOp, type QueuedOp } from './storedSchemas';
import { getUserPrefix, listKeys, readValues, removeKeys, writeValues } from './versionedStorage';

export interface StoredOpQueue {
  ops: QueuedOp[];
  failedOps: FailedOp[];
}

function getQueuePrefix(userId: string): string {
  return `${getUserPrefix(userId)}ops/`;
}

/** Keeps each queue together: sequence numbers overlap after a session that could not read them. */
function sortOps(ops: QueuedOp[]): QueuedOp[] {
  return Object.values(groupBy(sortBy(ops, ['sequence']), op => op.queueId)).flat();
}

/** An op that cannot be read becomes a failed op, and stays in storage until it is dismissed. */
export async function readOpQueue(storage: KeyValueStorage, userId: string) {
  const prefix = getQueuePrefix(userId);
  const values = await readValues(storage, await listKeys(storage, prefix));
  const ops: QueuedOp[] = [];
  const failedOps: FailedOp[] = [];
  for (const [key, value] of Object.entries(values)) {
    const queuedOp = queuedOpSchema.safeParse(value).data;
    if (queuedOp) {
      ops.push(queuedOp);
    } else {
      const [auctionId = '', id = ''] = key.slice(prefix.length).split('/');
      const unreadableOp: FailedOp = {
        id,
        auctionId,
        type: null,
        description: null,
        reason: 'invalid op',
      };
      failedOps.push(failedOpSchema.safeParse(value).data ?? unreadableOp);
    }
  }
  return { ops: sortOps(ops), failedOps } satisfies StoredOpQueue;
}

/** Each op has its own key, so a tap writes one small value however long the queue is. */
export async function writeOpQueue(
  storage: KeyValueStorage,
  userId: string,
  { saved, current }: { saved: StoredOpQueue; current: StoredOpQueue },
): Promise<void> {
  if (current.ops === saved.ops && current.failedOps === saved.failedOps) return;
  const getKey = (op: QueuedOp | FailedOp) => `${getQueuePrefix(userId)}${op.auctionId}/${op.id}`;
  const savedOps = [...saved.ops, ...saved.failedOps];
  const currentOps = [...current.ops, ...current.failedOps];

  const changedOps = difference(currentOps, savedOps);
  await writeValues(storage, Object.fromEntries(changedOps.map(op => [getKey(op), op])));
  const outdatedOps = difference(savedOps, currentOps);
  await removeKeys(storage, difference(outdatedOps.map(getKey), changedOps.map(getKey)));
}
