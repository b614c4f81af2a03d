import { Mutex } from 'async-mutex';

const mutexesByAuctionId = new Map<string, Mutex>();

/** Serialises the writers of one auction within this process, so they do not abort each other. */
export async function runWithAuctionLock<Value>(
  auctionId: string,
  task: () => Promise<Value>,
): Promise<Value> {
  const mutex = mutexesByAuctionId.get(auctionId) ?? new Mutex();
  mutexesByAuctionId.set(auctionId, mutex);
  try {
    return await mutex.runExclusive(task);
  } finally {
    if (!mutex.isLocked()) mutexesByAuctionId.delete(auctionId);
  }
}
