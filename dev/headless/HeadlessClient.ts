import pTimeout from 'p-timeout';
import { getOpenLot, sortByOrder, type AuctionState } from '../../domain/auctionState';
import type { RefusalReason } from '../../domain/refusals';
import type { Bid } from '../../domain/schemas/bid';
import type { Lot } from '../../domain/schemas/lot';
import type { HostAction } from '../../src/store/actions/enqueueOps';
import { bidsApi } from '../../src/store/api/bidsApi';
import { getFailureReason } from '../../src/store/api/requests';
import { roomApi } from '../../src/store/api/roomApi';
import { sessionApi } from '../../src/store/api/sessionApi';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { selectIsFresh } from '../../src/store/selectors/connectionSelectors';
import {
  selectConfirmedState,
  selectUnconfirmedOps,
} from '../../src/store/selectors/opQueueSelectors';
import { selectOptimisticState } from '../../src/store/selectors/optimisticState';
import { startSession } from '../../src/store/sync/startSession';
import type { RootState } from '../../src/store/types';
import { closeEmulatorClient } from '../emulators/emulatorClient';
import type { TestAccount } from '../fixtures/testAccounts';
import { createHeadlessServices, type HeadlessServices } from './headlessServices';

const WAIT_TIMEOUT_MS = 30_000;
/** A long queue gets longer to sync. */
const SYNC_TIMEOUT_MS_PER_OP = 100;

/** The app's own store without its screens, for tests, simulations and benchmarks. */
export class HeadlessClient {
  readonly services: HeadlessServices;
  store: AppStore;
  private stopSession: () => void;

  constructor(services: HeadlessServices) {
    this.services = services;
    this.store = createAppStore(services);
    this.stopSession = this.store.dispatch(startSession());
  }

  /** A new device on which `account` has signed in, and has opened `auctionId` if one is given. */
  static async connectAccount(account: TestAccount, auctionId?: string): Promise<HeadlessClient> {
    const client = new HeadlessClient(createHeadlessServices(account));
    await client.signIn();
    if (auctionId) await client.openAuction(auctionId);
    return client;
  }

  async signIn(): Promise<void> {
    await this.store.dispatch(sessionApi.endpoints.signIn.initiate('google')).unwrap();
    await this.waitUntil(state => state.session.profile !== null);
  }

  /** Discards everything in memory, as when the app is killed, and starts from storage. */
  async restartStore(): Promise<void> {
    this.stopSession();
    this.store = createAppStore(this.services);
    this.stopSession = this.store.dispatch(startSession());
    await this.waitUntil(state => state.session.status !== 'restoring');
  }

  async closeClient(): Promise<void> {
    this.stopSession();
    await closeEmulatorClient(this.services.firebase);
  }

  /** Subscribes as a screen of the auction does. */
  watchAuction(auctionId: string): void {
    this.store.dispatch(roomApi.endpoints.watchAuction.initiate(auctionId));
  }

  async openAuction(auctionId: string): Promise<void> {
    this.watchAuction(auctionId);
    await this.waitUntilSynced(auctionId);
  }

  /** The state that this device's screens would show. */
  getAuctionState(auctionId: string): AuctionState {
    const auctionState = selectOptimisticState(this.store.getState(), auctionId);
    if (!auctionState) throw new Error(`auctionId=${auctionId} is not loaded`);
    return auctionState;
  }

  /** Every lot in order, loaded as the lists of a bidder or a spectator load them. */
  async loadLots(auctionId: string): Promise<Lot[]> {
    const { watchLots } = roomApi.endpoints;
    const argument = { auctionId, filter: {} };
    const selectLots = (state: RootState) => watchLots.select(argument)(state).data?.value;
    const subscription = this.store.dispatch(watchLots.initiate(argument));
    await this.waitUntil(state => selectLots(state) !== undefined);
    subscription.unsubscribe();
    return sortByOrder(selectLots(this.store.getState()) ?? {});
  }

  /** Turns the network off, and waits until the store has closed its Firestore stream. */
  async disconnectNetwork(): Promise<void> {
    this.services.network.setAvailable(false);
    await this.waitUntil(state => !state.connection.isServerResponding);
  }

  /** Dispatches `action`, and throws if the device refuses it. */
  runHostAction(action: HostAction): void {
    const result = this.store.dispatch(action);
    if (!result.ok) throw new Error(`host action refused: reason=${result.reason}`);
  }

  /** Bids on the open lot and resolves to the server's decision. */
  async placeBid(
    auctionId: string,
    amount: number,
    kind: Bid['kind'] = 'bid',
  ): Promise<'accepted' | RefusalReason> {
    const lot = getOpenLot(this.getAuctionState(auctionId).auction);
    if (!lot) return 'lot not open';
    const bid = { auctionId, lotId: lot.id, round: lot.round, kind, amount };
    const { error } = await this.store.dispatch(
      bidsApi.endpoints.placeBid.initiate(bid, { track: false }),
    );
    return error ? getFailureReason(error) : 'accepted';
  }

  async waitUntil(
    predicate: (state: RootState) => boolean,
    timeoutMs = WAIT_TIMEOUT_MS,
  ): Promise<void> {
    const { store } = this;
    // Created here, so that its stack trace names the caller.
    const timeoutError = new Error(`store condition not met within timeoutMs=${timeoutMs}`);
    let unsubscribe: (() => void) | undefined;
    const condition = new Promise<void>(resolve => {
      const checkState = () => predicate(store.getState()) && resolve();
      unsubscribe = store.subscribe(checkState);
      checkState();
    });
    await pTimeout(condition, { milliseconds: timeoutMs, message: timeoutError }).finally(
      unsubscribe,
    );
  }

  waitForAuction(
    auctionId: string,
    predicate: (auctionState: AuctionState) => boolean,
  ): Promise<void> {
    return this.waitUntil(state => {
      const auctionState = selectOptimisticState(state, auctionId);
      return auctionState !== null && predicate(auctionState);
    });
  }

  /** Like `waitForAuction`, without the effect of pending bids and queued ops. */
  waitForConfirmedState(
    auctionId: string,
    predicate: (auctionState: AuctionState) => boolean,
  ): Promise<void> {
    return this.waitUntil(state => {
      const auctionState = selectConfirmedState(state, auctionId);
      return auctionState !== null && predicate(auctionState);
    });
  }

  /** Waits for a current snapshot that includes every op of this device. */
  waitUntilSynced(auctionId: string, timeoutMs = WAIT_TIMEOUT_MS): Promise<void> {
    const opCount = selectUnconfirmedOps(this.store.getState(), auctionId).length;
    return this.waitUntil(
      state =>
        selectIsFresh(state, auctionId) && selectUnconfirmedOps(state, auctionId).length === 0,
      timeoutMs + opCount * SYNC_TIMEOUT_MS_PER_OP,
    );
  }
}
