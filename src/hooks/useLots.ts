import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { sortByOrder } from '../../domain/auctionState';
import type { Lot } from '../../domain/schemas/lot';
import { useWatchLotsQuery, type LotFilter } from '../store/api/roomApi';
import { useAppSelector, useAuctionSelector } from '../store/hooks';
import { selectIsHost, selectLots } from '../store/selectors/auctionSelectors';

function filterLots(lots: Lot[], { statuses, soldToTeamId, maxCount }: LotFilter): Lot[] {
  return lots
    .filter(lot => !statuses || statuses.includes(lot.status))
    .filter(lot => !soldToTeamId || lot.soldToTeamId === soldToTeamId)
    .slice(0, maxCount);
}

/**
 * The lots of a loaded auction that match `filter`, in order; undefined while they load. The host
 * reads its own copy. Other roles listen only while the calling component is mounted.
 * `filter` must keep its identity between renders; null loads nothing.
 */
export function useLots(auctionId: string, filter: LotFilter | null) {
  const isHost = useAuctionSelector(selectIsHost, auctionId);
  const hostLots = useAppSelector(state => (isHost ? selectLots(state, auctionId) : null));
  const { currentData } = useWatchLotsQuery(isHost || !filter ? skipToken : { auctionId, filter });
  const watchedLots = currentData?.value;

  const lots = useMemo(() => {
    if (!filter) return undefined;
    return hostLots ? filterLots(hostLots, filter) : watchedLots && sortByOrder(watchedLots);
  }, [hostLots, watchedLots, filter]);
  return { lots, hasFailed: currentData?.status === 'failed' };
}
