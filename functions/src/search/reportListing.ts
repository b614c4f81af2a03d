import { millisecondsInHour } from 'date-fns/constants';
import { warn } from 'firebase-functions/logger';
import { reportListingContract } from '../../../domain/callables/searchContracts';
import { listingSchema } from '../../../domain/schemas/listing';
import { defineCallable, RefusalError } from '../callable';
import { firestore, parseDocuments } from '../database';
import { consumeRateLimit, type RateLimit } from '../rateLimit';
import { getListingReference } from './writeListing';

const ABUSE_REPORT_LIMIT: RateLimit = {
  name: 'abuseReport',
  maxRequestCount: 20,
  windowMs: millisecondsInHour,
};

export function getAbuseReportCollection() {
  return firestore.collection('abuseReports');
}

/** Stores one report per user and auction, with the texts as they were when reported. */
export const reportListing = defineCallable(
  reportListingContract,
  async ({ auctionId, reason }, reporterId) => {
    await consumeRateLimit(reporterId, ABUSE_REPORT_LIMIT);
    const [listing] = parseDocuments(listingSchema, [await getListingReference(auctionId).get()]);
    if (!listing) throw new RefusalError('auction not found', `auctionId=${auctionId}`);

    const { name, sport, hostId } = listing;
    await getAbuseReportCollection()
      .doc(`${auctionId}_${reporterId}`)
      .set({ auctionId, name, sport, hostId, reporterId, reason, reportedAt: Date.now() });
    // The operator's log-based alert matches this message.
    warn('listing reported', { auctionId, reason });
    return null;
  },
);
