import './mockFirebase';
import { setImmediate } from 'node:timers/promises';
import { buildAuctionState, FIXTURE_TIME } from '../../../dev/fixtures/auctionFixtures';
import { InMemoryDevice } from './InMemoryDevice';
import { InMemoryServer } from './InMemoryServer';

const TIME_STEP_MS = 100;

/** An auction and its devices on fake timers, without the emulators. */
class InMemoryRoom {
  devices = [];

  constructor(state) {
    this.server = new InMemoryServer(state);
  }

  async addDevice(userId, { skewMs = 0, extraTasks = {} } = {}) {
    const device = new InMemoryDevice(this.server, userId, extraTasks);
    device.services.clock.skewMs = skewMs;
    this.devices.push(device);
    await device.launchApp();
    await this.flushNetwork();
    return device;
  }

  /** Runs the trigger, and delivers the requests and snapshots of connected devices. */
  async flushNetwork() {
    do {
      this.server.runTrigger();
      for (const { link } of this.devices) {
        if (link.isConnected) link.deliverRequest();
        link.deliverSnapshot();
      }
      await setImmediate();
    } while (this.devices.some(({ link }) => link.hasTraffic()));
  }

  /** Lets time pass on a working network. */
  async advanceTime(durationMs) {
    await this.flushNetwork();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
      await advanceTimers(TIME_STEP_MS);
      await this.flushNetwork();
    }
  }
}

/** Lets time pass while nothing crosses the network. */
export async function advanceTimers(durationMs) {
  await setImmediate();
  jest.advanceTimersByTime(durationMs);
  await setImmediate();
}

/** Starts the auction of `fixture` at FIXTURE_TIME, with the host's device connected. */
export async function openInMemoryRoom(fixture = {}, hostOptions = {}) {
  jest.useFakeTimers({
    now: FIXTURE_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const room = new InMemoryRoom(buildAuctionState(fixture));
  return { room, server: room.server, host: await room.addDevice('host', hostOptions) };
}
