import { useEffect, useEffectEvent } from 'react';
import { useGetImageUriQuery, type ImageKey } from '../../store/api/imagesApi';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/connectionSelectors';

/** The image as a data URI; null until it has loaded. A failed load is retried on reconnection. */
export function useImageUri(key: ImageKey): string | null {
  const { currentData, isError, refetch } = useGetImageUriQuery(key);
  const isOnline = useAppSelector(selectIsOnline);

  const retryFailedLoad = useEffectEvent(() => {
    if (isError) refetch();
  });
  useEffect(() => {
    if (isOnline) retryFailedLoad();
  }, [isOnline]);

  return currentData ?? null;
}
