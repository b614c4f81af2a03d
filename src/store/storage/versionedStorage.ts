import { attempt, mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { KeyValueStorage } from '../../services/keyValueStorage';

const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  data: z.unknown(),
});

export const DEVICE_KEY = 'device';

export function getUserPrefix(userId: string): string {
  return `users/${userId}/`;
}

export function getUserCacheKey(userId: string): string {
  return `${getUserPrefix(userId)}cache`;
}

function decodeValue(text: string | null): unknown {
  const [, json] = attempt<unknown, Error>(() => JSON.parse(text ?? 'null'));
  return envelopeSchema.safeParse(json).data?.data;
}

/** A value that is missing, corrupt or of another format version reads as undefined. */
export async function readValues(storage: KeyValueStorage, keys: string[]) {
  return mapValues(keys.length === 0 ? {} : await storage.getMany(keys), decodeValue);
}

export async function readValue<Schema extends z.ZodType>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema,
): Promise<z.output<Schema> | undefined> {
  const values = await readValues(storage, [key]);
  return schema.safeParse(values[key]).data;
}

/** Writes all of `values` or none. */
export async function writeValues(storage: KeyValueStorage, values: Record<string, unknown>) {
  if (Object.keys(values).length === 0) return;
  await storage.setMany(
    mapValues(values, data => JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, data })),
  );
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.removeMany(keys);
}
