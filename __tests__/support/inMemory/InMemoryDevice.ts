import { setImmediate } from 'node:timers/promises';
import { configureStore } from '@reduxjs/toolkit';
import {
  FakeAppLifecycle,
  FakeNetworkMonitor,
  MemoryStorage,
  RecordingCrashReporter,
  SkewedClock,
} from '../../../dev/fakes/fakeStoreServices';
import { roomApi } from '../../../src/store/api/roomApi';
import { rootApi } from '../../../src/store/api/rootApi';
import { rootReducer } from '../../../src/store/rootReducer';
import { advanceLotsAutomatically } from '../../../src/store/sync/advanceLotsAutomatically';
import { persistHostData, persistUserCache } from '../../../src/store/sync/persistence';
import { resolveStaleBids } from '../../../src/store/sync/resolveStaleBids';
import { sendQueuedOps } from '../../../src/store/sync/sendQueuedOps';
import { startSession } from '../../../src/store/sync/startSession';
import { synchronizeClock } from '../../../src/store/sync/synchronizeClock';
import { createTaskMiddleware } from '../../../src/store/sync/taskMiddleware';
import { InMemoryLink } from './InMemoryLink';

const SYNC_TASKS = {
  advanceLotsAutomatically,
  persistHostData,
  persistUserCache,
  resolveStaleBids,
  sendQueuedOps,
  synchronizeClock,
};

/** The app's reducers, selectors, storage and queue tasks, connected to an InMemoryServer. */
export class InMemoryDevice {
  /** Every op that was ever in this device's queue, in order. */
  enqueuedOpIds = new Set();

  constructor(server, userId, extraTasks) {
    this.tasks = { ...SYNC_TASKS, ...extraTasks };
    this.auctionId = server.state.auction.id;
    this.link = new InMemoryLink(server, userId);
    this.services = {
      appLifecycle: new FakeAppLifecycle(),
      clock: new SkewedClock(),
      crashReporter: new RecordingCrashReporter(),
      firebase: { auth: this.link, firestore: this.link, functions: this.link },
      network: new FakeNetworkMonitor(),
      storage: new MemoryStorage(),
    };
  }

  /** Starts from storage alone. If the app is running, it is killed first. */
  async launchApp() {
    this.stopSession?.();
    this.store = configureStore({
      reducer: rootReducer,
      middleware: getDefaultMiddleware =>
        getDefaultMiddleware({
          thunk: { extraArgument: this.services },
          immutableCheck: false,
          serializableCheck: false,
        })
          .prepend(createTaskMiddleware(this.services, this.tasks))
          .concat(rootApi.middleware),
    });
    this.store.subscribe(() => {
      this.store.getState().opQueue.ops.forEach(op => this.enqueuedOpIds.add(op.id));
    });
    this.stopSession = this.store.dispatch(startSession());
    await setImmediate();
    this.store.dispatch(roomApi.endpoints.watchAuction.initiate(this.auctionId));
    await setImmediate();
  }

  async setConnected(isConnected) {
    this.link.setConnected(isConnected);
    this.services.network.setAvailable(isConnected);
    await setImmediate();
  }

  /** Dispatches `createAction(auctionId, ...parameters)`, and lets the tasks react to it. */
  async runAction(createAction, ...parameters) {
    const result = this.store.dispatch(createAction(this.auctionId, ...parameters));
    await setImmediate();
    return result;
  }

  selectValue(selector) {
    return selector(this.store.getState(), this.auctionId);
  }
}
