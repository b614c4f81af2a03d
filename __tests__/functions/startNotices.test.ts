import { mergeDocument, readCollection } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { createMessageInbox } from '../../src/services/messageInbox';
import { callFunction, connectFirebase } from '../support/callables';
import { registerCleanup } from '../support/cleanup';

const MINUTE_MS = 60_000;
/** No other test file schedules an auction near this time. */
const START_TIME = Date.UTC(2100, 0, 1);

async function seedSpectator(status = 'scheduled') {
  const user = await seedUser();
  const settings = { scheduledAt: START_TIME };
  return { ...user, ...(await seedAuction({ status, settings, spectators: [user] })) };
}

function runStartNotices(now) {
  return callFunction(null, 'runStartNotices', { now });
}

async function readNoticeKinds(user) {
  return (await readCollection(`users/${user.id}/notifications`)).map(notice => notice.kind);
}

test.each([
  [16, []],
  [15, ['startsSoon']],
  [0, ['startsNow']],
])('%i minutes before the start, issues %j', async (minuteCount, expectedKinds) => {
  const user = await seedSpectator();

  await runStartNotices(START_TIME - minuteCount * MINUTE_MS);

  expect(await readNoticeKinds(user)).toEqual(expectedKinds);
});

test('concurrent and later runs do not issue a notice again', async () => {
  const { auctionId } = await seedSpectator();

  await Promise.all([runStartNotices(START_TIME), runStartNotices(START_TIME)]);
  await runStartNotices(START_TIME + MINUTE_MS);

  expect(await readCollection(`auctions/${auctionId}/issuedNotices`)).toMatchObject([
    { issuedAt: START_TIME },
  ]);
});

test('issues no notice to a user who turned the toggle off', async () => {
  const user = await seedSpectator();
  await mergeDocument(`users/${user.id}`, { notifyStart: false });

  await runStartNotices(START_TIME);

  expect(await readNoticeKinds(user)).toEqual([]);
});

test.each(['live', 'cancelled'])('issues no notice for a %s auction', async status => {
  const user = await seedSpectator(status);

  await runStartNotices(START_TIME);

  expect(await readNoticeKinds(user)).toEqual([]);
});

test("an issued notice reaches onMessage on the user's device", async () => {
  const user = await seedSpectator();
  const inbox = createMessageInbox(await connectFirebase(user));
  const messageId = new Promise((resolve, reject) =>
    registerCleanup(inbox.onMessage(resolve, reject)),
  );

  await runStartNotices(START_TIME);

  expect(await messageId).toBe(`${user.auctionId}_${START_TIME}_startsNow`);
});
