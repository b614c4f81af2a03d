import { getEntitlement, getNextCheckTime } from '../../domain/subscriptions';

const NOW = Date.UTC(2027, 0, 8);
const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;

function buildSubscription(fields = {}) {
  return { store: 'appStore', tier: 'pro', status: 'ending', expiresAt: NOW + DAY_MS, ...fields };
}

describe('getEntitlement', () => {
  test('grants a cancelled subscription until its period ends', () => {
    expect(getEntitlement([buildSubscription()], NOW)).toEqual({
      plan: 'pro',
      planExpiresAt: NOW + DAY_MS,
      planStore: 'appStore',
    });
  });

  test('keeps a renewing subscription for two hours after its period ends', () => {
    const subscription = buildSubscription({ status: 'renewing', expiresAt: NOW });

    expect(getEntitlement([subscription], NOW).planExpiresAt).toBe(NOW + 2 * HOUR_MS);
  });

  test.each([
    ['expired', { expiresAt: NOW }],
    ['refunded before its period ends', { status: 'inactive' }],
  ])('grants nothing for a subscription that is %s', (_description, fields) => {
    expect(getEntitlement([buildSubscription(fields)], NOW).plan).toBe('none');
  });

  test('grants the highest tier that is paid for', () => {
    const subscriptions = [
      buildSubscription({ tier: 'basic', expiresAt: NOW + 20 * DAY_MS }),
      buildSubscription({ tier: 'pro' }),
      buildSubscription({ tier: 'premium', status: 'inactive' }),
    ];

    expect(getEntitlement(subscriptions, NOW).plan).toBe('pro');
  });
});

describe('getNextCheckTime', () => {
  test.each([
    ['in six hours during the period', { expiresAt: NOW + DAY_MS }, NOW + 6 * HOUR_MS],
    ['at the end of the period', { expiresAt: NOW + HOUR_MS }, NOW + HOUR_MS],
    ['at once while a renewal is awaited', { status: 'renewing', expiresAt: NOW - 1 }, NOW - 1],
    [
      'in six hours while the store retries a payment',
      { expiresAt: NOW - 59 * DAY_MS },
      NOW + 6 * HOUR_MS,
    ],
    ['never, 60 days after the expiry', { expiresAt: NOW - 60 * DAY_MS }, null],
  ])('checks again %s', (_description, fields, expectedTime) => {
    expect(getNextCheckTime(buildSubscription(fields), NOW)).toBe(expectedTime);
  });
});
