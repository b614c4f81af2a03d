import { createSelector } from '@reduxjs/toolkit';
import { isRunning } from '../../../domain/auctionState';
import { auctionsApi } from '../api/auctionsApi';
import { roomApi } from '../api/roomApi';
import { sessionApi } from '../api/sessionApi';
import type { RootState } from '../types';
import type { SyncTask } from './syncContext';

/** Running auctions that the user hosts, and auctions with queued ops. */
const selectRetainedAuctionIds = createSelector(
  [(state: RootState) => state.myAuctions.memberships, (state: RootState) => state.opQueue.ops],
  (memberships, ops) => {
    const hostedAuctionIds = (memberships ?? [])
      .filter(({ auction, participant }) => participant.role === 'host' && isRunning(auction))
      .map(({ auction }) => auction.id);
    return new Set([...hostedAuctionIds, ...ops.map(op => op.auctionId)]);
  },
);

/** Keeps the listeners that must run on every screen. Resetting the API at sign-out ends them. */
export const retainSubscriptions: SyncTask = async ({ userId, dispatch, getState, waitUntil }) => {
  dispatch(sessionApi.endpoints.watchProfile.initiate(userId));
  dispatch(auctionsApi.endpoints.watchMyAuctions.initiate(userId));

  const subscriptions = new Map<string, { unsubscribe(): void }>();
  for (;;) {
    const auctionIds = selectRetainedAuctionIds(getState());
    for (const [auctionId, subscription] of subscriptions) {
      if (auctionIds.has(auctionId)) continue;
      subscription.unsubscribe();
      subscriptions.delete(auctionId);
    }
    for (const auctionId of auctionIds) {
      if (subscriptions.has(auctionId)) continue;
      subscriptions.set(auctionId, dispatch(roomApi.endpoints.watchAuction.initiate(auctionId)));
    }
    await waitUntil(state => selectRetainedAuctionIds(state) !== auctionIds);
  }
};
