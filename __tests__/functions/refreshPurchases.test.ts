import '../support/adminEnvironment';
import * as logger from 'firebase-functions/logger';
import {
  claimPurchase,
  loadDuePurchases,
  releasePurchases,
} from '../../functions/src/billing/purchases';
import { refreshDuePurchases } from '../../functions/src/billing/refreshPurchases';
import { firestore, getUserReference, loadUser } from '../../functions/src/database';

jest.mock('firebase-functions/logger');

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

describe('a failed store request', () => {
  async function fetchSubscription({ token }) {
    if (token === 'neha') throw new Error('store unavailable');
    return { ...SUBSCRIPTION, tier: 'premium' };
  }

  beforeEach(() => claimSubscription('marcus', { subscriptionId: 'second' }));

  test('is logged', async () => {
    jest.mocked(logger.error).mockClear();

    await refreshDuePurchases({ fetchSubscription }, EXPIRES_AT);

    expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('store unavailable'));
  });

  test('keeps the plan', async () => {
    await refreshDuePurchases({ fetchSubscription }, EXPIRES_AT);

    expect(await loadUser('neha')).toMatchObject({ plan: 'pro' });
  });

  test('does not stop the run', async () => {
    await refreshDuePurchases({ fetchSubscription }, EXPIRES_AT);

    expect(await loadUser('marcus')).toMatchObject({ plan: 'premium' });
  });

  test('leaves its purchase due, after the other due purchases', async () => {
    const now = EXPIRES_AT + HOUR_MS;

    await refreshDuePurchases({ fetchSubscription }, now);

    expect(await loadDuePurchases(now, 2)).toMatchObject([
      { userId: 'marcus' },
      { userId: 'neha' },
    ]);
  });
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
