import { screen, waitFor } from '@testing-library/react-native';
import { getReactNativePersistence } from 'firebase/auth';
import { createEmulatorClient } from '../../dev/emulators/emulatorClient';
import { connectClient } from '../support/clients';
import { startFaultProxies } from '../support/FaultProxy';
import { seedLiveRoom } from '../support/liveRoom';
import { fillField, pressButton, renderApp, renderSignedInApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

/** Metro Mavericks lead at 100, and the bidder owns Harbour Hawks. */
async function openLiveAsHost(fixture = {}, serviceOverrides = {}) {
  const { auctionId, hostUser, owner } = await seedLiveRoom({
    bids: [{ teamId: 'team-2', amount: 100 }],
    ...fixture,
  });
  const bidder = await connectClient(owner, auctionId);
  const services = await renderSignedInApp(hostUser, serviceOverrides);
  await pressButton(/Office Premier League/);
  await screen.findByRole('button', { name: 'Sold · 100' });
  return { auctionId, hostUser, bidder, services };
}

/** Returns a function that creates the Firebase client of each launch of one phone's app. */
function createFirebaseLauncher(address) {
  const authItems = new Map();
  // Auth's keys end with the app's name, which differs between two clients in one process.
  const stripAppName = key => key.replace(/:[^:]*$/, '');
  const authStorage = {
    getItem: async key => authItems.get(stripAppName(key)) ?? null,
    setItem: async (key, value) => authItems.set(stripAppName(key), value),
    removeItem: async key => authItems.delete(stripAppName(key)),
  };
  return () =>
    createEmulatorClient({ address, persistence: getReactNativePersistence(authStorage) });
}

/** Auth leaves the timeout of its failed request running, which would keep Jest from exiting. */
async function restoreAuthOffline(launchFirebase) {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
  const firebase = launchFirebase();
  await firebase.auth.authStateReady();
  setTimeoutSpy.mock.results.forEach(({ value: timer }) => timer.unref());
  setTimeoutSpy.mockRestore();
  return firebase;
}

test('a lot that the host sold offline shows as sold on other devices after reconnecting', async () => {
  const { auctionId, bidder, services } = await openLiveAsHost();
  services.network.setAvailable(false);
  await pressButton('Sold · 100');

  services.network.setAvailable(true);
  await bidder.waitForAuction(auctionId, ({ auction }) => auction.currentLotId === null);

  expect(bidder.getAuctionState(auctionId).auction.latestLot).toMatchObject({
    status: 'sold',
    soldToTeamId: 'team-2',
    soldPrice: 100,
  });
});

test("the host's banner counts unsent changes, then shows syncing, then goes", async () => {
  const { proxies, address } = await startFaultProxies();
  const { services } = await openLiveAsHost({}, { firebase: createEmulatorClient({ address }) });

  services.network.setAvailable(false);
  await pressButton('Sold · 100');
  expect(await screen.findByText(/Keep going: 1 change will sync/)).toBeOnTheScreen();

  proxies.functions.stallConnections();
  services.network.setAvailable(true);
  expect(await screen.findByText('Syncing 1 change…')).toBeOnTheScreen();

  proxies.functions.restoreConnections();
  await waitFor(() => expect(screen.queryAllByText(/Syncing|You're offline/).length).toBe(0));
});

test('an ordinary tap online shows no banner', async () => {
  await openLiveAsHost();

  await pressButton('Sold · 100');

  expect(screen.getByRole('button', { name: 'Next player' })).toBeBusy();
  expect(screen.queryByText(/Syncing|You're offline/)).toBeNull();
});

test('a host who reopens the app offline is still signed in and carries on at the same lot', async () => {
  const { proxies, address } = await startFaultProxies();
  const launchFirebase = createFirebaseLauncher(address);
  const { hostUser, services } = await openLiveAsHost({}, { firebase: launchFirebase() });
  const { network, storage } = services;
  await waitFor(() =>
    expect(storage.entries.get(`users/${hostUser.id}/cache`)).toContain('Office Premier League'),
  );
  Object.values(proxies).forEach(proxy => proxy.dropConnections());
  network.setAvailable(false);
  await pressButton('Bid 110 for Harbour Hawks');
  await screen.findByText(/1 change will sync/);

  screen.unmount();
  const firebase = await restoreAuthOffline(launchFirebase);
  renderApp(createTestServices(hostUser, { firebase, network, storage }));
  await pressButton(/Office Premier League/);

  expect(await screen.findByRole('button', { name: 'Sold · 110' })).toBeOnTheScreen();
});

test('a host finishes the auction and exports its CSV offline', async () => {
  const { services } = await openLiveAsHost({ lots: [{}] });
  services.network.setAvailable(false);

  await pressButton('Sold · 100');
  await pressButton('Finish auction');
  await pressButton('Finish now');
  await pressButton('View report');
  await pressButton('Export CSV');

  expect(services.share.sharedTextFiles).toMatchObject([
    { content: expect.stringContaining('Metro Mavericks,Arjun Mehta,100') },
  ]);
});

describe('a sale that an unseen bid overtook', () => {
  async function openRejectedChanges() {
    const { auctionId, bidder, services } = await openLiveAsHost();
    services.network.setAvailable(false);
    await pressButton('Sold · 100');
    await pressButton('Next player');
    await bidder.placeBid(auctionId, 130);
    services.network.setAvailable(true);
    await pressButton(/1 change didn't go through/);
    return { auctionId, bidder };
  }

  test("is listed in the host's words until dismissed", async () => {
    await openRejectedChanges();
    await screen.findByText(
      /Arjun Mehta went to Harbour Hawks for 130: their bid arrived while you were offline/,
    );

    await pressButton(/^Dismiss/);

    expect(screen.queryByText(/didn't go through/)).toBeNull();
  });

  test('leads to Correct a sale', async () => {
    const { auctionId, bidder } = await openRejectedChanges();

    await pressButton('Correct sale: Arjun Mehta');
    await fillField('Price', '120');
    await pressButton('Save correction');

    await waitFor(() => expect(bidder.getAuctionState(auctionId).teams['team-1'].spent).toBe(120));
  });
});

test('a failed storage write is shown to the host', async () => {
  const { services } = await openLiveAsHost();
  jest.spyOn(services.storage, 'setMany').mockRejectedValue(new Error('code=ENOSPC'));

  await pressButton('Sold · 100');

  expect(await screen.findByText("Couldn't save on this device.")).toBeOnTheScreen();
});
