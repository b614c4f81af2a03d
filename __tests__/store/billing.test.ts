import { createFakeReceipt, FakeBillingService } from '../../dev/fakes/FakeBillingService';
import { createHeadlessServices } from '../../dev/headless/headlessServices';
import { readDocument } from '../../dev/seed/adminDatabase';
import { seedUser } from '../../dev/seed/seedUser';
import { billingApi } from '../../src/store/api/billingApi';
import { callFunction, expectRefusal } from '../support/callables';
import { connectClient } from '../support/clients';

function purchaseTier(client, tier) {
  return client.store.dispatch(billingApi.endpoints.purchaseTier.initiate(tier));
}

function expectPlan(client, plan) {
  return client.waitUntil(state => state.session.profile?.plan === plan);
}

/** The store takes the payment, and the network fails before the server is asked. */
function purchaseAndLoseNetwork(client, tier) {
  const { billing, network } = client.services;
  const releaseResponses = billing.delayResponses();
  const request = purchaseTier(client, tier);
  network.setAvailable(false);
  releaseResponses();
  return request;
}

describe('verifyPurchase', () => {
  test('refuses a signed-out caller', async () => {
    await expectRefusal(
      callFunction(null, 'verifyPurchase', createFakeReceipt('pro')),
      'unauthenticated',
    );
  });

  test.each([
    ['purchase invalid', { store: 'appStore', token: 'unknown' }],
    ['invalid input', { store: 'appStore', token: '' }],
  ])('refuses with "%s" and grants nothing for %j', async (reason, receipt) => {
    const user = await seedUser();

    await expectRefusal(callFunction(user, 'verifyPurchase', receipt), reason);

    expect(await readDocument(`users/${user.id}`)).toMatchObject({ plan: 'none' });
  });

  test('grants one plan when two accounts present one receipt at once', async () => {
    const users = [await seedUser(), await seedUser()];
    const receipt = createFakeReceipt('pro');

    await Promise.allSettled(users.map(user => callFunction(user, 'verifyPurchase', receipt)));

    const profiles = await Promise.all(users.map(user => readDocument(`users/${user.id}`)));
    expect(profiles.map(({ plan }) => plan).sort()).toEqual(['none', 'pro']);
  });
});

describe('a purchase', () => {
  test('is finished with the store once verified', async () => {
    const client = await connectClient(await seedUser());

    const { data: outcome } = await purchaseTier(client, 'pro');

    expect(outcome).toBe('activated');
    expect(client.services.billing.finishedTiers).toEqual(['pro']);
  });

  test('stays unfinished while the server cannot be reached', async () => {
    const client = await connectClient(await seedUser());

    const { data: outcome } = await purchaseAndLoseNetwork(client, 'pro');

    expect(outcome).toBe('unconfirmed');
    expect(client.services.billing.finishedTiers).toEqual([]);
  });

  test('is delivered on reconnecting', async () => {
    const client = await connectClient(await seedUser());
    await purchaseAndLoseNetwork(client, 'pro');

    client.services.network.setAvailable(true);

    await expectPlan(client, 'pro');
  });

  test('is delivered in the next session if the app was killed after the payment', async () => {
    const client = await connectClient(await seedUser());
    client.services.billing.plan = 'premium';

    await client.restartStore();

    await expectPlan(client, 'premium');
  });

  test('is not charged again when the store account already pays for the tier', async () => {
    const client = await connectClient(await seedUser());
    client.services.billing.plan = 'pro';

    const { data: outcome } = await purchaseTier(client, 'pro');

    expect(outcome).toBe('activated');
    expect(client.services.billing.requestedTiers).toEqual([]);
  });

  test("is refused before any charge if it would upgrade another user's subscription", async () => {
    const billing = new FakeBillingService('basic');
    const [{ receipt }] = await billing.getActivePurchases();
    await callFunction(await seedUser(), 'verifyPurchase', receipt);
    const user = await seedUser();
    const client = await connectClient(user, undefined, {
      ...createHeadlessServices(user),
      billing,
    });

    const { error } = await purchaseTier(client, 'pro');

    expect(error).toEqual({ reason: 'purchase owned by another user' });
    expect(billing.requestedTiers).toEqual([]);
  });
});
