import { useEffect, useState } from 'react';
import { useAppSelector, useAuctionSelector } from '../../store/hooks';
import { selectIsDisconnected } from '../../store/selectors/connectionSelectors';
import { selectUnconfirmedOps } from '../../store/selectors/opQueueSelectors';

/** An ordinary tap is confirmed well within this time, and must not flash a banner. */
const SLOW_CONFIRMATION_MS = 2500;

/** True from when the queue falls behind, through an outage or a slow server, until it is empty. */
export function useIsSyncing(auctionId: string): boolean {
  const isDisconnected = useAuctionSelector(selectIsDisconnected, auctionId);
  const oldestOpId = useAppSelector(state => selectUnconfirmedOps(state, auctionId)[0]?.id);
  const [hasBacklog, setHasBacklog] = useState(false);

  useEffect(() => {
    if (oldestOpId === undefined || isDisconnected) {
      setHasBacklog(oldestOpId !== undefined);
      return;
    }
    const timer = setTimeout(() => setHasBacklog(true), SLOW_CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [oldestOpId, isDisconnected]);

  return hasBacklog && oldestOpId !== undefined && !isDisconnected;
}
