import { openInMemoryRoom } from '../support/inMemory/InMemoryRoom';
import { describeRejectionGroup } from '../../src/components/Sync/rejectionWording';
import { dismissRejections } from '../../src/store/actions/dismissRejections';
import { enqueueOp } from '../../src/store/actions/enqueueOps';
import {
  assignLot,
  closeOpenLot,
  finishAuction,
  openLot,
  openNextLot,
  placeBidForTeam,
  undoTopBid,
} from '../../src/store/actions/liveActions';
import { addTeams } from '../../src/store/actions/setupActions';
import { selectTeams } from '../../src/store/selectors/auctionSelectors';
import { selectOptimisticState } from '../../src/store/selectors/optimisticState';
import { selectRejectionGroups } from '../../src/store/selectors/rejectionSelectors';

/** Harbour Hawks (team-1) lead Metro Mavericks (team-2) for Arjun Mehta (lot-1). */
const OPEN_LOT = { openLotId: 'lot-1', bids: [{ teamId: 'team-1', amount: 100 }] };
const UNSEEN_BID = { teamId: 'team-2', amount: 130 };

async function openRoomWithOfflineHost(fixture = OPEN_LOT) {
  const { room, server, host } = await openInMemoryRoom(fixture);
  await host.setConnected(false);
  async function reconnectHost() {
    await room.flushNetwork();
    await host.setConnected(true);
    await room.flushNetwork();
  }
  return { room, server, host, reconnectHost };
}

/** The host sold lot-1 offline and opened lot-2, while UNSEEN_BID reached the server. */
async function openRoomWithOvertakenSale() {
  const { room, server, host, reconnectHost } = await openRoomWithOfflineHost();
  server.receiveBid(UNSEEN_BID);
  await host.runAction(closeOpenLot, 'sold');
  await host.runAction(openNextLot);
  await reconnectHost();
  return { room, server, host };
}

function listRejectionTexts(host) {
  const state = host.selectValue(selectOptimisticState);
  return host.selectValue(selectRejectionGroups).map(group => describeRejectionGroup(group, state));
}

function listSentences(host) {
  return listRejectionTexts(host).map(({ outcome, cause }) => `${outcome}: ${cause}`);
}

describe('on replay', () => {
  test('a sale without a conflict is applied and not listed', async () => {
    const { server, host, reconnectHost } = await openRoomWithOfflineHost();
    await host.runAction(closeOpenLot, 'sold');

    await reconnectHost();

    expect(server.state.lots['lot-1']).toMatchObject({ soldToTeamId: 'team-1', soldPrice: 100 });
    expect(listSentences(host)).toEqual([]);
  });

  test('a bid for a team that is now too low is listed', async () => {
    const { server, host, reconnectHost } = await openRoomWithOfflineHost({ openLotId: 'lot-1' });
    await host.runAction(placeBidForTeam, { teamId: 'team-1', kind: 'bid', amount: 110 });
    server.receiveBid(UNSEEN_BID);

    await reconnectHost();

    expect(listSentences(host)).toEqual([
      'Arjun Mehta is still open: the bid you entered for Harbour Hawks had been outbid',
    ]);
  });

  test('an undo of a bid that no longer leads is listed', async () => {
    const { server, host, reconnectHost } = await openRoomWithOfflineHost();
    await host.runAction(undoTopBid);
    server.receiveBid(UNSEEN_BID);

    await reconnectHost();

    expect(listSentences(host)).toEqual([
      'Arjun Mehta is still open: the bid you undid no longer led',
    ]);
  });

  test.each(['sold', 'unsold'])(
    'a close as %s over an unseen bid leaves the lot open',
    async trigger => {
      const { server, host, reconnectHost } = await openRoomWithOfflineHost();
      await host.runAction(closeOpenLot, trigger);
      server.receiveBid(UNSEEN_BID);

      await reconnectHost();

      expect(listSentences(host)).toEqual([
        'Arjun Mehta is still open: another bid arrived while you were offline',
      ]);
    },
  );

  test('a lot whose time ran out offline goes to the unseen bid', async () => {
    const { room, server, host, reconnectHost } = await openRoomWithOfflineHost({
      ...OPEN_LOT,
      settings: { timerSec: 10 },
    });
    server.receiveBid(UNSEEN_BID);
    await room.advanceTime(15_000);

    await reconnectHost();
    await room.advanceTime(1000);

    expect(listSentences(host)).toEqual([
      'Arjun Mehta went to Metro Mavericks for 130: their bid arrived while you were offline',
    ]);
  });

  test('an assignment above the unseen bid stands', async () => {
    const { server, host, reconnectHost } = await openRoomWithOfflineHost();
    await host.runAction(assignLot, { id: 'lot-1', round: 1 }, { teamId: 'team-1', price: 140 });
    server.receiveBid(UNSEEN_BID);

    await reconnectHost();

    expect(server.state.lots['lot-1']).toMatchObject({ soldToTeamId: 'team-1', soldPrice: 140 });
  });

  test('a sale that the buyer can no longer afford returns the lot to the pool', async () => {
    const { room, host, reconnectHost } = await openRoomWithOfflineHost();
    await host.runAction(placeBidForTeam, { teamId: 'team-2', kind: 'bid', amount: 500 });
    await host.runAction(closeOpenLot, 'sold');
    const tablet = await room.addDevice('host');
    await tablet.runAction(enqueueOp, {
      type: 'updateTeam',
      teamId: 'team-2',
      changes: { budget: 400 },
    });

    await reconnectHost();

    expect(listSentences(host)).toEqual([
      'Arjun Mehta is back in the pool: Metro Mavericks could not afford 500',
    ]);
  });

  test('Next lot closes the previous lot to its top bid and still applies', async () => {
    const { server } = await openRoomWithOvertakenSale();

    expect(server.state.lots['lot-1']).toMatchObject({ soldToTeamId: 'team-2', soldPrice: 130 });
    expect(server.state.auction.currentLotId).toBe('lot-2');
  });

  test("Next lot is listed if the host's other device has another lot open", async () => {
    const { room, host, reconnectHost } = await openRoomWithOfflineHost({});
    await host.runAction(openNextLot);
    await host.runAction(closeOpenLot, 'unsold');
    const tablet = await room.addDevice('host');
    await tablet.runAction(openLot, { id: 'lot-3', round: 1 });

    await reconnectHost();

    expect(listSentences(host)).toEqual([
      'Arjun Mehta is still in the pool: another player is still open',
    ]);
  });
});

