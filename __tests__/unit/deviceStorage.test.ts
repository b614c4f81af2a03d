import { advanceTimers, openInMemoryRoom } from '../support/inMemory/InMemoryRoom';
import { range } from 'es-toolkit';
import { dismissRejections } from '../../src/store/actions/dismissRejections';
import { closeOpenLot, openNextLot, placeBidForTeam } from '../../src/store/actions/liveActions';
import { selectAuction, selectLots } from '../../src/store/selectors/auctionSelectors';
import { selectStorageFailure } from '../../src/store/selectors/opQueueSelectors';
import { selectOptimisticState } from '../../src/store/selectors/optimisticState';
import { selectFailedOpGroups } from '../../src/store/selectors/rejectionSelectors';
import storageVersion1 from '../support/storageVersion1.json';

function listStoredKeys(device, segment) {
  return [...device.services.storage.entries.keys()].filter(key => key.includes(segment));
}

function failStorageWrites(device) {
  return jest.spyOn(device.services.storage, 'setMany').mockRejectedValue(new Error('code=ENOSPC'));
}

async function openRoomWithQueuedOp() {
  const { room, server, host } = await openInMemoryRoom();
  await host.setConnected(false);
  await host.runAction(openNextLot);
  return { room, server, host };
}

test('an offline restart shows the state that the host last saw', async () => {
  const { host } = await openRoomWithQueuedOp();
  await host.runAction(placeBidForTeam, { teamId: 'team-2', kind: 'bid', amount: 150 });
  await host.runAction(closeOpenLot, 'sold');
  await host.runAction(openNextLot);
  const expectedState = host.selectValue(selectOptimisticState);

  await host.launchApp();

  expect(host.selectValue(selectOptimisticState)).toEqual(expectedState);
});

test('an op that was acknowledged before its snapshot arrived still shows after a restart', async () => {
  const { host } = await openInMemoryRoom();
  await host.runAction(openNextLot);
  host.link.deliverRequest();
  await host.setConnected(false);

  await host.launchApp();

  expect(host.selectValue(selectAuction).currentLotId).toBe('lot-1');
});

describe('a tap', () => {
  test('writes only its own op while offline', async () => {
    const { host } = await openRoomWithQueuedOp();
    const setMany = jest.spyOn(host.services.storage, 'setMany');

    await host.runAction(closeOpenLot, 'unsold');

    const writtenKeys = setMany.mock.calls.flatMap(([entries]) => Object.keys(entries));
    expect(writtenKeys).toEqual([expect.stringContaining('/ops/')]);
  });

  test('rewrites one shard of the lots once confirmed', async () => {
    const { room, host } = await openInMemoryRoom({ lots: range(200).map(() => ({})) });
    const setMany = jest.spyOn(host.services.storage, 'setMany');

    await host.runAction(openNextLot);
    await room.flushNetwork();

    const writtenKeys = setMany.mock.calls.flatMap(([entries]) => Object.keys(entries));
    expect(writtenKeys.filter(key => key.includes('/lots-'))).toHaveLength(1);
    expect(listStoredKeys(host, '/lots-')).toHaveLength(10);
  });
});

describe.each([
  ['is corrupt', '{"formatVersion":1,"da'],
  ['has an unknown format version', '{"formatVersion":99,"data":[]}'],
  ['lacks its content', '{"formatVersion":1,"data":[]}'],
])('a stored value that %s', (_description, storedText) => {
  test('makes the device fetch the auction again and repair its copy', async () => {
    const { room, host } = await openInMemoryRoom();
    host.services.storage.entries.set(listStoredKeys(host, '/lots-')[0], storedText);

    await host.launchApp();
    const auctionBeforeFetch = host.selectValue(selectAuction);
    await room.flushNetwork();
    await host.setConnected(false);
    await host.launchApp();

    expect(auctionBeforeFetch).toBeNull();
    expect(host.selectValue(selectLots)).toHaveLength(3);
  });

  test('turns a queued op into a listed failure that stays in storage', async () => {
    const { host } = await openRoomWithQueuedOp();
    const [opKey] = listStoredKeys(host, '/ops/');
    host.services.storage.entries.set(opKey, storedText);

    await host.launchApp();

    expect(host.selectValue(selectFailedOpGroups)).toMatchObject([
      { rejections: [{ reason: 'invalid op' }] },
    ]);
    expect(host.services.storage.entries.get(opKey)).toBe(storedText);
  });
});

