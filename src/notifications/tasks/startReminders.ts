import { createSelector } from '@reduxjs/toolkit';
import { millisecondsInDay } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { getStartNotices } from '../../../domain/notifications/startNotices';
import { subscribeWithRetry } from '../../store/listeners/subscribeWithRetry';
import { selectPreferences } from '../../store/selectors/preferenceSelectors';
import { getServerNow } from '../../store/serverTime';
import { probeRequested } from '../../store/slices/connectionSlice';
import { noticeReceived } from '../../store/slices/notificationsSlice';
import { getUserPrefix, readValue, writeValues } from '../../store/storage/versionedStorage';
import type { SyncContext, SyncTask } from '../../store/sync/syncContext';
import type { RootState } from '../../store/types';
import { buildStartNotification, planReminders } from '../reminderRules';
import { deliverNotification, getDeliveryConditions } from './delivery';
import { waitForServerMemberships, waitForSessionEnd } from './sessionEvents';

const RETRY_DELAY_MS = 60_000;

const selectReminderState = createSelector(
  [
    (state: RootState) => state.myAuctions.memberships,
    (state: RootState) => selectPreferences(state).notifyStart,
    (state: RootState) => state.notifications.permission,
    (state: RootState) => state.notifications.receivedNoticeIds,
    (state: RootState) => state.connection.clockOffsetMs,
  ],
  (memberships, isEnabled, permission, receivedNoticeIds, clockOffsetMs) => {
    const notices = (memberships ?? []).flatMap(({ auction }) => getStartNotices(auction));
    return { notices, isEnabled, permission, receivedNoticeIds, clockOffsetMs };
  },
);

/** Plans and applies the reminders, and resolves to the delay after which to do so again. */
async function updateReminders(context: SyncContext): Promise<number> {
  const { userId, dispatch, getState, waitForPromise } = context;
  const { push, storage } = context.services;
  const storageKey = `${getUserPrefix(userId)}handledNoticeIds`;
  const handledNoticeIds = (await readValue(storage, storageKey, z.array(z.string()))) ?? [];

  const { clockOffsetMs, ...inputs } = selectReminderState(getState());
  const now = dispatch(getServerNow());
  const conditions = getDeliveryConditions(context);
  const plan = planReminders({ ...inputs, handledNoticeIds, conditions, now });

  // Saved first, so that a reminder can still be cancelled if the app is killed just after this.
  await waitForPromise(writeValues(storage, { [storageKey]: plan.handledNoticeIds }));
  plan.noticesToShow.forEach(notice =>
    deliverNotification(context, buildStartNotification(notice)),
  );
  await Promise.all([
    ...plan.noticeIdsToCancel.map(noticeId => push.cancelScheduled(noticeId)),
    ...plan.noticesToSchedule.map(notice =>
      push.schedule({ ...buildStartNotification(notice), fireAt: notice.dueAt - clockOffsetMs }),
    ),
  ]);
  // A timer overflows after 24 days.
  return Math.min(plan.nextPlanAt - dispatch(getServerNow()), millisecondsInDay);
}

/** Synchronizes the operating system's scheduled reminders with the user's auctions. */
export const scheduleStartReminders: SyncTask = async context => {
  const { getState, services, waitForPromise, waitUntil } = context;
  await waitUntil(
    state => state.myAuctions.memberships !== null && state.notifications.permission !== null,
  );
  for (;;) {
    const reminderState = selectReminderState(getState());
    const [result] = await waitForPromise(Promise.allSettled([updateReminders(context)]));
    if (result.status === 'rejected') {
      services.crashReporter.recordError(result.reason, 'updateReminders');
    }
    await waitUntil(
      state => !isEqual(selectReminderState(state), reminderState),
      result.status === 'fulfilled' ? result.value : RETRY_DELAY_MS,
    );
  }
};

export const receiveStartNotices: SyncTask = async context => {
  const { dispatch, services } = context;
  await waitForServerMemberships(context);
  const unsubscribe = subscribeWithRetry<string>({
    context,
    subscribe: ({ onValue, onError }) => services.push.onMessage(onValue, onError),
    onValue: noticeId => dispatch(noticeReceived(noticeId)),
    onFailure: () => dispatch(probeRequested()),
  });
  await waitForSessionEnd(context);
  unsubscribe();
};

/** A session also ends when the app closes, and then its reminders must remain. */
export const cancelRemindersAtSignOut: SyncTask = async context => {
  const { crashReporter, firebase, push } = context.services;
  await waitForSessionEnd(context);
  await firebase.auth.authStateReady();
  if (firebase.auth.currentUser?.uid === context.userId) return;
  await push.cancelAll().catch(error => crashReporter.recordError(error, 'cancelReminders'));
};
