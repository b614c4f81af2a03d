import { randomInt } from 'node:crypto';
import { JOIN_CODE_LENGTH } from '../../../domain/limits';
import { idSchema } from '../../../domain/schemas/primitives';
import { RefusalError } from '../callable';
import { getJoinCodeReference } from '../database';
import { consumeRateLimit, type RateLimit } from '../rateLimit';

const CODE_LOOKUP_LIMIT: RateLimit = {
  name: 'codeLookup',
  maxRequestCount: 20,
  windowMs: 5 * 60_000,
};

/** Random digits, the first of which is not zero. */
export function generateJoinCode(): string {
  return String(randomInt(10 ** (JOIN_CODE_LENGTH - 1), 10 ** JOIN_CODE_LENGTH));
}

export async function findAuctionIdByCode(code: string, userId: string): Promise<string> {
  await consumeRateLimit(userId, CODE_LOOKUP_LIMIT);
  const snapshot = await getJoinCodeReference(code).get();
  if (!snapshot.exists) throw new RefusalError('code not found', `userId=${userId}`);
  return idSchema.parse(snapshot.get('auctionId'));
}
