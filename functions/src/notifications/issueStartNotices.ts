import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import {
  ADVANCE_NOTICE_MS,
  findDueNotice,
  NOTICE_LIFETIME_MS,
} from '../../../domain/notifications/startNotices';
import { auctionSchema } from '../../../domain/schemas/auction';
import { userSchema } from '../../../domain/schemas/user';
import { runAuctionCommit } from '../auctions/runAuctionCommit';
import { createEmptyChange } from '../auctions/writeAuctionChanges';
import {
  firestore,
  getAuctionCollection,
  getAuctionReference,
  getUserReference,
  parseDocuments,
} from '../database';

async function loadRecipientIds(auctionId: string): Promise<string[]> {
  const participants = await getAuctionCollection(auctionId, 'participants').listDocuments();
  const snapshots = await firestore.getAll(...participants.map(({ id }) => getUserReference(id)));
  return parseDocuments(userSchema, snapshots)
    .filter(user => user.notifyStart)
    .map(user => user.id);
}

/** The marker commits together with the notices, so repeated or concurrent runs issue them once. */
function issueDueNotice(auctionId: string, now: number): Promise<void> {
  return runAuctionCommit(auctionId, async ({ auction }, batch) => {
    const notice = findDueNotice(auction, now);
    if (!notice) return null;
    const marker = getAuctionReference(auctionId).collection('issuedNotices').doc(notice.id);
    if ((await marker.get()).exists) return null;

    batch.create(marker, { issuedAt: now });
    // A TTL policy on `expiresAt` deletes the document.
    const expiresAt = Timestamp.fromMillis(notice.dueAt + NOTICE_LIFETIME_MS);
    for (const userId of await loadRecipientIds(auctionId)) {
      const inbox = getUserReference(userId).collection('notifications');
      batch.set(inbox.doc(notice.id), { ...notice, expiresAt });
    }
    return createEmptyChange(auction);
  });
}

/** Writes each start notice that is due at `now` to the inboxes of its auction's participants. */
export async function issueDueStartNotices(now: number): Promise<void> {
  const snapshot = await firestore
    .collection('auctions')
    .where('status', '==', 'scheduled')
    .where('scheduledAt', '>', now - NOTICE_LIFETIME_MS)
    .where('scheduledAt', '<=', now + ADVANCE_NOTICE_MS)
    .get();
  const results = await Promise.allSettled(
    parseDocuments(auctionSchema, snapshot.docs)
      .filter(auction => findDueNotice(auction, now))
      .map(auction => issueDueNotice(auction.id, now)),
  );
  const errors = results.flatMap(result => (result.status === 'rejected' ? result.reason : []));
  if (errors.length > 0) {
    throw new AggregateError(errors, `start notices failed: auctionCount=${errors.length}`);
  }
}

export const issueStartNotices = onSchedule('* * * * *', () => issueDueStartNotices(Date.now()));
