import { onCall } from 'firebase-functions/https';
import { issueDueStartNotices } from '../../functions/src/notifications/issueStartNotices';

/** Runs the handler of `issueStartNotices`, whose schedule the emulator never fires. Never deployed. */
export const runStartNotices = onCall<{ now: number }>(({ data }) =>
  issueDueStartNotices(data.now),
);
