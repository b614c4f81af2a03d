import { randomUUID } from 'node:crypto';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { buildAuctionState } from '../../dev/fixtures/auctionFixtures';
import { mergeDocument, readDocument } from '../../dev/seed/adminDatabase';
import { seedAuction } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { buildListing, buildListingDocument } from '../../domain/search/listings';
import { enqueueOp } from '../../src/store/actions/enqueueOps';
import { searchApi } from '../../src/store/api/searchApi';
import { callFunction, expectRefusal } from '../support/callables';
import { connectClient } from '../support/clients';

/** Stores only the listing of an auction. Without `startDelayMs` the auction is live. */
function seedListing({ name, startDelayMs, hostId = 'host' }) {
  const isLive = startDelayMs === undefined;
  const { auction } = buildAuctionState({
    auctionId: randomUUID(),
    host: { id: hostId, displayName: 'Tom Becker' },
    status: isLive ? 'live' : 'scheduled',
    settings: {
      name,
      visibility: 'listed',
      scheduledAt: isLive ? null : Date.now() + startDelayMs,
    },
  });
  return mergeDocument(`listings/${auction.id}`, buildListingDocument(buildListing(auction)));
}

/** The names on each page of results. */
async function searchAllPages(queryText, hiddenHostIds = []) {
  const { store } = await connectClient(await seedUser());
  const fetchPage = options =>
    store.dispatch(
      searchApi.endpoints.searchListings.initiate({ queryText, hiddenHostIds }, options),
    );
  let result = await fetchPage();
  while (result.hasNextPage) result = await fetchPage({ direction: 'forward' });
  return result.data.pages.map(page => page.listings.map(listing => listing.name));
}

describe('searchListings', () => {
  test('returns live auctions, then those that start within 30 days, soonest first', async () => {
    await Promise.all([
      seedListing({ name: 'Window in 31 days', startDelayMs: 31 * millisecondsInDay }),
      seedListing({ name: 'Window in 29 days', startDelayMs: 29 * millisecondsInDay }),
      seedListing({ name: 'Window 1 hour late', startDelayMs: -millisecondsInHour }),
      seedListing({ name: 'Window 7 hours late', startDelayMs: -7 * millisecondsInHour }),
      seedListing({ name: 'Window live' }),
    ]);

    expect(await searchAllPages('WINDOW')).toEqual([
      ['Window live', 'Window 1 hour late', 'Window in 29 days'],
    ]);
  });

  test.each([
    ['(', 'Padel (Mixed)'],
    ['c++', 'C++ Guild Cup'],
    ['É', 'Coupe élite'],
    ['__a__', 'Reserved __a__'],
    ['t. `/\\🏏', 'St. `/\\🏏 Cup'],
  ])('%j finds %j', async (queryText, name) => {
    await seedListing({ name });

    expect((await searchAllPages(queryText)).flat()).toContain(name);
  });

  test('returns each match once across pages, also among equal start times', async () => {
    const names = range(10, 60).map(index => `Paged ${index}`);
    await Promise.all(
      names.map((name, index) =>
        seedListing({ name, startDelayMs: index < 25 ? undefined : millisecondsInDay }),
      ),
    );

    const pages = await searchAllPages('paged');

    expect(pages[0]).toHaveLength(20);
    expect(pages.flat().sort()).toEqual(names);
  });

  test('reads past a full page of candidates that do not match', async () => {
    await Promise.all(range(25).map(() => seedListing({ name: 'fghij abcde' })));
    await seedListing({ name: 'abcdefghij', startDelayMs: millisecondsInDay });

    expect(await searchAllPages('abcdefghij')).toEqual([['abcdefghij']]);
  });

  test("omits a hidden host's auctions", async () => {
    await seedListing({ name: 'Filter hidden', hostId: 'hidden-host' });
    await seedListing({ name: 'Filter visible' });

    expect(await searchAllPages('filter', ['hidden-host'])).toEqual([['Filter visible']]);
  });
});

describe('the listing of a live auction', () => {
  async function openListedAuction() {
    const user = await seedUser({ plan: 'pro' });
    const { auctionId } = await seedAuction({
      host: user,
      settings: { visibility: 'listed' },
      teams: [{ owner: user }, {}],
      openLotId: 'lot-1',
    });
    return { auctionId, host: await connectClient(user, auctionId) };
  }

  async function readListingAfterOp(op) {
    const { auctionId, host } = await openListedAuction();
    host.runHostAction(enqueueOp(auctionId, op));
    await host.waitUntilSynced(auctionId);
    return readDocument(`listings/${auctionId}`);
  }

  test('follows a new name', async () => {
    const listing = await readListingAfterOp({
      type: 'updateSettings',
      changes: { name: 'Zq Cup' },
    });

    expect(listing).toMatchObject({ name: 'Zq Cup', sortKeysByToken: { ':zq': listing.sortKey } });
  });

  test.each([{ type: 'updateSettings', changes: { visibility: 'private' } }, { type: 'cancel' }])(
    'is deleted by %j',
    async op => expect(await readListingAfterOp(op)).toBeUndefined(),
  );

  test('is not written by a bid', async () => {
    const { auctionId, host } = await openListedAuction();
    await mergeDocument(`listings/${auctionId}`, { isUnwritten: true });

    expect(await host.placeBid(auctionId, 100)).toBe('accepted');

    expect(await readDocument(`listings/${auctionId}`)).toMatchObject({ isUnwritten: true });
  });
});

describe('reportListing', () => {
  test('stores the reason with the reported name', async () => {
    const user = await seedUser();
    const { auctionId } = await seedAuction({
      settings: { name: 'Win $$$', visibility: 'listed' },
    });

    await callFunction(user, 'reportListing', { auctionId, reason: 'spam' });

    expect(await readDocument(`abuseReports/${auctionId}_${user.id}`)).toMatchObject({
      name: 'Win $$$',
      reason: 'spam',
    });
  });

  test('refuses a private auction', async () => {
    const { auctionId } = await seedAuction();

    const call = callFunction(await seedUser(), 'reportListing', { auctionId, reason: 'spam' });

    await expectRefusal(call, 'auction not found');
  });
});
