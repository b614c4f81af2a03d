import { minBy } from 'es-toolkit';
import {
  collection,
  documentId,
  FieldPath,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { reportListingContract } from '../../../domain/callables/searchContracts';
import { listingSchema, type Listing } from '../../../domain/schemas/listing';
import {
  getSearchRanges,
  getTokenFieldName,
  matchesFilter,
  type SearchFilter,
  type SortKeyRange,
} from '../../../domain/search/listings';
import { getQueryTokens } from '../../../domain/search/searchText';
import { parseDocument } from '../listeners/parsedListeners';
import { getServerNow } from '../serverTime';
import type { StoreContext } from '../types';
import { defineCallableRequest, defineRequest, REQUEST_TIMEOUT_MS, RequestError } from './requests';
import { rootApi } from './rootApi';

const PAGE_SIZE = 20;
/** Firestore bills a count up to this as one read. */
const MAX_CANDIDATE_COUNT = 1000;
const TIMEOUT_OPTIONS = { milliseconds: REQUEST_TIMEOUT_MS };

/** The last candidate that was read; null before the first page and after the last. */
type SearchCursor = Pick<Listing, 'id' | 'sortKey'> | null;

interface SearchPage {
  listings: Listing[];
  nextCursor: SearchCursor;
}

interface ListingIndex {
  /** Holds the sort key, in each listing that the index includes. */
  field: FieldPath;
  orderedQuery: Query;
}

/** The index of the listings that have `token`, or of all listings for null. */
function getListingIndex(firestore: Firestore, token: string | null): ListingIndex {
  const field =
    token === null
      ? new FieldPath('sortKey')
      : new FieldPath('sortKeysByToken', getTokenFieldName(token));
  const listings = collection(firestore, 'listings');
  return { field, orderedQuery: query(listings, orderBy(field), orderBy(documentId())) };
}

/** A match has every token of the query, so the rarest one gives the fewest candidates to read. */
async function findRarestToken(firestore: Firestore, tokens: string[]): Promise<string | null> {
  if (tokens.length <= 1) return tokens[0] ?? null;
  const countRequests = tokens.map(async token => {
    const { orderedQuery } = getListingIndex(firestore, token);
    const snapshot = await getCountFromServer(query(orderedQuery, limit(MAX_CANDIDATE_COUNT)));
    return { token, count: snapshot.data().count };
  });
  const tokenCounts = await pTimeout(Promise.all(countRequests), TIMEOUT_OPTIONS);
  return minBy(tokenCounts, ({ count }) => count)?.token ?? null;
}

async function readCandidates(index: ListingIndex, range: SortKeyRange, cursor: SearchCursor) {
  const pageQuery = query(
    index.orderedQuery,
    where(index.field, '>=', range.min),
    where(index.field, '<=', range.max),
    ...(cursor && cursor.sortKey >= range.min ? [startAfter(cursor.sortKey, cursor.id)] : []),
    limit(PAGE_SIZE),
  );
  const snapshot = await pTimeout(getDocsFromServer(pageQuery), TIMEOUT_OPTIONS);
  return snapshot.docs.map(document => parseDocument(listingSchema, document));
}

/** Reads candidates until it has a page of matches, or there are no more. */
async function searchListings(
  { queryArg: filter, pageParam }: { queryArg: SearchFilter; pageParam: SearchCursor },
  { dispatch, getState, services }: StoreContext,
): Promise<SearchPage> {
  if (!getState().connection.isNetworkAvailable) throw new RequestError('offline');
  const { firestore } = services.firebase;
  const token = await findRarestToken(firestore, getQueryTokens(filter.queryText));
  const index = getListingIndex(firestore, token);

  const listings: Listing[] = [];
  let cursor = pageParam;
  for (const range of getSearchRanges(dispatch(getServerNow()))) {
    let hasMoreCandidates = !cursor || cursor.sortKey <= range.max;
    while (hasMoreCandidates) {
      const candidates = await readCandidates(index, range, cursor);
      listings.push(...candidates.filter(listing => matchesFilter(listing, filter)));
      cursor = candidates.at(-1) ?? cursor;
      if (listings.length >= PAGE_SIZE) return { listings, nextCursor: cursor };
      hasMoreCandidates = candidates.length === PAGE_SIZE;
    }
  }
  return { listings, nextCursor: null };
}

export const searchApi = rootApi.injectEndpoints({
  endpoints: build => ({
    searchListings: build.infiniteQuery<SearchPage, SearchFilter, SearchCursor>({
      ...defineRequest(searchListings),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
    }),
    reportListing: build.mutation(defineCallableRequest(reportListingContract)),
  }),
});

export const { useSearchListingsInfiniteQuery, useReportListingMutation } = searchApi;