test('dismissing an unreadable op removes it from storage', async () => {
  const { host } = await openRoomWithQueuedOp();
  host.services.storage.entries.set(listStoredKeys(host, '/ops/')[0], 'corrupt');
  await host.launchApp();

  host.store.dispatch(dismissRejections(host.selectValue(selectFailedOpGroups)));
  await advanceTimers(0);

  expect(listStoredKeys(host, '/ops/')).toEqual([]);
});

test('a copy that is being saved as the session ends is not written', async () => {
  const { host } = await openInMemoryRoom();
  const { storage } = host.services;
  storage.entries.clear();
  await host.launchApp();
  jest.spyOn(storage, 'getAllKeys').mockImplementationOnce(async () => {
    host.stopSession();
    return [];
  });

  host.link.deliverSnapshot();
  await advanceTimers(0);

  expect(listStoredKeys(host, '/auctions/')).toEqual([]);
});

describe('a failed read of the queue', () => {
  async function launchWithFailedRead(host) {
    jest.spyOn(host.services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('code=EIO'));
    await host.launchApp();
  }

  test('is shown to the host', async () => {
    const { host } = await openRoomWithQueuedOp();

    await launchWithFailedRead(host);

    expect(host.selectValue(selectStorageFailure)).toBe('read');
  });

  test('leaves the queue for the next launch', async () => {
    const { host } = await openRoomWithQueuedOp();
    await launchWithFailedRead(host);

    await host.launchApp();

    expect(host.selectValue(selectAuction).currentLotId).toBe('lot-1');
  });
});

describe('a failed write', () => {
  test('is shown to the host and reported once', async () => {
    const { room, host } = await openInMemoryRoom();
    failStorageWrites(host);

    await host.runAction(openNextLot);
    await room.advanceTime(5000);

    expect(host.selectValue(selectStorageFailure)).toBe('write');
    expect(host.services.crashReporter.reports).toMatchObject([{ operation: 'writeHostData' }]);
  });

  test('does not keep the op from the server', async () => {
    const { room, server, host } = await openInMemoryRoom();
    failStorageWrites(host);

    await host.runAction(openNextLot);
    await room.flushNetwork();

    expect(server.state.auction.currentLotId).toBe('lot-1');
  });

  test('is retried until the op is stored', async () => {
    const { host } = await openInMemoryRoom();
    await host.setConnected(false);
    const setMany = failStorageWrites(host);
    await host.runAction(openNextLot);

    setMany.mockRestore();
    await advanceTimers(2000);

    expect(listStoredKeys(host, '/ops/')).toHaveLength(1);
    expect(host.selectValue(selectStorageFailure)).toBeNull();
  });
});

// Phones hold this data across an update. If these tests fail, migrate it; keep the fixture as is.
describe('storage of format version 1', () => {
  async function launchFromFixture() {
    const { room, server, host } = await openInMemoryRoom({
      openLotId: 'lot-1',
      bids: [{ teamId: 'team-1', amount: 100 }],
    });
    await host.setConnected(false);
    const { entries } = host.services.storage;
    entries.clear();
    Object.entries(storageVersion1).forEach(([key, value]) =>
      entries.set(key, JSON.stringify(value)),
    );
    await host.launchApp();
    return { room, server, host };
  }

  test('restores the profile, My Auctions and the clock offset', async () => {
    const { host } = await launchFromFixture();

    expect(host.store.getState()).toMatchObject({
      session: { deviceId: 'phone', profile: { displayName: 'Priya Sharma', plan: 'pro' } },
      myAuctions: { memberships: [{ auction: { name: 'Office Premier League' } }] },
      connection: { clockOffsetMs: 250 },
    });
  });

  test('restores the auction with its queued ops applied', async () => {
    const { host } = await launchFromFixture();

    expect(host.selectValue(selectLots).map(lot => lot.status)).toEqual([
      'sold',
      'open',
      'pending',
    ]);
  });

  test('restores a failed op', async () => {
    const { host } = await launchFromFixture();

    expect(host.selectValue(selectFailedOpGroups)).toMatchObject([
      { storedAuction: { name: 'Padel Club Cup' }, rejections: [{ reason: 'auction not found' }] },
    ]);
  });

  test('holds ops that the server accepts', async () => {
    const { room, server, host } = await launchFromFixture();

    await host.setConnected(true);
    await room.flushNetwork();

    expect(server.state.lots['lot-1']).toMatchObject({ soldToTeamId: 'team-2', soldPrice: 150 });
  });
});
