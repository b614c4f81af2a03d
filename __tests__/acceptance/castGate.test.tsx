import { fireEvent, screen } from '@testing-library/react-native';
import { mergeDocument, readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedCastAuction } from '../../dev/seed/seedCastAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { pressButton, pressControl, renderSignedInApp } from '../support/renderApp';

const CAST_URL_PATTERN = /\/cast\/[0-9a-f]{32}$/;

async function openShareTab(host) {
  const services = await renderSignedInApp(host);
  await pressButton(/Office Premier League/);
  await pressControl('tab', /Share/);
  return services;
}

async function openCastScreen(host) {
  const services = await openShareTab(host);
  await pressButton(/^Big screen/);
  return services;
}

async function seedHost(plan) {
  const host = await seedUser({ plan });
  await seedAuction({ host, status: 'draft' });
  return host;
}

describe('the plan gate', () => {
  test('a Basic host sees an upgrade prompt instead of the address', async () => {
    await openCastScreen(await seedHost('basic'));

    expect(
      await screen.findByRole('heading', { name: 'Upgrade for the big screen' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(CAST_URL_PATTERN)).toBeNull();
  });

  test('a Pro host sees the address', async () => {
    await openCastScreen(await seedHost('pro'));

    expect(await screen.findByText(CAST_URL_PATTERN)).toBeOnTheScreen();
  });

  test('a Basic host who buys Pro continues to the address', async () => {
    await openCastScreen(await seedHost('basic'));

    await pressButton('Upgrade plan');
    await pressButton(/^Get Pro/);

    expect(await screen.findByText(CAST_URL_PATTERN)).toBeOnTheScreen();
  });

  test('a host whose plan expired still sees the address that was issued', async () => {
    const { host, url } = await seedCastAuction({ status: 'draft' });
    await mergeDocument(`users/${host.id}`, { planExpiresAt: Date.now() - 1 });

    await openCastScreen(host);

    expect(await screen.findByText(url)).toBeOnTheScreen();
  });
});

describe('the address', () => {
  let auction;
  beforeEach(async () => {
    auction = await seedCastAuction({ status: 'draft' });
  });

  test('can be copied', async () => {
    const { share } = await openCastScreen(auction.host);

    await pressButton('Copy link');

    expect(share.copiedTexts).toEqual([auction.url]);
  });

  test('can be shared', async () => {
    const { share } = await openCastScreen(auction.host);

    await pressButton('Share link');

    expect(share.sharedTexts).toEqual([auction.url]);
  });

  test('can be mirrored through the route picker', async () => {
    const { routePicker } = await openCastScreen(auction.host);

    await pressButton('AirPlay');
    await pressButton('Choose an AirPlay device');

    expect(routePicker.openCount).toBe(1);
  });

  test('is replaced once the host confirms', async () => {
    await openCastScreen(auction.host);

    await pressButton(/^Replace link/);
    await pressButton('Get a new link');
    await screen.findByText('Link replaced');

    const { castToken } = await readDocument(`auctions/${auction.auctionId}/private/access`);
    expect(castToken).not.toBe(auction.token);
    expect(await screen.findByText(`${auction.baseUrl}/${castToken}`)).toBeOnTheScreen();
  });

  test('loads by itself when the connection returns', async () => {
    const { network } = await openShareTab(auction.host);
    network.setAvailable(false);
    await pressButton(/^Big screen/);
    await screen.findByText('Reconnect to load the link.');

    network.setAvailable(true);

    expect(await screen.findByText(auction.url)).toBeOnTheScreen();
  });

  test('loads in the preview again after a failure and Retry', async () => {
    await openCastScreen(auction.host);
    fireEvent(await screen.findByLabelText(auction.url), 'failure');

    await pressButton('Retry');

    expect(await screen.findByLabelText(auction.url)).toBeOnTheScreen();
  });
});
