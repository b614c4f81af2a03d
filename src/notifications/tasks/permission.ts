import { permissionChanged } from '../../store/slices/notificationsSlice';
import type { SyncTask } from '../../store/sync/syncContext';
import type { AppThunk } from '../../store/types';
import { hasJoinedOrScheduled } from '../permissionRule';
import { waitForServerMemberships } from './sessionEvents';

export const requestPushPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { push, crashReporter }) => {
    try {
      dispatch(permissionChanged(await push.requestPermission()));
    } catch (error) {
      crashReporter.recordError(error, 'requestPushPermission');
    }
  };

/** Reads the permission again on each return to the app, as from the system settings. */
export const trackPushPermission: SyncTask = async context => {
  const { dispatch, getState, services, waitForPromise, waitUntil } = context;
  for (;;) {
    const { wakeCount } = getState().connection;
    dispatch(permissionChanged(await waitForPromise(services.push.getPermission())));
    await waitUntil(state => state.connection.wakeCount !== wakeCount);
  }
};

export const promptForPushPermission: SyncTask = async context => {
  const { dispatch, getState, waitUntil } = context;
  await waitForServerMemberships(context);
  for (;;) {
    const previousMemberships = getState().myAuctions.memberships;
    await waitUntil(state => state.myAuctions.memberships !== previousMemberships);
    const { myAuctions, notifications } = getState();
    if (
      notifications.permission === 'undetermined' &&
      hasJoinedOrScheduled(previousMemberships ?? [], myAuctions.memberships ?? [])
    ) {
      return dispatch(requestPushPermission());
    }
  }
};
