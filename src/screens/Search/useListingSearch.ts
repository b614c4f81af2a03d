import { useIsFocused } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { matchesFilter } from '../../../domain/search/listings';
import { normalizeText } from '../../../domain/search/searchText';
import { getFailureReason } from '../../store/api/requests';
import { useSearchListingsInfiniteQuery } from '../../store/api/searchApi';
import { useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/selectors/preferenceSelectors';

const DEBOUNCE_MS = 250;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** The listings that match `inputText`. They are not live, so returning to Search reloads them. */
export function useListingSearch(inputText: string) {
  const queryText = useDebouncedText(normalizeText(inputText));
  const hiddenHostIds = Object.keys(useAppSelector(selectPreferences).hiddenHosts);
  const filter = { queryText, hiddenHostIds };
  const request = useSearchListingsInfiniteQuery(filter);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const isFocused = useIsFocused();
  const wakeCount = useAppSelector(state => state.connection.wakeCount);
  const reloadListings = useEffectEvent(() => request.refetch());
  useEffect(() => {
    if (isFocused) reloadListings();
  }, [isFocused, wakeCount]);

  async function refreshListings() {
    setIsRefreshing(true);
    await request.refetch({ refetchCachedPages: false });
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (request.hasNextPage && !request.isFetching && !request.isError) request.fetchNextPage();
  }

  // While a new filter loads, `data` holds the previous results, and those that match it stay.
  const pages = (request.isError ? request.currentData : request.data)?.pages ?? [];
  return {
    queryText,
    // An auction that is rescheduled between two requests can be on two pages.
    listings: uniqBy(
      pages.flatMap(page => page.listings).filter(listing => matchesFilter(listing, filter)),
      listing => listing.id,
    ),
    failureReason: request.isError ? getFailureReason(request.error) : null,
    isLoading: request.isFetching,
    hasNextPage: request.hasNextPage,
    isRefreshing,
    refreshListings,
    loadNextPage,
  };
}

export type ListingSearch = ReturnType<typeof useListingSearch>;
