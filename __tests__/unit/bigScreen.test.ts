import { range } from 'es-toolkit';
import fc from 'fast-check';
import { getChangeSound, getDisplayedLot } from '../../cast/lotPresentation';
import { paginateSquads, paginateTeams } from '../../cast/pagination';
import {
  applyFixtureOps,
  buildAuctionState,
  FIXTURE_TIME,
} from '../../dev/fixtures/auctionFixtures';
import { buildCastView } from '../../domain/castView';
import {
  buildAssignOp,
  buildCloseOp,
  buildHostBidOp,
  buildOpenOp,
} from '../support/domainBuilders';

const OPEN = buildOpenOp('lot-1');
const BID = buildHostBidOp({ teamId: 'team-1', amount: 100 });
const SALE = buildAssignOp({ price: 200 });

function buildViewAfter(ops, format = 'player') {
  return buildCastView(applyFixtureOps(buildAuctionState({ settings: { format } }), ops));
}

function buildSquadPages(squadSizes) {
  const teams = squadSizes.map((_size, index) => ({ id: `team-${index}` }));
  const sales = teams.flatMap((team, index) =>
    range(squadSizes[index]).map(soldPrice => ({
      id: `${team.id}-${soldPrice}`,
      soldToTeamId: team.id,
      soldPrice,
    })),
  );
  return { sales, ...paginateSquads(teams, sales) };
}

describe('getDisplayedLot', () => {
  test('keeps a result on the stage for 15 seconds', () => {
    expect(getDisplayedLot(buildViewAfter([OPEN, SALE]), FIXTURE_TIME + 14_999).status).toBe(
      'sold',
    );
  });

  test('clears a result after 15 seconds', () => {
    expect(getDisplayedLot(buildViewAfter([OPEN, SALE]), FIXTURE_TIME + 15_000)).toBeNull();
  });

  test('clears a sale that returned to the pool', () => {
    const view = buildViewAfter([OPEN, SALE, { type: 'returnLot', lotId: 'lot-1', round: 1 }]);

    expect(getDisplayedLot(view, FIXTURE_TIME)).toBeNull();
  });
});

test.each([
  ['opening a player', 'player', [OPEN], null],
  ['opening a number', 'number', [OPEN], 'draw'],
  ['a bid', 'player', [OPEN, BID], 'bid'],
  ['an undo', 'player', [OPEN, BID, { type: 'undoBid', bidId: BID.bidId }], null],
  ['a sale', 'player', [OPEN, SALE], 'sold'],
  ['an unsold lot', 'player', [OPEN, buildCloseOp('unsold', null)], 'unsold'],
  ['a pause after a sale', 'player', [OPEN, SALE, { type: 'pause' }], null],
])('getChangeSound picks the sound for %s', (_change, format, ops, expected) => {
  const previousView = buildViewAfter(ops.slice(0, -1), format);

  expect(getChangeSound(previousView, buildViewAfter(ops, format))).toBe(expected);
});

test.each([
  [20, [20]],
  [21, [11, 10]],
])('paginateTeams splits teamCount=%d into pages of %j', (teamCount, expected) => {
  expect(paginateTeams(range(teamCount)).map(page => page.length)).toEqual(expected);
});

describe('paginateSquads', () => {
  test('fits 20 teams with one lot each on one page', () => {
    expect(buildSquadPages(Array(20).fill(1)).pages).toHaveLength(1);
  });

  test('splits a squad of 25 over two cards', () => {
    const { pages } = buildSquadPages([25]);

    expect(pages.flat().map(part => part.sales.length)).toEqual([13, 12]);
  });

  test('keeps a card for a team that bought nothing', () => {
    const { pages } = buildSquadPages([2, 0]);

    expect(pages.flat().map(part => part.team.id)).toEqual(['team-0', 'team-1']);
  });

  test('shows every sale exactly once, within the grid', () => {
    const squadSizes = fc.array(fc.nat(40), { minLength: 2, maxLength: 30, size: 'max' });
    const property = fc.property(squadSizes, sizes => {
      const { sales, pages, rowCount, columnCount } = buildSquadPages(sizes);
      const visibleParts = pages.flatMap(page => page.slice(0, rowCount * columnCount));
      const getIds = list => list.map(sale => sale.id).sort();

      expect(getIds(visibleParts.flatMap(part => part.sales))).toEqual(getIds(sales));
    });

    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
