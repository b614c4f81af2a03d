import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import { getLotCount, indexById, type AuctionState } from '../../../domain/auctionState';
import { auctionSchema } from '../../../domain/schemas/auction';
import { bidSchema } from '../../../domain/schemas/bid';
import { lotSchema, type Lot } from '../../../domain/schemas/lot';
import { opResultSchema } from '../../../domain/schemas/opResult';
import { participantSchema } from '../../../domain/schemas/participant';
import { teamSchema } from '../../../domain/schemas/team';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import { getUserPrefix, listKeys, readValues, removeKeys, writeValues } from './versionedStorage';

/** Each of these parts has its own key. Lots are spread over further keys, the shards. */
const partsSchema = z.object({
  auction: auctionSchema,
  teams: z.record(z.string(), teamSchema),
  bids: z.record(z.string(), bidSchema),
  participants: z.record(z.string(), participantSchema),
  opResults: z.record(z.string(), opResultSchema),
});
const PART_NAMES = partsSchema.keyof().options;
const shardsSchema = z.array(z.array(lotSchema));
const SHARD_PREFIX = 'lots-';

function getCopiesPrefix(userId: string): string {
  return `${getUserPrefix(userId)}auctions/`;
}

function getCopyPrefix(userId: string, auctionId: string): string {
  return `${getCopiesPrefix(userId)}${auctionId}/`;
}

function getShardName(lot: Lot): string {
  return `${SHARD_PREFIX}${lot.id.charCodeAt(lot.id.length - 1)}`;
}

/** The current content of each shard in which a lot was added, changed or removed. */
function getChangedShards(savedLots: AuctionState['lots'], lots: AuctionState['lots']) {
  if (savedLots === lots) return [];
  const changedLots = [...Object.values(savedLots), ...Object.values(lots)].filter(
    lot => savedLots[lot.id] !== lots[lot.id],
  );
  const shards = groupBy(Object.values(lots), getShardName);
  return Array.from(new Set(changedLots.map(getShardName)), name => ({
    name,
    value: shards[name] ?? [],
  }));
}

/** Null if there is no copy or it cannot be read; the listener then fetches the auction again. */
export async function readAuctionCopy(
  storage: KeyValueStorage,
  userId: string,
  auctionId: string,
): Promise<AuctionState | null> {
  const prefix = getCopyPrefix(userId, auctionId);
  const keys = await listKeys(storage, prefix);
  const values = await readValues(storage, keys);

  const parts = partsSchema.safeParse(
    Object.fromEntries(PART_NAMES.map(name => [name, values[prefix + name]])),
  );
  const shards = shardsSchema.safeParse(
    keys.filter(key => key.startsWith(prefix + SHARD_PREFIX)).map(key => values[key]),
  );
  if (!parts.success || !shards.success) return null;
  const lots = shards.data.flat();
  const isComplete = lots.length === getLotCount(parts.data.auction);
  return isComplete ? { ...parts.data, lots: indexById(lots) } : null;
}

/** Atomically writes the parts of `current` that differ from `saved`, or all if that is unknown. */
export async function writeAuctionCopy(
  storage: KeyValueStorage,
  userId: string,
  { saved, current }: { saved: AuctionState | undefined; current: AuctionState },
): Promise<void> {
  const prefix = getCopyPrefix(userId, current.auction.id);
  const values: Record<string, unknown> = {};
  if (!saved) {
    for (const key of await listKeys(storage, prefix + SHARD_PREFIX)) values[key] = [];
  }
  for (const name of PART_NAMES) {
    if (current[name] !== saved?.[name]) values[prefix + name] = current[name];
  }
  for (const { name, value } of getChangedShards(saved?.lots ?? {}, current.lots)) {
    values[prefix + name] = value;
  }
  await writeValues(storage, values);
}

export async function removeOtherAuctionCopies(
  storage: KeyValueStorage,
  userId: string,
  isAuctionKept: (auctionId: string) => boolean,
): Promise<void> {
  const prefix = getCopiesPrefix(userId);
  const keys = await listKeys(storage, prefix);
  const getAuctionId = (key: string) => key.slice(prefix.length, key.lastIndexOf('/'));
  await removeKeys(
    storage,
    keys.filter(key => !isAuctionKept(getAuctionId(key))),
  );
}
