import { launchBrowser } from '../../dev/browser/launchBrowser';
import { seedCastAuction } from '../../dev/seed/seedCastAuction';
import { mergeDocument } from '../../dev/seed/adminDatabase';
import { seedUser } from '../../dev/seed/seedUser';
import { registerCleanup } from '../support/cleanup';
import { connectClient } from '../support/clients';
import { buildCloseOp, buildHostBidOp } from '../support/domainBuilders';

const HOUR_MS = 60 * 60_000;
const SOLD_LOT = { label: 'Priya Nair', result: { teamId: 'team-1', price: 300 } };
const INACTIVE_TITLE = "This link isn't active";

let browser;
beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

/** Opens `url` signed out. With `displayTime`, the page's clock starts there and can be advanced. */
async function openPage(url, displayTime?) {
  const page = await browser.newPage({ reducedMotion: 'reduce' });
  registerCleanup(() => page.close());
  page.on('pageerror', console.error);
  if (displayTime) await page.clock.install({ time: displayTime });
  await page.goto(url);
  return page;
}

function getRegion(page, name) {
  return page.getByRole('region', { name });
}

function expectText(scope, text) {
  return scope.getByText(text, { exact: true }).first().waitFor();
}

async function expectNoAuctionData(page) {
  await expectText(page, INACTIVE_TITLE);
  expect(await page.content()).not.toMatch(/Office Premier League|Harbour Hawks/);
}

describe('updates', () => {
  test("a bidder's bid arrives with its team", async () => {
    const owner = await seedUser();
    const { auctionId, url } = await seedCastAuction({
      teams: [{}, { owner }],
      openLotId: 'lot-1',
    });
    const [page, bidder] = await Promise.all([openPage(url), connectClient(owner, auctionId)]);
    await expectText(page, 'No bids yet');

    await bidder.placeBid(auctionId, 130);

    await expectText(getRegion(page, 'Top bid'), '130');
    await expectText(getRegion(page, 'Top bid'), 'Metro Mavericks');
  });

  test("a sale reaches the stage, Just sold and the buyer's budget", async () => {
    const bid = { teamId: 'team-2', amount: 130 };
    const { url, submitOps } = await seedCastAuction({ openLotId: 'lot-1', bids: [bid] });
    const page = await openPage(url);
    await expectText(page, 'No sales yet');

    await submitOps(buildCloseOp('sold', { ...bid, bidId: 'bid-1' }));

    await expectText(getRegion(page, 'Sold for'), '130');
    await expectText(getRegion(page, 'Just sold'), 'Arjun Mehta');
    await expectText(getRegion(page, 'Teams'), '870');
  });

  test('a returned lot leaves Just sold', async () => {
    const { url, submitOps } = await seedCastAuction({ lots: [SOLD_LOT, {}] });
    const page = await openPage(url);
    await expectText(getRegion(page, 'Just sold'), 'Priya Nair');

    await submitOps({ type: 'returnLot', lotId: 'lot-1', round: 1 });

    await expectText(getRegion(page, 'Just sold'), 'No sales yet');
  });

  test('a correction moves a lot between the final squads', async () => {
    const { url, submitOps } = await seedCastAuction({ status: 'completed', lots: [SOLD_LOT] });
    const page = await openPage(url);
    await expectText(getRegion(page, 'Harbour Hawks'), 'Priya Nair');

    await submitOps({ type: 'correctSale', lotId: 'lot-1', round: 1, teamId: 'team-2', price: 50 });

    await expectText(getRegion(page, 'Metro Mavericks'), 'Priya Nair');
  });
});

test('markup in a name stays text', async () => {
  const name = '<script>alert(1)</script><img src=x>';
  const { url } = await seedCastAuction({
    settings: { name },
    teams: [{ name }, {}],
    lots: [{ label: name, role: name }],
    openLotId: 'lot-1',
  });

  const page = await openPage(url);
  await expectText(page, name);

  expect(await page.getByText(name).count()).toBe(4);
  expect(await page.locator('body script, body img').count()).toBe(0);
});

test("the countdown ignores a display's clock that is an hour ahead", async () => {
  const { url } = await seedCastAuction({ settings: { timerSec: 599 }, openLotId: 'lot-1' });

  const page = await openPage(url, Date.now() + HOUR_MS);

  expect(await page.getByRole('timer').textContent()).toMatch(/^9:\d\d$/);
});

describe('an inactive link shows nothing of the auction', () => {
  test.each([
    ['unknown', '0'.repeat(32)],
    ['malformed', 'not-a-token/'],
  ])('when its token is %s', async (_description, token) => {
    const { baseUrl } = await seedCastAuction();

    await expectNoAuctionData(await openPage(`${baseUrl}/${token}`));
  });

  test('when it has expired', async () => {
    const { url, token } = await seedCastAuction({ status: 'completed' });
    await mergeDocument(`castViews/${token}`, { expiresAt: Date.now() });

    await expectNoAuctionData(await openPage(url));
  });

  test('when it expires while the page is open', async () => {
    const { url } = await seedCastAuction({ status: 'completed' });
    const page = await openPage(url, Date.now());
    await expectText(page, 'Office Premier League');

    // The page would otherwise correct its clock to the server's, which does not advance.
    await page.route('**/time', route => route.abort());
    await page.clock.fastForward(24 * HOUR_MS);

    await expectNoAuctionData(page);
  });

  test('when it is replaced while the page is open', async () => {
    const { url, callAsHost } = await seedCastAuction();
    const page = await openPage(url);
    await expectText(page, 'Office Premier League');

    await callAsHost('replaceCastUrl');

    await expectNoAuctionData(page);
  });
});

describe('the page warns, and then catches up', () => {
  async function dropConnection(page) {
    await page.context().setOffline(true);
    return () => page.context().setOffline(false);
  }

  async function stallConnection(page) {
    let endStall;
    const stall = new Promise(resolve => (endStall = resolve));
    await page.route('**/Listen/**', route => stall.then(() => route.continue()));
    return endStall;
  }

  test.each([
    ['dropped', dropConnection],
    ['stalled', stallConnection],
  ])('after a %s connection', async (_description, interruptConnection) => {
    const { url, submitOps } = await seedCastAuction({ openLotId: 'lot-1' });
    const page = await openPage(url, Date.now());
    await expectText(page, 'No bids yet');
    const restoreConnection = await interruptConnection(page);
    await page.clock.runFor(10_000);
    await page.getByText('Reconnecting').waitFor();
    await submitOps(buildHostBidOp({ teamId: 'team-1', amount: 170 }));

    await restoreConnection();
    await page.clock.runFor(4000);

    await expectText(getRegion(page, 'Top bid'), '170');
    expect(await page.getByText('Reconnecting').count()).toBe(0);
  });
});

test('with the sound switched on, a sale loads the sold sound', async () => {
  const bid = { teamId: 'team-2', amount: 130 };
  const { url, submitOps } = await seedCastAuction({ openLotId: 'lot-1', bids: [bid] });
  const page = await openPage(url);
  await expectText(page, 'Top bid');
  await page.getByRole('switch', { name: 'Sound' }).click();
  const soundResponse = page.waitForResponse('**/sold.wav');

  await submitOps(buildCloseOp('sold', { ...bid, bidId: 'bid-1' }));

  expect((await soundResponse).status()).toBe(200);
});
