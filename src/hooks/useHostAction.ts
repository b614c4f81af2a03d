import { useCallback } from 'react';
import { getRefusalMessage } from '../../domain/refusals';
import { enqueueToast } from '../components/Feedback/toasts';
import type { HostAction } from '../store/actions/enqueueOps';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectAuction } from '../store/selectors/auctionSelectors';

/** Returns a function that dispatches a host action, shows a refusal, and tells if it was queued. */
export function useHostAction(auctionId: string) {
  const dispatch = useAppDispatch();
  const format = useAppSelector(state => selectAuction(state, auctionId)?.format);
  return useCallback(
    (action: HostAction): boolean => {
      const result = dispatch(action);
      if (!result.ok) enqueueToast('error', getRefusalMessage(result.reason, format));
      return result.ok;
    },
    [dispatch, format],
  );
}
