import { Mutex } from 'async-mutex';
import { onAuthStateChanged } from 'firebase/auth';
import { rootApi } from '../api/rootApi';
import { generateId } from '../ids';
import { networkChanged, reconnectRequested } from '../slices/connectionSlice';
import { storageFailed } from '../slices/opQueueSlice';
import { sessionEnded, sessionStarted } from '../slices/sessionSlice';
import { readOpQueue, type StoredOpQueue } from '../storage/opQueueStorage';
import { deviceRecordSchema, userCacheSchema, type UserCache } from '../storage/storedSchemas';
import { DEVICE_KEY, getUserCacheKey, readValue, writeValues } from '../storage/versionedStorage';
import type { AppThunk } from '../types';

const EMPTY_USER_CACHE: UserCache = { profile: null, memberships: null, clockOffsetMs: 0 };
const EMPTY_QUEUE: StoredOpQueue = { ops: [], failedOps: [] };

/** Connects the store to the network state and to Firebase Auth. Returns the stop function. */
export const startSession = (): AppThunk<() => void> => (dispatch, getState, services) => {
  const { storage } = services;
  const mutex = new Mutex();
  let deviceId = generateId(services);
  let isStopped = false;

  function reportError(error: unknown): undefined {
    services.crashReporter.recordError(error, 'startSession');
  }

  function endSession() {
    const hadUser = getState().session.userId !== null;
    dispatch(sessionEnded());
    if (hadUser) dispatch(rootApi.util.resetApiState());
  }

  async function restoreUser(userId: string) {
    const [cache = EMPTY_USER_CACHE, queue] = await Promise.all([
      readValue(storage, getUserCacheKey(userId), userCacheSchema).catch(reportError),
      readOpQueue(storage, userId).catch(reportError),
    ]);
    if (isStopped) return;
    const queueId = generateId(services);
    dispatch(sessionStarted({ ...cache, ...(queue ?? EMPTY_QUEUE), userId, deviceId, queueId }));
    if (!queue) dispatch(storageFailed('readOpQueue'));
  }

  // On a stalled connection Auth reports its user only after a long timeout; this does not wait.
  async function restoreLastUser() {
    const device = await readValue(storage, DEVICE_KEY, deviceRecordSchema);
    deviceId = device?.deviceId ?? deviceId;
    if (device?.lastUserId) await restoreUser(device.lastUserId);
  }

  async function switchUser(userId: string | null) {
    const currentUserId = getState().session.userId;
    if (!userId || (currentUserId && currentUserId !== userId)) endSession();
    if (userId && userId !== currentUserId) await restoreUser(userId);
    await writeValues(storage, { [DEVICE_KEY]: { deviceId, lastUserId: userId } });
  }

  mutex.runExclusive(restoreLastUser).catch(reportError);
  const unsubscribeFunctions = [
    services.network.subscribeToNetwork(isAvailable => dispatch(networkChanged(isAvailable))),
    services.appLifecycle.subscribeToForeground(() => dispatch(reconnectRequested())),
    onAuthStateChanged(services.firebase.auth, user => {
      mutex.runExclusive(() => switchUser(user?.uid ?? null)).catch(reportError);
    }),
  ];

  return () => {
    isStopped = true;
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    endSession();
  };
};
