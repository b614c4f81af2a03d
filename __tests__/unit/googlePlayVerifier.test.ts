import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { fetchGooglePlaySubscription } from '../../functions/src/billing/googlePlayVerifier';
import { setUpMockServer } from '../support/mockServer';

const PRO_ITEM = { productId: 'gavelday_pro', expiryTime: '2027-02-08T00:00:00Z' };
const RENEWING = { autoRenewingPlan: { autoRenewEnabled: true } };

const server = setUpMockServer();

function setPurchase(fields = {}) {
  const body = {
    startTime: '2027-01-08T00:00:00Z',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    lineItems: [{ ...PRO_ITEM, ...RENEWING }],
    ...fields,
  };
  server.response = { status: 200, body };
}

function verifyToken() {
  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: 'test-access-token' });
  const client = androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl: server.url,
    retry: false,
    // The default one is loaded by a dynamic import, which Jest does not support.
    fetchImplementation: fetch,
  });
  return fetchGooglePlaySubscription('play-token', client);
}

test('reads an active subscription', async () => {
  setPurchase();

  expect(await verifyToken()).toEqual({
    store: 'googlePlay',
    subscriptionId: 'play-token',
    replacedSubscriptionId: null,
    tier: 'pro',
    status: 'renewing',
    expiresAt: Date.UTC(2027, 1, 8),
  });
});

test("requests the token under the app's own package name", async () => {
  setPurchase();

  await verifyToken();

  expect(server.requests.map(({ url }) => url)).toEqual([
    '/androidpublisher/v3/applications/com.gavelday.app/purchases/subscriptionsv2/tokens/play-token',
  ]);
});

test('reads a cancelled subscription as ending', async () => {
  setPurchase({ subscriptionState: 'SUBSCRIPTION_STATE_CANCELED', lineItems: [PRO_ITEM] });

  expect(await verifyToken()).toMatchObject({ status: 'ending' });
});

test.each(['EXPIRED', 'ON_HOLD', 'PAUSED'])('reads state=%s as inactive', async state => {
  setPurchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect(await verifyToken()).toMatchObject({ status: 'inactive' });
});

test('reads a replaced subscription as inactive', async () => {
  setPurchase({
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    canceledStateContext: { replacementCancellation: {} },
  });

  expect(await verifyToken()).toMatchObject({ status: 'inactive' });
});

test('names the subscription that a change of tier replaced', async () => {
  setPurchase({ linkedPurchaseToken: 'previous-token' });

  expect(await verifyToken()).toMatchObject({ replacedSubscriptionId: 'previous-token' });
});

test.each([
  ['pro', 'before', undefined],
  ['basic', 'after', '2027-03-08T00:00:00Z'],
])('reads tier=%s %s a deferred downgrade starts', async (tier, _description, expiryTime) => {
  setPurchase({ lineItems: [{ productId: 'gavelday_basic', expiryTime, ...RENEWING }, PRO_ITEM] });

  expect(await verifyToken()).toMatchObject({ tier, status: 'renewing' });
});

test('returns null while the first payment is pending', async () => {
  setPurchase({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING', startTime: undefined });

  expect(await verifyToken()).toBeNull();
});

test.each([400, 404, 410])('returns null for HTTP status %d', async status => {
  server.response = { status, body: { error: { code: status, message: 'Invalid Value' } } };

  expect(await verifyToken()).toBeNull();
});

test.each([403, 503])('rejects for HTTP status %d', async status => {
  server.response = { status, body: { error: { code: status, message: 'Request failed' } } };

  await expect(verifyToken()).rejects.toMatchObject({ status });
});
