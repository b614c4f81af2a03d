import { minBy } from 'es-toolkit';
import {
  collection,
  documentId,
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

/** The listings that have the rarest token of `queryText`. Every match is among them. */
async function chooseCandidateQuery(firestore: Firestore, queryText: string): Promise<Query> {
  const baseQuery = query(
    collection(firestore, 'listings'),
    orderBy('sortKey'),
    orderBy(documentId()),
  );
  const tokenQueries = getQueryTokens(queryText).map(token =>
    query(baseQuery, where('tokens', 'array-contains', token)),
  );
  if (tokenQueries.length <= 1) return tokenQueries[0] ?? baseQuery;

  const countedQueries = await Promise.all(
    tokenQueries.map(async tokenQuery => {
      const snapshot = await getCountFromServer(query(tokenQuery, limit(MAX_CANDIDATE_COUNT)));
      return { tokenQuery, count: snapshot.data().count };
    }),
  );
  return minBy(countedQueries, ({ count }) => count)?.tokenQuery ?? baseQuery;
}

async function readCandidates(candidateQuery: Query, range: SortKeyRange, cursor: SearchCursor) {
  const pageQuery = query(
    candidateQuery,
    where('sortKey', '>=', range.min),
    where('sortKey', '<=', range.max),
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
  const candidateQuery = await pTimeout(
    chooseCandidateQuery(services.firebase.firestore, filter.queryText),
    TIMEOUT_OPTIONS,
  );

  const listings: Listing[] = [];
  let cursor = pageParam;
  for (const range of getSearchRanges(dispatch(getServerNow()))) {
    let hasMoreCandidates = !cursor || cursor.sortKey <= range.max;
    while (hasMoreCandidates) {
      const candidates = await readCandidates(candidateQuery, range, cursor);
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
