import { useRetryWhenOnline } from '../../hooks/useRetryWhenOnline';
import { useGetImageUriQuery, type ImageKey } from '../../store/api/imagesApi';

/** The image as a data URI; null until it has loaded. A failed load is retried on reconnection. */
export function useImageUri(key: ImageKey): string | null {
  const { currentData, isError, refetch } = useGetImageUriQuery(key);
  useRetryWhenOnline(isError, refetch);
  return currentData ?? null;
}
