import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeBillingService } from '../../dev/fakes/FakeBillingService';
import { mergeDocument, readDocument } from '../../dev/seed/adminDatabase';
import { seedUser } from '../../dev/seed/seedUser';
import { pressButton, pressControl, renderSignedInApp } from '../support/renderApp';

/** A user with no plan taps Create auction. */
async function openPaywallFromHome(billing = new FakeBillingService()) {
  const user = await seedUser();
  const { network } = await renderSignedInApp(user, { billing });
  await pressButton('Create auction');
  await screen.findByRole('button', { name: 'Restore purchases' });
  return { user, billing, network };
}

async function openPaywallFromProfile(user, billing = new FakeBillingService(user.plan)) {
  await renderSignedInApp(user, { billing });
  await pressControl('tab', /Profile/);
  await pressButton(/Your plan/);
  return billing;
}

async function expectCreateForm() {
  expect(await screen.findByRole('heading', { name: 'New auction' })).toBeOnTheScreen();
}

async function expectNotice(name) {
  expect(await screen.findByRole('alert', { name })).toBeOnTheScreen();
}

test('creating an auction with no plan opens Paywall and continues after a purchase', async () => {
  await openPaywallFromHome();

  await pressButton('Get Basic · $4.99 a month');

  await expectCreateForm();
});

test.each([
  ['cancelled', /You haven't been charged/],
  ['failed', /The purchase didn't go through/],
  ['pending', /Waiting for approval/],
])('a %s purchase shows its state and leaves the plan unchanged', async (status, notice) => {
  const { user, billing } = await openPaywallFromHome();
  billing.purchaseStatus = status;

  await pressButton(/^Get Basic/);

  await expectNotice(notice);
  expect(await readDocument(`users/${user.id}`)).toMatchObject({ plan: 'none' });
});

test('a purchase with no response offers Retry after 30 seconds', async () => {
  const { billing } = await openPaywallFromHome();
  await screen.findByRole('radio', { name: /^Basic/ });
  billing.delayResponses();

  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
  await pressButton(/^Get Basic/);
  await screen.findByRole('button', { name: /^Get Basic/, busy: true });
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  jest.useRealTimers();

  await expectNotice(/The store hasn't answered/);
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('continues when a pending purchase is approved', async () => {
  const { billing } = await openPaywallFromHome();

  billing.approvePurchase('basic');

  await expectCreateForm();
});

test("continues after restoring the store account's subscription", async () => {
  const { billing } = await openPaywallFromHome();
  billing.plan = 'pro';

  await pressButton('Restore purchases');

  await expectCreateForm();
});

test('says when there is nothing to restore', async () => {
  await openPaywallFromHome();

  await pressButton('Restore purchases');

  await expectNotice(/Nothing to restore/);
});

test('loads the prices on Retry after a failure', async () => {
  const billing = new FakeBillingService();
  jest.spyOn(billing, 'getTiers').mockRejectedValueOnce(new Error('store unavailable'));
  await openPaywallFromHome(billing);

  await pressButton('Retry');

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});

test('disables buying while offline', async () => {
  const { network } = await openPaywallFromHome();

  network.setAvailable(false);

  expect(await screen.findByRole('button', { name: 'Reconnect to subscribe' })).toBeDisabled();
});

test('a switch to a lower tier keeps the current plan until its period ends', async () => {
  await openPaywallFromProfile(await seedUser({ plan: 'pro' }));

  await pressControl('radio', /^Basic/);
  await pressButton(/^Switch to Basic/);

  await expectNotice(/Change booked/);
  expect(screen.getByRole('radio', { name: /^Pro, Your plan/ })).toBeOnTheScreen();
});

test("Manage subscription opens the store's page", async () => {
  const billing = await openPaywallFromProfile(await seedUser({ plan: 'premium' }));

  await pressButton('Manage subscription');

  await waitFor(() => expect(billing.settingsOpenCount).toBe(1));
});

test('warns of a second bill when another store account pays for the plan', async () => {
  const user = await seedUser({ plan: 'basic' });
  await mergeDocument(`users/${user.id}`, { planStore: 'googlePlay' });

  await openPaywallFromProfile(user, new FakeBillingService('none'));

  await expectNotice(/Another Google Play account pays for your plan/);
});
