import { range } from 'es-toolkit';
import { mergeDocument } from '../../dev/seed/adminDatabase';
import { seedCastAuction } from '../../dev/seed/seedCastAuction';
import { buildAssignOp } from '../support/domainBuilders';

const PNG_FILE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);
const SEVEN_SALES = {
  settings: { defaultMaxSquad: 9 },
  lots: [{}, ...range(7).map(() => ({ result: { teamId: 'team-1', price: 10 } }))],
};

const fetchStatus = async url => (await fetch(url, { method: 'HEAD' })).status;
const fetchSales = async url => (await fetch(`${url}/sales`)).json();

async function seedAuctionWithImage(fixture = {}) {
  const auction = await seedCastAuction(fixture);
  const imageId = await auction.attachImage({ kind: 'lot', id: 'lot-1' }, PNG_FILE);
  return { ...auction, imageId };
}

async function fetchStatuses({ url, imageId }) {
  return {
    page: await fetchStatus(url),
    sales: await fetchStatus(`${url}/sales`),
    image: await fetchStatus(`${url}/images/${imageId}`),
  };
}

describe('with a valid token', () => {
  let auction;
  beforeAll(async () => {
    auction = await seedAuctionWithImage();
  });

  test('the page may run only its own script', async () => {
    const { headers } = await fetch(auction.url);

    expect(headers.get('content-security-policy')).toContain(
      "default-src 'none'; script-src 'self';",
    );
  });

  test('the page sends no referrer', async () => {
    const { headers } = await fetch(auction.url);

    expect(headers.get('referrer-policy')).toBe('no-referrer');
  });

  test('an image is served as it was uploaded', async () => {
    const response = await fetch(`${auction.url}/images/${auction.imageId}`);

    expect(response.headers.get('content-type')).toBe('image/png');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(PNG_FILE);
  });

  test("another auction's image is not served", async () => {
    const otherAuction = await seedCastAuction();

    expect(await fetchStatus(`${otherAuction.url}/images/${auction.imageId}`)).toBe(404);
  });

  test("a file outside the page's directory is not served", async () => {
    expect(await fetchStatus(`${auction.baseUrl}/assets/..%2Findex.js`)).toBe(404);
  });

  test('a POST is refused', async () => {
    expect((await fetch(auction.url, { method: 'POST' })).status).toBe(405);
  });
});

test('before Start, the page is served without sales or images', async () => {
  const auction = await seedAuctionWithImage({ status: 'draft' });

  expect(await fetchStatuses(auction)).toEqual({ page: 200, sales: 404, image: 404 });
});

test('a replaced token serves nothing', async () => {
  const auction = await seedAuctionWithImage();

  await auction.callAsHost('replaceCastUrl');

  expect(await fetchStatuses(auction)).toEqual({ page: 404, sales: 404, image: 404 });
});

test('an expired token serves nothing before the clean-up has run', async () => {
  const auction = await seedAuctionWithImage();

  await mergeDocument(`castViews/${auction.token}`, { expiresAt: Date.now() });

  expect(await fetchStatuses(auction)).toEqual({ page: 404, sales: 404, image: 404 });
});

test('a running auction serves its five latest sales, newest first', async () => {
  const { url, submitOps } = await seedCastAuction(SEVEN_SALES);
  await submitOps(buildAssignOp({ teamId: 'team-2', price: 250 }));

  const sales = await fetchSales(url);

  expect(sales).toHaveLength(5);
  expect(sales[0]).toEqual({
    id: 'lot-1',
    kind: 'player',
    label: 'Arjun Mehta',
    soldToTeamId: 'team-2',
    soldPrice: 250,
  });
});

test('a completed auction serves every sale', async () => {
  const { url } = await seedCastAuction({ ...SEVEN_SALES, status: 'completed' });

  expect(await fetchSales(url)).toHaveLength(7);
});
