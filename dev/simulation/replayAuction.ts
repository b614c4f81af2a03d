import { setImmediate } from 'node:timers/promises';
import type { RefusalReason } from '../../domain/refusals';
import { buildReport } from '../../domain/report/buildReport';
import { buildResultsCsv } from '../../domain/report/resultsCsv';
import type { Lot } from '../../domain/schemas/lot';
import {
  closeOpenLot,
  finishAuction,
  openNextLot,
  placeBidForTeam,
} from '../../src/store/actions/liveActions';
import { selectTeams } from '../../src/store/selectors/auctionSelectors';
import { createRowError, type AuctionRecord, type LotRow } from './auctionFiles';
import { setUpAuction, type SimulatedAuction, type TeamOwner } from './setUpAuction';

const MAX_BID_ATTEMPT_COUNT = 5;

function getOwner({ owners }: SimulatedAuction, teamName: string | null | undefined): TeamOwner {
  const owner = owners.find(candidate => candidate.teamName === teamName);
  if (!owner) throw new Error(`teamName=${teamName} has no owner`);
  return owner;
}

function createSaleError({ rowNumber, label, team, price }: LotRow, reason: string) {
  const sale = `label=${label}, team=${team}, price=${price}`;
  return createRowError('lots.csv', rowNumber, `sale refused (${reason}): ${sale}`);
}

/** Bids again, as a person would, when a slow emulator leaves the bid unanswered. */
async function placeBidUntilDecided(
  { client }: TeamOwner,
  auctionId: string,
  amount: number,
): Promise<'accepted' | RefusalReason> {
  for (let attemptCount = 0; attemptCount < MAX_BID_ATTEMPT_COUNT; attemptCount += 1) {
    await client.waitUntilSynced(auctionId);
    const outcome = await client.placeBid(auctionId, amount);
    if (outcome === 'already top bid') return 'accepted';
    if (outcome !== 'offline' && outcome !== 'bid unconfirmed') return outcome;
  }
  return 'bid unconfirmed';
}

async function runLotOnline(simulation: SimulatedAuction, row: LotRow): Promise<void> {
  const { auctionId, host } = simulation;
  host.runHostAction(openNextLot(auctionId));
  if (row.price !== null) {
    const owner = getOwner(simulation, row.team);
    const lotId = host.getAuctionState(auctionId).auction.currentLotId;
    await owner.client.waitForAuction(auctionId, ({ auction }) => auction.currentLotId === lotId);
    const outcome = await placeBidUntilDecided(owner, auctionId, row.price);
    if (outcome !== 'accepted') throw createSaleError(row, outcome);
    const { revision } = owner.client.getAuctionState(auctionId).auction;
    await host.waitForConfirmedState(auctionId, ({ auction }) => auction.revision >= revision);
  }
  host.runHostAction(closeOpenLot(auctionId, row.price === null ? 'unsold' : 'sold'));
  await host.waitUntilSynced(auctionId);
}

function runLotOffline(simulation: SimulatedAuction, row: LotRow): void {
  const { auctionId, host } = simulation;
  host.runHostAction(openNextLot(auctionId));
  if (row.price !== null) {
    const { teamId } = getOwner(simulation, row.team);
    const bid = { teamId, kind: 'bid', amount: row.price } as const;
    const result = host.store.dispatch(placeBidForTeam(auctionId, bid));
    if (!result.ok) throw createSaleError(row, result.reason);
  }
  host.runHostAction(closeOpenLot(auctionId, row.price === null ? 'unsold' : 'sold'));
}

async function runAuctionOnline(simulation: SimulatedAuction, rows: LotRow[]): Promise<void> {
  for (const row of rows) await runLotOnline(simulation, row);
  simulation.host.runHostAction(finishAuction(simulation.auctionId));
}

async function runAuctionOffline(simulation: SimulatedAuction, rows: LotRow[]): Promise<void> {
  const { auctionId, host } = simulation;
  const restartIndex = Math.ceil(rows.length / 2);
  await host.disconnectNetwork();
  rows.slice(0, restartIndex).forEach(row => runLotOffline(simulation, row));

  // The in-memory storage completes its writes within one turn of the event loop.
  await setImmediate();
  await host.restartStore();
  await host.waitForAuction(auctionId, ({ auction }) => auction.status === 'live');

  rows.slice(restartIndex).forEach(row => runLotOffline(simulation, row));
  host.runHostAction(finishAuction(auctionId));
  host.services.network.setAvailable(true);
}

function assertResults(simulation: SimulatedAuction, rows: LotRow[], lots: Lot[]): void {
  rows.forEach((row, index) => {
    const lot = lots[index];
    const expectedTeamId = row.team && getOwner(simulation, row.team).teamId;
    if (lot?.soldToTeamId !== expectedTeamId || lot.soldPrice !== row.price) {
      throw createSaleError(row, `status=${lot?.status} on the server`);
    }
  });
}

/** Runs `record` on the emulators, and returns the results CSV that a bidder's device exports. */
export async function replayAuction(
  record: AuctionRecord,
  { isOffline }: { isOffline: boolean },
): Promise<string> {
  const simulation = await setUpAuction(record);
  const { auctionId, host, owners } = simulation;
  try {
    await (isOffline ? runAuctionOffline : runAuctionOnline)(simulation, record.lots);
    await host.waitUntilSynced(auctionId);

    const { client } = getOwner(simulation, record.teams[0]?.name);
    await client.waitForAuction(auctionId, ({ auction }) => auction.status === 'completed');
    const lots = await client.loadLots(auctionId);
    assertResults(simulation, record.lots, lots);
    return buildResultsCsv(buildReport(selectTeams(client.store.getState(), auctionId), lots));
  } finally {
    await Promise.all(
      [host, ...owners.map(({ client }) => client)].map(client => client.closeClient()),
    );
  }
}
