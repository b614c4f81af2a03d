import { range } from 'es-toolkit';
import { buildAuctionState } from '../../dev/fixtures/auctionFixtures';
import { getCountdownPhase, getRingFraction } from '../../domain/countdownPhase';
import { formatPriceRatio } from '../../domain/lotText';
import { getDetailTabs } from '../../src/screens/LiveAuction/details/detailTabs';
import { getTeamGridLayout } from '../../src/screens/LiveAuction/host/teamGridLayout';
import {
  selectConfirmedTopBid,
  selectLeadingTeam,
} from '../../src/screens/LiveAuction/liveSelectors';
import { describeBidLimit, describeOwner } from '../../src/screens/LiveAuction/teams/teamText';
import {
  formatBidAge,
  formatCountdown,
  formatTimeToStart,
} from '../../src/screens/LiveAuction/timing/durationText';
import { buildBid } from '../support/domainBuilders';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

describe('time', () => {
  test.each([
    [10_001, 'running'],
    [10_000, 'final'],
    [6000, 'goingOnce'],
    [3000, 'goingTwice'],
    [0, 'expired'],
    [-2000, 'awaitingHost'],
  ])('with %i ms remaining the countdown phase is %s', (remainingMs, expectedPhase) => {
    expect(getCountdownPhase(MINUTE_MS, MINUTE_MS - remainingMs)).toBe(expectedPhase);
  });

  test.each([
    [18_000, 0.6],
    [10_000, 1],
    [7000, 0.7],
  ])('with %i ms of 30 s remaining the ring fraction is %d', (remainingMs, expectedFraction) => {
    expect(getRingFraction(remainingMs, 30)).toBe(expectedFraction);
  });

  test.each([
    [99, '99'],
    [125, '2:05'],
  ])('a countdown of %i s reads "%s"', (seconds, expectedText) => {
    expect(formatCountdown(seconds)).toBe(expectedText);
  });

  test.each([
    [-500, 'now'],
    [12_900, '12 s'],
    [3 * MINUTE_MS, '3 min'],
    [2 * HOUR_MS, '2 h'],
  ])('a bid that is %i ms old reads "%s"', (ageMs, expectedText) => {
    expect(formatBidAge(0, ageMs)).toBe(expectedText);
  });

  test.each([
    [72 * HOUR_MS, '3 days'],
    [23 * HOUR_MS, '23 hours'],
    [90 * MINUTE_MS, '90 min'],
    [245_000, '4:05'],
    [0, null],
  ])('a start in %i ms reads %p', (remainingMs, expectedText) => {
    expect(formatTimeToStart(remainingMs, 0)).toBe(expectedText);
  });
});

test.each([
  [1250, 500, '2.5× base price'],
  [199, 100, '1.9× base price'],
  [110, 100, null],
  [50, 0, null],
])('a sale at %i from a base of %i has the ratio text %p', (soldPrice, basePrice, expectedText) => {
  expect(formatPriceRatio({ soldPrice, basePrice })).toBe(expectedText);
});

test("a team's maximum bid leaves the reservation for its other squad slots", () => {
  const { auction, teams } = buildAuctionState({
    teams: [{ budget: 1000, maxSquad: 3 }, {}],
    openLotId: 'lot-1',
  });

  expect(describeBidLimit(auction, teams['team-1'])).toBe('Max bid 800');
});

describe("with team-2's bid pending over team-1's", () => {
  const confirmedState = buildAuctionState({
    openLotId: 'lot-1',
    bids: [{ teamId: 'team-1', amount: 100 }],
  });
  const pendingBid = buildBid({ teamId: 'team-2', amount: 110 });
  const bids = { ...confirmedState.bids, [pendingBid.id]: pendingBid };
  const storeState = {
    snapshots: { 'auction-1': { confirmedState: { ...confirmedState, bids }, staleBidIds: [] } },
    opQueue: { ops: [] },
  };

  test('no team is shown as leading', () => {
    expect(selectLeadingTeam(storeState, 'auction-1')).toBeUndefined();
  });

  test("the confirmed top bid is still team-1's", () => {
    expect(selectConfirmedTopBid(storeState, 'auction-1').teamId).toBe('team-1');
  });
});

describe('the tabs', () => {
  test('of a number draft promise no order', () => {
    const { tabs } = getDetailTabs({ status: 'live', format: 'number', hasOwnTeam: false }, null);

    expect(tabs.map(tab => tab.label)).toEqual(['Bids', 'Undrawn', 'Results']);
  });

  test('move from Joined to Bids at Start', () => {
    const { activeTab } = getDetailTabs(
      { status: 'live', format: 'player', hasOwnTeam: true },
      'owners',
    );

    expect(activeTab.label).toBe('Bids');
  });
});

describe("the host's team grid", () => {
  test.each([
    [2, 3, { isWide: true, rowCount: 1, columnWidth: 165 }],
    [8, 3, { isWide: false, rowCount: 2, columnWidth: 82.5 }],
    [12, 3, { isWide: false, rowCount: 3, columnWidth: 82.5 }],
    [12, 2, { isWide: false, rowCount: 2, columnWidth: 55 }],
  ])('fits %i teams in up to %i rows of a phone', (teamCount, maxRowCount, expectedLayout) => {
    expect(getTeamGridLayout(range(teamCount), { width: 330, maxRowCount })).toMatchObject(
      expectedLayout,
    );
  });

  test('fills each row from left to right', () => {
    const { columns } = getTeamGridLayout(['A', 'B', 'C', 'D', 'E'], {
      width: 330,
      maxRowCount: 2,
    });

    expect(columns).toEqual([['A', 'D'], ['B', 'E'], ['C']]);
  });

  test('shows half a column when it scrolls', () => {
    const { columnWidth } = getTeamGridLayout(range(20), { width: 330, maxRowCount: 2 });

    expect(330 / columnWidth).toBe(5.5);
  });
});

test("a placeholder team does not repeat its owner's name", () => {
  expect(describeOwner({ name: 'Rosa Vidal', ownerName: 'Rosa Vidal' })).toBe('Joined');
});
