import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { buildAuctionState, FIXTURE_TIME } from '../../dev/fixtures/auctionFixtures';
import { recordFixtureOps } from '../../dev/fixtures/resultFixtures';
import { seedAuctionState } from '../../dev/seed/seedAuction';
import { seedUser } from '../../dev/seed/seedUser';
import { activityApi } from '../../src/store/api/activityApi';
import { connectClient } from '../support/clients';

/** Seeds an auction that has processed `ops`. Returns a function that loads the next page. */
async function createPageLoader(ops) {
  const spectator = await seedUser();
  const state = buildAuctionState({ auctionId: randomUUID(), spectators: [spectator] });
  const { auctionId } = await seedAuctionState(recordFixtureOps(state, ops, FIXTURE_TIME));
  const { store } = await connectClient(spectator);
  return async function loadPage(scope) {
    const request = activityApi.endpoints.getActivity.initiate(
      { auctionId, scope },
      { direction: 'forward' },
    );
    const { pages } = await store.dispatch(request).unwrap();
    return pages.at(-1);
  };
}

test('reads a long log in pages of 50, newest first', async () => {
  const loadPage = await createPageLoader(
    range(30).flatMap(() => [{ type: 'pause' }, { type: 'resume' }]),
  );

  const pages = [await loadPage('changes'), await loadPage('changes')];

  expect(pages.map(page => page.map(result => result.sequence))).toEqual([
    range(60, 10, -1),
    range(10, 0, -1),
  ]);
});

test('leaves out a rejected op', async () => {
  const loadPage = await createPageLoader([{ type: 'resume' }, { type: 'pause' }]);

  expect(await loadPage('all')).toMatchObject([{ type: 'pause' }]);
});

test('lists the opening of a lot only in the full log', async () => {
  const loadPage = await createPageLoader([
    { type: 'openLot', lotId: 'lot-1', round: 1, previousLotId: null, deviceId: null },
  ]);

  expect(await loadPage('changes')).toEqual([]);
  expect(await loadPage('all')).toMatchObject([{ type: 'openLot' }]);
});
