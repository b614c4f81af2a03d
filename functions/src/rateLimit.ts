import { z } from 'zod';
import { RefusalError } from './callable';
import { firestore } from './database';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMs: number;
}

const windowSchema = z.object({ startedAt: z.number(), requestCount: z.number() }).optional();

export function getRateLimitReference(userId: string) {
  return firestore.collection('rateLimits').doc(userId);
}

/** Counts one request in the user's fixed window, and refuses it once the window is full. */
export async function consumeRateLimit(userId: string, limit: RateLimit): Promise<void> {
  const reference = getRateLimitReference(userId);
  await firestore.runTransaction(async transaction => {
    const now = Date.now();
    const storedWindow = windowSchema.parse((await transaction.get(reference)).get(limit.name));
    const isCurrent = storedWindow && now < storedWindow.startedAt + limit.windowMs;
    const { startedAt, requestCount } = isCurrent
      ? storedWindow
      : { startedAt: now, requestCount: 0 };
    if (requestCount >= limit.maxRequestCount) {
      throw new RefusalError('rate limited', `limit=${limit.name}, userId=${userId}`);
    }
    transaction.set(
      reference,
      { [limit.name]: { startedAt, requestCount: requestCount + 1 } },
      { merge: true },
    );
  });
}
