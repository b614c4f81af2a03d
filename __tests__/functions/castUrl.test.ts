import { mergeDocument, readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedCastAuction } from '../../dev/seed/seedCastAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { callFunction, expectRefusal } from '../support/callables';
import { buildAssignOp } from '../support/domainBuilders';

const DAY_MS = 24 * 60 * 60_000;

const readView = token => readDocument(`castViews/${token}`);
const expirePlan = user => mergeDocument(`users/${user.id}`, { planExpiresAt: Date.now() - 1 });
const runCastExpiry = () => callFunction(null, 'runCastExpiry', { now: Date.now() });

async function requestUrl(plan, fixture = {}) {
  const host = await seedUser({ plan });
  const { auctionId } = await seedAuction({ host, ...fixture });
  return callFunction(host, 'issueCastUrl', { auctionId });
}

async function seedExpiredAuction() {
  const auction = await seedCastAuction({ status: 'completed' });
  await mergeDocument(`auctions/${auction.auctionId}`, { endedAt: Date.now() - DAY_MS });
  await mergeDocument(`castViews/${auction.token}`, { expiresAt: Date.now() });
  return auction;
}

describe('issuing', () => {
  test('gives a Pro host a token of 128 bits', async () => {
    expect((await requestUrl('pro')).token).toMatch(/^[0-9a-f]{32}$/);
  });

  test.each(['none', 'basic'])('refuses plan=%s', async plan => {
    await expectRefusal(requestUrl(plan), 'cast plan required');
  });

  test.each([
    ['a cancelled auction', { status: 'cancelled' }],
    ['an auction completed 24 hours ago', { status: 'completed', now: Date.now() - DAY_MS }],
  ])('refuses %s', async (_description, fixture) => {
    await expectRefusal(requestUrl('pro', fixture), 'auction ended');
  });

  test.each(['issueCastUrl', 'replaceCastUrl'])('%s refuses a bidder on Premium', async name => {
    const owner = await seedUser({ plan: 'premium' });
    const { auctionId } = await seedCastAuction({ teams: [{ owner }, {}] });

    await expectRefusal(callFunction(owner, name, { auctionId }), 'not host');
  });

  test('gives concurrent requests the same token', async () => {
    const host = await seedUser({ plan: 'pro' });
    const { auctionId } = await seedAuction({ host });
    const issueUrl = () => callFunction(host, 'issueCastUrl', { auctionId });

    const [first, second] = await Promise.all([issueUrl(), issueUrl()]);

    expect(second).toEqual(first);
  });

  test('returns the issued token after the plan expires', async () => {
    const { host, token, callAsHost } = await seedCastAuction();
    await expirePlan(host);

    expect(await callAsHost('issueCastUrl')).toMatchObject({ token });
  });
});

describe('replacing', () => {
  test('moves the view to a new token', async () => {
    const { token, callAsHost } = await seedCastAuction();

    const replacement = await callAsHost('replaceCastUrl');

    expect(await readView(token)).toBeUndefined();
    expect(await readView(replacement.token)).toMatchObject({ name: 'Office Premier League' });
  });

  test('needs an active plan', async () => {
    const { host, callAsHost } = await seedCastAuction();
    await expirePlan(host);

    await expectRefusal(callAsHost('replaceCastUrl'), 'cast plan required');
  });
});

describe('the view', () => {
  test('gains no data from a sale before Start', async () => {
    const { token, submitOps } = await seedCastAuction({ status: 'draft' });

    await submitOps(buildAssignOp({ price: 200 }));

    expect(await readView(token)).toEqual({ status: 'waiting', expiresAt: null });
  });

  test('gains every team at Start', async () => {
    const { token, submitOps } = await seedCastAuction({ status: 'draft' });

    await submitOps({ type: 'start' });

    expect(Object.keys((await readView(token)).teams).sort()).toEqual(['team-1', 'team-2']);
  });

  test('never holds the join code', async () => {
    const { auctionId, token } = await seedCastAuction({ openLotId: 'lot-1' });
    const { code } = await readDocument(`auctions/${auctionId}/private/access`);

    expect(JSON.stringify(await readView(token))).not.toContain(`"${code}"`);
  });

  test('loses a removed team and keeps the others', async () => {
    const { token, submitOps } = await seedCastAuction({ teams: [{}, {}, {}] });

    await submitOps({ type: 'removeTeam', teamId: 'team-2' });

    expect(Object.keys((await readView(token)).teams).sort()).toEqual(['team-1', 'team-3']);
  });

  test('still follows the auction after the plan expires', async () => {
    const { host, token, submitOps } = await seedCastAuction();
    await expirePlan(host);

    await submitOps({ type: 'pause' });

    expect(await readView(token)).toMatchObject({ status: 'paused' });
  });

  test('is deleted on cancellation', async () => {
    const { token, submitOps } = await seedCastAuction();

    await submitOps({ type: 'cancel' });

    expect(await readView(token)).toBeUndefined();
  });

  test('is deleted with its auction', async () => {
    const { token, callAsHost } = await seedCastAuction({ status: 'completed' });

    await callAsHost('deleteAuction');

    expect(await readView(token)).toBeUndefined();
  });
});

describe('the clean-up', () => {
  test('deletes an expired view', async () => {
    const { token } = await seedExpiredAuction();

    await runCastExpiry();

    expect(await readView(token)).toBeUndefined();
  });

  test.each(['live', 'completed'])('keeps an unexpired %s view', async status => {
    const { token } = await seedCastAuction({ status });

    await runCastExpiry();

    expect(await readView(token)).toMatchObject({ status });
  });

  test('is not undone by a later correction', async () => {
    const { token, submitOps } = await seedExpiredAuction();
    await runCastExpiry();

    await submitOps(buildAssignOp({ price: 200 }));

    expect(await readView(token)).toBeUndefined();
  });
});
