import { advanceTimers, openInMemoryRoom } from '../support/inMemory/InMemoryRoom';
import { range } from 'es-toolkit';
import { enqueueOp, enqueueOps } from '../../src/store/actions/enqueueOps';
import { openNextLot } from '../../src/store/actions/liveActions';
import { createDeniedError } from '../../src/store/listeners/subscribeWithRetry';
import { selectAuction } from '../../src/store/selectors/auctionSelectors';
import { selectBidDecision } from '../../src/store/selectors/bidDecision';
import { selectIsDisconnected, selectIsFresh } from '../../src/store/selectors/connectionSelectors';
import { membershipsReceived } from '../../src/store/slices/myAuctionsSlice';
import { monitorConnection } from '../../src/store/sync/monitorConnection';
import { buildBid } from '../support/domainBuilders';

describe('replay', () => {
  test('starts without a delay when the network returns', async () => {
    const { host } = await openInMemoryRoom();
    await host.setConnected(false);
    await host.runAction(openNextLot);

    await host.setConnected(true);

    expect(host.link.requests).toHaveLength(1);
  });

  test('starts without a delay when the app comes to the foreground', async () => {
    const { host } = await openInMemoryRoom();
    await host.runAction(openNextLot);
    host.link.deliverRequest('requestLost');
    await advanceTimers(0);

    host.services.appLifecycle.setForeground(true);
    await advanceTimers(0);

    expect(host.link.requests).toHaveLength(1);
  });

  test('is retried within 2 s however many requests have failed', async () => {
    const { host } = await openInMemoryRoom();
    await host.runAction(openNextLot);

    for (let failureCount = 0; failureCount < 10; failureCount += 1) {
      host.link.deliverRequest('requestLost');
      await advanceTimers(2000);
    }

    expect(host.store.getState().opQueue.ops).toMatchObject([{ attempts: 10 }]);
  });

  test('sends a long queue in batches of 250', async () => {
    const { room, server, host } = await openInMemoryRoom();
    const handleRequest = jest.spyOn(server, 'handleRequest');
    const requests = range(600).map(budget => ({
      type: 'updateTeam',
      teamId: 'team-1',
      changes: { budget },
    }));

    await host.runAction(enqueueOps, requests);
    await room.flushNetwork();

    expect(handleRequest.mock.calls.map(([, batch]) => batch.ops.length)).toEqual([250, 250, 100]);
  });
});

describe('the connection state', () => {
  test('is disconnected within 10 s of an unanswered request', async () => {
    const { host } = await openInMemoryRoom();
    await host.runAction(openNextLot);

    await advanceTimers(9999);

    expect(host.selectValue(selectIsDisconnected)).toBe(true);
  });

  test('is not fresh after the network returns until a snapshot arrives', async () => {
    const { room } = await openInMemoryRoom();
    const bidder = await room.addDevice('bidder');
    await bidder.setConnected(false);

    await bidder.setConnected(true);

    expect(bidder.selectValue(selectIsFresh)).toBe(false);
  });
});

describe('the connection monitor', () => {
  const deviceOptions = { extraTasks: { monitorConnection } };

  async function stallNetwork(durationSec) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) await advanceTimers(1000);
  }

  test('reports a stalled connection within 10 s', async () => {
    const { host } = await openInMemoryRoom({}, deviceOptions);

    await stallNetwork(10);

    expect(host.selectValue(selectIsDisconnected)).toBe(true);
  });

  test('keeps an idle stream whose probes are answered', async () => {
    const { room, host } = await openInMemoryRoom({}, deviceOptions);

    await room.advanceTime(30_000);

    expect(host.link.streamRestartCount).toBe(0);
  });

  test('restarts the stream without a delay when the network returns', async () => {
    const { host } = await openInMemoryRoom({}, deviceOptions);
    await host.setConnected(false);
    await stallNetwork(60);

    await host.setConnected(true);

    expect(host.link.streamRestartCount).toBe(1);
  });

  test('lets a slow download of 5,000 lots run on after the first restart', async () => {
    const { server, host } = await openInMemoryRoom(
      { lots: range(5000).map(() => ({})) },
      deviceOptions,
    );
    const { auction, participants } = server.state;
    host.store.dispatch(membershipsReceived([{ auction, participant: participants.host }]));
    await host.setConnected(false);
    await host.setConnected(true);

    await stallNetwork(45);

    expect(host.link.streamRestartCount).toBe(1);
  });
});

describe('a listener', () => {
  test('that fails again waits twice as long before the next attempt', async () => {
    const { host } = await openInMemoryRoom();
    const subscribeToAuction = jest.spyOn(host.link, 'subscribeToAuction');
    host.link.observer.onError(new Error('code=internal'));
    await advanceTimers(1000);
    host.link.observer.onError(new Error('code=internal'));

    await advanceTimers(1999);
    const earlyAttemptCount = subscribeToAuction.mock.calls.length;
    await advanceTimers(1);

    expect([earlyAttemptCount, subscribeToAuction.mock.calls.length]).toEqual([1, 2]);
  });

  test('that is denied releases the ops that the server had acknowledged', async () => {
    const { host } = await openInMemoryRoom();
    await host.runAction(enqueueOp, { type: 'cancel' });
    host.link.deliverRequest();
    await advanceTimers(0);

    host.link.observer.onError(createDeniedError('auctionId=auction-1 is deleted'));

    expect(host.store.getState().opQueue.ops).toEqual([]);
  });
});

test.each([
  [{ id: 'bid-1', amount: 110 }, 'accepted'],
  [{ id: 'bid-2', amount: 110 }, 'outbid'],
  [{ id: 'bid-2', amount: 120 }, null],
])(
  'outside the recent bids, the bid %j takes the decision %s from the top bid',
  async (fields, expectedDecision) => {
    const { room, server } = await openInMemoryRoom({
      openLotId: 'lot-1',
      bids: [{ teamId: 'team-2', amount: 110 }],
    });
    server.state = { ...server.state, bids: {} };

    const bidder = await room.addDevice('bidder');

    expect(selectBidDecision(bidder.store.getState(), buildBid(fields))).toBe(expectedDecision);
  },
);

describe('a bid whose trigger failed', () => {
  test("is decided at the request of the host's device", async () => {
    const { room, server } = await openInMemoryRoom({ openLotId: 'lot-1' });
    server.isTriggerFailing = true;

    server.receiveBid({ id: 'bid-1' });
    await room.advanceTime(3500);

    expect(server.state.bids['bid-1'].state).toBe('accepted');
  });

  test('stops leading on other devices while it stays undecided', async () => {
    const { room, server, host } = await openInMemoryRoom({ openLotId: 'lot-1' });
    const spectator = await room.addDevice('spectator');
    await host.setConnected(false);
    server.isTriggerFailing = true;
    server.receiveBid({ amount: 100 });
    await room.flushNetwork();
    const predictedAmount = spectator.selectValue(selectAuction).topBid.amount;

    await room.advanceTime(3500);

    expect([predictedAmount, spectator.selectValue(selectAuction).topBid]).toEqual([100, null]);
  });
});
