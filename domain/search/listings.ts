import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { isRunning } from '../auctionState';
import type { Auction } from '../schemas/auction';
import { listingSchema, type Listing } from '../schemas/listing';
import { findMatch, getIndexTokens } from './searchText';

export const UPCOMING_DAY_COUNT = 30;
/** A scheduled auction never starts itself, so it stays in Search this long for a late host. */
const MAX_OVERDUE_MS = 6 * millisecondsInHour;

export interface SearchFilter {
  queryText: string;
  hiddenHostIds: string[];
}

export interface SortKeyRange {
  min: number;
  max: number;
}

function getSortKey(auction: Auction): number | null {
  if (isRunning(auction) && auction.startedAt !== null) return -auction.startedAt;
  return auction.status === 'scheduled' ? auction.scheduledAt : null;
}

/** Null unless the auction is listed, and running or scheduled. */
export function buildListing(auction: Auction): Listing | null {
  const sortKey = getSortKey(auction);
  if (auction.visibility !== 'listed' || auction.isDeleting || sortKey === null) return null;
  return listingSchema.parse({ ...auction, sortKey });
}

/** The inclusive ranges of `sortKey` that Search shows: running auctions, then upcoming ones. */
export function getSearchRanges(now: number): SortKeyRange[] {
  return [
    { min: Number.MIN_SAFE_INTEGER, max: -1 },
    { min: now - MAX_OVERDUE_MS, max: now + UPCOMING_DAY_COUNT * millisecondsInDay },
  ];
}

function getSearchableTexts({ name, sport }: Listing): string[] {
  return [name, sport];
}

/** The prefix is needed because Firestore reserves field names such as `__a__`. */
export function getTokenFieldName(token: string): string {
  return `:${token}`;
}

/** Ordering by one field of `sortKeysByToken` selects the listings with that token, in order. */
export function buildListingDocument(listing: Listing) {
  const fieldNames = getIndexTokens(getSearchableTexts(listing)).map(getTokenFieldName);
  const sortKeysByToken = Object.fromEntries(fieldNames.map(name => [name, listing.sortKey]));
  return { ...listing, sortKeysByToken };
}

export function matchesFilter(listing: Listing, filter: SearchFilter): boolean {
  if (filter.hiddenHostIds.includes(listing.hostId)) return false;
  return getSearchableTexts(listing).some(text => findMatch(text, filter.queryText) !== null);
}
