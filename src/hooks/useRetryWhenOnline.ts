import { useEffect, useEffectEvent } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/selectors/connectionSelectors';

/** Calls `retryRequest` if `hasFailed` is true when the device comes online. */
export function useRetryWhenOnline(hasFailed: boolean, retryRequest: () => void): void {
  const isOnline = useAppSelector(selectIsOnline);
  const retryFailedRequest = useEffectEvent(() => {
    if (hasFailed) retryRequest();
  });
  useEffect(() => {
    if (isOnline) retryFailedRequest();
  }, [isOnline]);
}
