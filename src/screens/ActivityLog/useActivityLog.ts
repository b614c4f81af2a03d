import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useRetry } from '../../hooks/useRetry';
import { useRetryWhenOnline } from '../../hooks/useRetryWhenOnline';
import {
  useGetActivityInfiniteQuery,
  useWatchNewActivityQuery,
  type ActivityFilter,
} from '../../store/api/activityApi';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/connectionSelectors';

/** The loaded part of the log, kept live. `opResults` is undefined while it loads. */
export function useActivityLog(filter: ActivityFilter) {
  const isOnline = useAppSelector(selectIsOnline);
  const retryConnection = useRetry();
  const pagesQuery = useGetActivityInfiniteQuery(filter);
  const pages = pagesQuery.currentData?.pages;
  const { currentData: newActivity } = useWatchNewActivityQuery(
    pages ? { ...filter, cursor: pages[0]?.[0] ?? null } : skipToken,
  );

  const opResults = useMemo(
    () => pages && [...Object.values(newActivity?.value ?? {}), ...pages.flat()],
    [newActivity, pages],
  );

  function loadNextPage() {
    if (pagesQuery.isFetching) return;
    if (!pages) pagesQuery.refetch();
    else if (pagesQuery.hasNextPage) pagesQuery.fetchNextPage();
  }

  useRetryWhenOnline(pagesQuery.isError, loadNextPage);

  return {
    opResults,
    isOnline,
    hasFailed: pagesQuery.isError,
    hasNextPage: pagesQuery.hasNextPage,
    isLoadingPage: pagesQuery.isFetching,
    loadNextPage,
    retryLoading() {
      retryConnection();
      loadNextPage();
    },
  };
}
