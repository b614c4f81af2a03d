import { buildAuctionState } from '../../dev/fixtures/auctionFixtures';
import { sortByOrder } from '../../domain/auctionState';
import { buildReport } from '../../domain/report/buildReport';

export function buildSoldLot(teamId, price, details = {}) {
  return { ...details, result: { teamId, price } };
}

export function buildFixtureReport(fixture = {}) {
  const { auction, teams, lots } = buildAuctionState(fixture);
  return { auction, report: buildReport(sortByOrder(teams), sortByOrder(lots)) };
}
