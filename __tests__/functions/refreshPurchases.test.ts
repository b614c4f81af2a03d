import { randomUUID } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { getEmulatorAddress } from '../../dev/emulators/emulatorAddress';

jest.mock('firebase-functions/logger');

// The handlers run in this process, on a project of their own, because a refresh reads every
// purchase. The Admin SDK reads these variables when `database` is loaded.
const { host, ports } = getEmulatorAddress();
Object.assign(process.env, {
  FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
  GCLOUD_PROJECT: `demo-billing-${randomUUID().slice(0, 8)}`,
  METADATA_SERVER_DETECTION: 'none',
});
const { claimPurchase, releasePurchases } = require('../../functions/src/billing/purchases');
const { refreshDuePurchases } = require('../../functions/src/billing/refreshPurchases');
const { firestore, getUserReference, loadUser } = require('../../functions/src/database');

const HOUR_MS = 60 * 60_000;
const PURCHASED_AT = Date.UTC(2027, 0, 8);
const EXPIRES_AT = Date.UTC(2027, 1, 8);
const SUBSCRIPTION = {
  store: 'googlePlay',
  subscriptionId: 'first',
  replacedSubscriptionId: null,
  tier: 'pro',
  status: 'renewing',
  expiresAt: EXPIRES_AT,
};

function claimSubscription(userId, fields = {}) {
  return claimPurchase(userId, { ...SUBSCRIPTION, token: userId, ...fields }, PURCHASED_AT);
}

/** Runs the scheduled handler at `now`, against a store that reports `fields`. */
function runRefresh(now, fields) {
  return refreshDuePurchases(
    { fetchSubscription: async () => ({ ...SUBSCRIPTION, ...fields }) },
    now,
  );
}

beforeEach(async () => {
  await Promise.all(['neha', 'marcus'].map(releasePurchases));
  await claimSubscription('neha');
});
afterAll(() => firestore.terminate());

test('a renewal extends the plan', async () => {
  const expiresAt = Date.UTC(2027, 2, 8);

  await runRefresh(EXPIRES_AT, { expiresAt });

  expect(await loadUser('neha')).toMatchObject({
    plan: 'pro',
    planExpiresAt: expiresAt + 2 * HOUR_MS,
  });
});

test('a refund ends the plan within six hours', async () => {
  await runRefresh(PURCHASED_AT + 6 * HOUR_MS, { status: 'inactive' });

  expect(await loadUser('neha')).toMatchObject({ plan: 'none', planExpiresAt: null });
});

test('an expiry ends the plan', async () => {
  await runRefresh(EXPIRES_AT, { status: 'ending' });

  expect(await loadUser('neha')).toMatchObject({ plan: 'none' });
});

test('a recovered payment brings the plan back', async () => {
  await runRefresh(EXPIRES_AT, { status: 'inactive' });

  await runRefresh(Date.UTC(2027, 1, 20), { expiresAt: Date.UTC(2027, 2, 20) });

  expect(await loadUser('neha')).toMatchObject({ plan: 'pro' });
});

test('the store is not asked about a purchase that is not due', async () => {
  const fetchSubscription = jest.fn();

  await refreshDuePurchases({ fetchSubscription }, PURCHASED_AT + HOUR_MS);

  expect(fetchSubscription).not.toHaveBeenCalled();
});

test('a failed store request is logged, keeps its plan and does not stop the run', async () => {
  await claimSubscription('marcus', { subscriptionId: 'second' });
  async function fetchSubscription({ token }) {
    if (token === 'neha') throw new Error('store unavailable');
    return { ...SUBSCRIPTION, tier: 'premium' };
  }

  await refreshDuePurchases({ fetchSubscription }, EXPIRES_AT);

  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('store unavailable'));
  expect(await loadUser('neha')).toMatchObject({ plan: 'pro' });
  expect(await loadUser('marcus')).toMatchObject({ plan: 'premium' });
});

test('a refresh does not recreate a user who is deleted while it runs', async () => {
  async function fetchSubscription() {
    await releasePurchases('neha');
    await getUserReference('neha').delete();
    return SUBSCRIPTION;
  }

  await refreshDuePurchases({ fetchSubscription }, EXPIRES_AT);

  expect((await getUserReference('neha').get()).exists).toBe(false);
});

test('a replaced subscription no longer grants its tier', async () => {
  const replacement = { subscriptionId: 'second', replacedSubscriptionId: 'first', tier: 'basic' };

  expect(await claimSubscription('neha', replacement)).toBe('basic');
});

test.each([
  ['the subscription', {}],
  ['its replacement', { subscriptionId: 'second', replacedSubscriptionId: 'first' }],
])('another account cannot claim %s', async (_description, fields) => {
  await expect(claimSubscription('marcus', fields)).rejects.toThrow(
    'purchase owned by another user',
  );
});

test('another account can claim a released subscription', async () => {
  await releasePurchases('neha');

  expect(await claimSubscription('marcus')).toBe('pro');
});
