import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { AuctionState, DocumentsById } from '../../../domain/auctionState';
import { lotSchema, type Lot, type LotStatus } from '../../../domain/schemas/lot';
import { skipCachedUpdates, subscribeToQuery } from '../listeners/parsedListeners';
import { subscribeToAuction } from '../listeners/subscribeToAuction';
import { subscribeWithRetry } from '../listeners/subscribeWithRetry';
import { requireUserId } from '../selectors/sessionSelectors';
import { probeRequested } from '../slices/connectionSlice';
import {
  copyRestored,
  snapshotReceived,
  watchEnded,
  watchInterrupted,
  watchStarted,
} from '../slices/snapshotsSlice';
import { readAuctionCopy } from '../storage/auctionCopyStorage';
import type { StoreContext } from '../types';
import { rootApi } from './rootApi';
import { defineSubscription, defineWatch } from './watches';

/** Filters by `statuses` or by `soldToTeamId`, not by both. */
export interface LotFilter {
  statuses?: LotStatus[];
  soldToTeamId?: string;
  maxCount?: number;
}

function watchAuction(auctionId: string, context: StoreContext) {
  const { dispatch, getState, services } = context;
  const userId = requireUserId(getState());
  dispatch(watchStarted(auctionId));

  readAuctionCopy(services.storage, userId, auctionId).then(
    auctionState => auctionState && dispatch(copyRestored({ auctionId, auctionState })),
    error => services.crashReporter.recordError(error, 'readAuctionCopy'),
  );
  const unsubscribe = subscribeWithRetry<AuctionState | 'stale'>({
    context,
    subscribe: observer =>
      subscribeToAuction(services.firebase.firestore, { auctionId, userId }, observer),
    onValue(auctionState) {
      if (auctionState === 'stale') {
        dispatch(watchInterrupted({ auctionId, status: 'stale' }));
        dispatch(probeRequested());
      } else {
        dispatch(snapshotReceived({ auctionId, auctionState }));
      }
    },
    onFailure: status => dispatch(watchInterrupted({ auctionId, status })),
  });

  return () => {
    unsubscribe();
    dispatch(watchEnded(auctionId));
  };
}

const watchLots = defineWatch<{ auctionId: string; filter: LotFilter }, DocumentsById<Lot>>(
  ({ auctionId, filter: { statuses, soldToTeamId, maxCount } }, { services }, observer) => {
    const lotsQuery = query(
      collection(services.firebase.firestore, 'auctions', auctionId, 'lots'),
      ...(statuses ? [where('status', 'in', statuses)] : []),
      ...(soldToTeamId ? [where('soldToTeamId', '==', soldToTeamId)] : []),
      orderBy('order'),
      ...(maxCount ? [limit(maxCount)] : []),
    );
    return subscribeToQuery(lotsQuery, lotSchema, skipCachedUpdates(observer));
  },
);

export const roomApi = rootApi.injectEndpoints({
  endpoints: build => ({
    /** Feeds the snapshots slice. Read the auction with the selectors in `auctionSelectors`. */
    watchAuction: build.query(defineSubscription(watchAuction)),
    watchLots: build.query(watchLots),
  }),
});

export const { useWatchAuctionQuery, useWatchLotsQuery } = roomApi;
