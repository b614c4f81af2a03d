import { setImmediate as flushPromises } from 'node:timers/promises';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { createHeadlessServices } from '../../dev/headless/headlessServices';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { enqueueOp } from '../../src/store/actions/enqueueOps';
import { openNextLot, placeBidForTeam } from '../../src/store/actions/liveActions';
import { membershipApi } from '../../src/store/api/membershipApi';
import { sessionApi } from '../../src/store/api/sessionApi';
import { clockOffsetMeasured } from '../../src/store/slices/connectionSlice';
import { preferencesChanged } from '../../src/store/slices/preferencesSlice';
import { connectClient } from '../support/clients';

const START_TIME = Date.now() + 24 * millisecondsInHour;

/** Waits for a state, and then for the tasks that react to it, which use only in-memory fakes. */
async function waitForTasks(client, predicate = () => true) {
  await client.waitUntil(predicate);
  await flushPromises();
}

async function connectDevice(user, { permission = 'granted', skewMs = 0 } = {}) {
  const services = createHeadlessServices(user);
  services.push.permission = permission;
  services.clock.skewMs = skewMs;
  const client = await connectClient(user, undefined, services);
  await waitForTasks(client, state => state.myAuctions.memberships !== null);
  return { client, push: services.push };
}

async function connectScheduledHost({ scheduledAt = START_TIME, ...deviceOptions } = {}) {
  const host = await seedUser({ plan: 'pro' });
  const { auctionId } = await seedAuction({ host, status: 'scheduled', settings: { scheduledAt } });
  return { auctionId, ...(await connectDevice(host, deviceOptions)) };
}

/** The scheduled times, in minutes from START_TIME on the device's clock. */
function getReminderMinutes(push) {
  return Array.from(push.scheduledNotifications.values(), ({ fireAt }) =>
    Math.floor((fireAt - START_TIME) / millisecondsInMinute + 0.5),
  );
}

function selectFirstAuction(state) {
  return state.myAuctions.memberships[0].auction;
}

describe('start reminders', () => {
  test('are corrected for a device clock that is an hour fast', async () => {
    const { client, push } = await connectScheduledHost({ skewMs: millisecondsInHour });

    await waitForTasks(client, state => state.connection.clockOffsetMs !== 0);

    expect(getReminderMinutes(push)).toEqual([45, 60]);
  });

  test('follow a reschedule', async () => {
    const { auctionId, client, push } = await connectScheduledHost();
    const scheduledAt = START_TIME + 2 * millisecondsInHour;
    await client.openAuction(auctionId);

    client.runHostAction(
      enqueueOp(auctionId, { type: 'updateSettings', changes: { scheduledAt } }),
    );
    await waitForTasks(client, state => selectFirstAuction(state).scheduledAt === scheduledAt);

    expect(getReminderMinutes(push)).toEqual([105, 120]);
  });

  test('from before a restart are cancelled by the toggle', async () => {
    const { client, push } = await connectScheduledHost();
    await client.restartStore();

    client.store.dispatch(preferencesChanged({ notifyStart: false }));
    await waitForTasks(client, state => state.myAuctions.memberships !== null);

    expect(getReminderMinutes(push)).toEqual([]);
  });

  test('are cancelled by signing out', async () => {
    const { client, push } = await connectScheduledHost();

    client.store.dispatch(sessionApi.endpoints.signOut.initiate());
    await waitForTasks(client, state => state.session.status === 'signedOut');

    expect(getReminderMinutes(push)).toEqual([]);
  });

  test('are not cancelled by closing the app', async () => {
    const { client, push } = await connectScheduledHost();
    const cancelAll = jest.spyOn(push, 'cancelAll');

    await client.restartStore();
    await waitForTasks(client);

    expect(cancelAll).not.toHaveBeenCalled();
  });
});

describe("the server's start notice", () => {
  test('is ignored by a device that scheduled the same reminder', async () => {
    const { auctionId, client, push } = await connectScheduledHost();

    client.store.dispatch(clockOffsetMeasured(START_TIME - Date.now()));
    push.fireMessage(`${auctionId}_${START_TIME}_startsNow`);
    await waitForTasks(client);

    expect(push.displayedNotifications).toEqual([]);
  });

  test('is displayed once by any other device, also across a restart', async () => {
    const scheduledAt = Date.now();
    const { auctionId, client, push } = await connectScheduledHost({ scheduledAt });

    push.fireMessage(`${auctionId}_${scheduledAt}_startsNow`);
    await waitForTasks(client);
    await client.restartStore();
    await waitForTasks(client, state => state.notifications.receivedNoticeIds.length > 0);

    expect(push.displayedNotifications).toMatchObject([
      { auctionId, title: "It's time for Office Premier League" },
    ]);
  });
});

describe('live alerts', () => {
  /** Opens a lot whose final moments begin 2 s later, and enters a key bid for team 2. */
  async function enterKeyBid(bidderPreferences) {
    const [hostUser, owner] = [await seedUser({ plan: 'pro' }), await seedUser()];
    const { auctionId } = await seedAuction({
      host: hostUser,
      settings: { timerSec: 12 },
      teams: [{ owner }, {}],
    });
    const [host, bidder] = [await connectDevice(hostUser), await connectDevice(owner)];
    if (bidderPreferences) bidder.client.store.dispatch(preferencesChanged(bidderPreferences));
    await host.client.openAuction(auctionId);

    host.client.runHostAction(openNextLot(auctionId));
    host.client.runHostAction(
      placeBidForTeam(auctionId, { teamId: 'team-2', kind: 'bid', amount: 200 }),
    );
    return { host, bidder };
  }

  function waitForNotification(push) {
    return new Promise(resolve =>
      jest.spyOn(push, 'schedule').mockImplementation(async notification => resolve(notification)),
    );
  }

  test("a rival's key bid is displayed", async () => {
    const { bidder } = await enterKeyBid();

    expect(await waitForNotification(bidder.push)).toMatchObject({ kind: 'keyBid' });
  });

  test('with key bids off, the first alert is for the final moments', async () => {
    const { bidder } = await enterKeyBid({ notifyKeyBids: false });

    expect(await waitForNotification(bidder.push)).toMatchObject({ kind: 'finalMoments' });
  });

  test('the host gets no alert for a bid that they entered', async () => {
    const { host } = await enterKeyBid();

    await waitForTasks(host.client, state => selectFirstAuction(state).topBid !== null);

    expect(host.push.displayedNotifications.map(({ kind }) => kind)).not.toContain('keyBid');
  });
});

describe('the permission', () => {
  test('is not requested at launch', async () => {
    const { push } = await connectScheduledHost({ permission: 'undetermined' });

    expect(push.permissionRequestCount).toBe(0);
  });

  test('is requested after joining, and the reminders follow', async () => {
    const { code } = await seedAuction({
      status: 'scheduled',
      settings: { scheduledAt: START_TIME },
    });
    const { client, push } = await connectDevice(await seedUser(), { permission: 'undetermined' });

    client.store.dispatch(
      membershipApi.endpoints.joinAuction.initiate({ code, choice: { kind: 'watch' } }),
    );
    await waitForTasks(client, state => state.notifications.permission === 'granted');

    expect(getReminderMinutes(push)).toEqual([-15, 0]);
  });
});
