import { AppStoreServerAPIClient, AutoRenewStatus, Status } from '@apple/app-store-server-library';
import { fetchAppStoreSubscription } from '../../functions/src/billing/appStoreVerifier';
import { createAppStoreSigner, generateKeyPair } from '../support/appStoreSigner';
import { setUpMockServer } from '../support/mockServer';

const EXPIRES_AT = Date.UTC(2027, 1, 8);
const TRANSACTION = {
  bundleId: 'com.gavelday.app',
  environment: 'Production',
  originalTransactionId: '2000001',
  productId: 'gavelday_pro',
  expiresDate: EXPIRES_AT,
};

const server = setUpMockServer();
const { rootCertificate, signPayload } = createAppStoreSigner();
const { privateKey } = generateKeyPair();

beforeAll(() => {
  // The client has no option for its base URL.
  jest
    .spyOn(AppStoreServerAPIClient.prototype, 'makeFetchRequest')
    .mockImplementation((path, _query, method, body, headers) =>
      fetch(server.url + path, { method, body, headers }),
    );
});

function setLatestState({ status = Status.ACTIVE, transaction = {}, renewal = {} } = {}) {
  const latestTransaction = { ...TRANSACTION, ...transaction };
  const { originalTransactionId, environment } = latestTransaction;
  const item = {
    status,
    originalTransactionId,
    signedTransactionInfo: signPayload(latestTransaction),
    signedRenewalInfo: signPayload({
      environment,
      autoRenewStatus: AutoRenewStatus.ON,
      ...renewal,
    }),
  };
  server.response = { status: 200, body: { data: [{ lastTransactions: [item] }] } };
}

function verifyToken(token = signPayload(TRANSACTION)) {
  const settings = { appId: 6400000001, issuerId: 'issuer', keyId: 'key', privateKey };
  return fetchAppStoreSubscription(token, { ...settings, rootCertificate });
}

test('reads an active subscription', async () => {
  setLatestState();

  expect(await verifyToken()).toEqual({
    store: 'appStore',
    subscriptionId: 'Production:2000001',
    replacedSubscriptionId: null,
    tier: 'pro',
    status: 'renewing',
    expiresAt: EXPIRES_AT,
  });
});

test('requests the original transaction with a bearer token', async () => {
  setLatestState();

  await verifyToken();

  const [{ url, headers }] = server.requests;
  expect(url).toBe('/inApps/v1/subscriptions/2000001');
  expect(headers.authorization).toMatch(/^Bearer ey/);
});

test("takes the tier from Apple's server and not from the presented token", async () => {
  setLatestState({ transaction: { productId: 'gavelday_basic' } });

  expect(await verifyToken()).toMatchObject({ tier: 'basic' });
});

test.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'])('reads status=%s as inactive', async name => {
  setLatestState({ status: Status[name] });

  expect(await verifyToken()).toMatchObject({ status: 'inactive' });
});

test('reads a subscription without auto-renewal as ending', async () => {
  setLatestState({ renewal: { autoRenewStatus: AutoRenewStatus.OFF } });

  expect(await verifyToken()).toMatchObject({ status: 'ending' });
});

test('extends the expiry by the billing grace period', async () => {
  const gracePeriodExpiresDate = Date.UTC(2027, 1, 24);
  setLatestState({ status: Status.BILLING_GRACE_PERIOD, renewal: { gracePeriodExpiresDate } });

  expect(await verifyToken()).toMatchObject({ expiresAt: gracePeriodExpiresDate });
});

test('accepts a sandbox purchase', async () => {
  const transaction = { ...TRANSACTION, environment: 'Sandbox' };
  setLatestState({ transaction });

  expect(await verifyToken(signPayload(transaction))).toMatchObject({
    subscriptionId: 'Sandbox:2000001',
  });
});

test.each([
  ['is not a JWS', () => 'receipt'],
  ['has another root certificate', () => createAppStoreSigner().signPayload(TRANSACTION)],
  ['belongs to another app', () => signPayload({ ...TRANSACTION, bundleId: 'com.example.app' })],
  ['names the Xcode environment', () => signPayload({ ...TRANSACTION, environment: 'Xcode' })],
])('returns null for a token that %s', async (_description, createToken) => {
  setLatestState();

  expect(await verifyToken(createToken())).toBeNull();
});

test('returns null for a product that is not a tier', async () => {
  setLatestState({ transaction: { productId: 'gavelday_stickers' } });

  expect(await verifyToken()).toBeNull();
});

test("rejects when Apple's server fails", async () => {
  server.response = { status: 500, body: { errorCode: 5000000 } };

  await expect(verifyToken()).rejects.toMatchObject({ httpStatusCode: 500 });
});
