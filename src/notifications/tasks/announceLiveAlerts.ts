import { selectIsOnline } from '../../store/selectors/connectionSelectors';
import { selectOptimisticState } from '../../store/selectors/optimisticState';
import { selectPreferences } from '../../store/selectors/preferenceSelectors';
import { getServerNow } from '../../store/serverTime';
import type { SyncTask } from '../../store/sync/syncContext';
import type { RootState } from '../../store/types';
import { createAlertTracker, getLiveAlerts, isKindEnabled } from '../liveAlertRules';
import { deliverNotification } from './delivery';
import { waitForServerMemberships } from './sessionEvents';

function selectLiveAlerts(state: RootState) {
  return (state.myAuctions.memberships ?? []).flatMap(membership => {
    const { id: auctionId, topBid } = membership.auction;
    const bid = topBid && selectOptimisticState(state, auctionId)?.bids[topBid.bidId];
    return getLiveAlerts(membership, bid?.userId === membership.participant.userId);
  });
}

/** Announces early starts, key bids and final moments in every live auction of the user. */
export const announceLiveAlerts: SyncTask = async context => {
  const { dispatch, getState, waitUntil } = context;
  const takeDueAlerts = createAlertTracker();
  await waitForServerMemberships(context);
  // An alert that is already due at launch may have fired before the restart.
  takeDueAlerts(selectLiveAlerts(getState()), dispatch(getServerNow()));

  for (;;) {
    const state = getState();
    const now = dispatch(getServerNow());
    const alerts = selectLiveAlerts(state);
    for (const alert of takeDueAlerts(alerts, now)) {
      // Offline, the deadline that this device knows may have been extended or paused.
      if (selectIsOnline(state) && isKindEnabled(alert.kind, selectPreferences(state))) {
        deliverNotification(context, alert);
      }
    }

    const delaysMs = alerts.map(alert => alert.dueAt - now).filter(delayMs => delayMs > 0);
    await waitUntil(
      ({ myAuctions, connection }) =>
        myAuctions !== state.myAuctions ||
        connection.clockOffsetMs !== state.connection.clockOffsetMs,
      delaysMs.length > 0 ? Math.min(...delaysMs) : undefined,
    );
  }
};
