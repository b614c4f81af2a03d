import { onSchedule } from 'firebase-functions/scheduler';
import { castViews } from './castViews';

/**
 * Deletes the views that have expired at `now`, because an open listener outlives a rule's expiry.
 * No commit writes to a view after its expiry, so this needs no lock on the auction.
 */
export async function deleteExpiredCastViews(now: number): Promise<void> {
  const snapshot = await castViews.where('expiresAt', '<=', now).select().get();
  await Promise.all(snapshot.docs.map(view => view.ref.delete()));
}

export const expireCastViews = onSchedule('every 15 minutes', () =>
  deleteExpiredCastViews(Date.now()),
);
