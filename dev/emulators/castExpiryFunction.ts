import { onCall } from 'firebase-functions/https';
import { deleteExpiredCastViews } from '../../functions/src/cast/expireCastViews';

/** Runs the handler of `expireCastViews`, whose schedule the emulator never fires. Never deployed. */
export const runCastExpiry = onCall<{ now: number }>(({ data }) =>
  deleteExpiredCastViews(data.now),
);