describe('the list of rejected ops', () => {
  test('tells a rejected close and the forced close of its lot as one entry', async () => {
    const { host } = await openRoomWithOvertakenSale();

    expect(listRejectionTexts(host)).toMatchObject([
      {
        outcome: 'Arjun Mehta went to Metro Mavericks for 130',
        cause: 'their bid arrived while you were offline',
        attempts: [{ title: 'Sold Arjun Mehta', detail: 'To Harbour Hawks for 100' }],
      },
    ]);
  });

  test('follows a correction of the sale', async () => {
    const { host } = await openRoomWithOvertakenSale();

    await host.runAction(enqueueOp, {
      type: 'correctSale',
      lotId: 'lot-1',
      round: 1,
      teamId: 'team-1',
      price: 100,
    });

    expect(listSentences(host)).toEqual([
      'Arjun Mehta went to Harbour Hawks for 100: this now matches what you entered',
    ]);
  });

  test('groups other changes by their reason', async () => {
    const { room, host, reconnectHost } = await openRoomWithOfflineHost();
    await host.runAction(addTeams, [{ name: 'Valley Vipers' }]);
    await host.runAction(enqueueOp, { type: 'pause' });
    const tablet = await room.addDevice('host');
    await tablet.runAction(enqueueOp, { type: 'cancel' });

    await reconnectHost();

    expect(listSentences(host)).toEqual([
      '2 changes could not be saved: the auction had already ended',
    ]);
  });

  test('survives an offline restart', async () => {
    const { host } = await openRoomWithOvertakenSale();
    await host.setConnected(false);

    await host.launchApp();

    expect(listSentences(host)).toHaveLength(1);
  });

  test('is dismissed at once while offline', async () => {
    const { host } = await openRoomWithOvertakenSale();
    await host.setConnected(false);

    host.store.dispatch(dismissRejections(host.selectValue(selectRejectionGroups)));

    expect(listSentences(host)).toEqual([]);
  });

  test("is dismissed on the host's other device too", async () => {
    const { room, host } = await openRoomWithOvertakenSale();
    const tablet = await room.addDevice('host');

    host.store.dispatch(dismissRejections(host.selectValue(selectRejectionGroups)));
    await room.flushNetwork();

    expect(listSentences(tablet)).toEqual([]);
  });
});

describe('while connected', () => {
  test('Sold waits for a pending bid', async () => {
    const { server, host } = await openInMemoryRoom(OPEN_LOT);
    server.receiveBid(UNSEEN_BID);
    host.link.deliverSnapshot();

    expect(await host.runAction(closeOpenLot, 'sold')).toEqual({
      ok: false,
      reason: 'bids pending',
    });
  });

  test.each([
    ['Next lot', openNextLot],
    ['Finish', finishAuction],
  ])('%s waits for the close to be confirmed', async (_label, createAction) => {
    const { host } = await openInMemoryRoom(OPEN_LOT);
    await host.runAction(closeOpenLot, 'sold');

    expect(await host.runAction(createAction)).toEqual({ ok: false, reason: 'close unconfirmed' });
  });

  test('a bid that overtakes Sold is not blamed on being offline', async () => {
    const { room, server, host } = await openInMemoryRoom(OPEN_LOT);
    await host.runAction(closeOpenLot, 'sold');

    server.receiveBid(UNSEEN_BID);
    await room.flushNetwork();

    expect(listSentences(host)).toEqual([
      'Arjun Mehta is still open: another bid arrived before your change did',
    ]);
  });

  test('a second tap on Start is refused on the device', async () => {
    const { host } = await openInMemoryRoom({ status: 'draft' });
    await host.runAction(enqueueOp, { type: 'start' });

    expect(await host.runAction(enqueueOp, { type: 'start' })).toEqual({
      ok: false,
      reason: 'auction already started',
    });
  });
});

describe('while offline', () => {
  test('Start is refused', async () => {
    const { host } = await openRoomWithOfflineHost({ status: 'draft' });

    expect(await host.runAction(enqueueOp, { type: 'start' })).toEqual({
      ok: false,
      reason: 'offline',
    });
  });

  test('a new team cannot buy', async () => {
    const { host } = await openRoomWithOfflineHost();
    await host.runAction(addTeams, [{ name: 'Valley Vipers' }]);
    const bid = { teamId: host.selectValue(selectTeams).at(-1).id, kind: 'bid', amount: 110 };

    expect(await host.runAction(placeBidForTeam, bid)).toEqual({
      ok: false,
      reason: 'team unconfirmed',
    });
  });
});
