import { compact } from 'es-toolkit';
import {
  createAuctionState,
  indexById,
  type AuctionState,
  type DocumentsById,
} from '../../../domain/auctionState';
import {
  getReassignedTeamIds,
  getReferencedBidIds,
  getReferencedLotIds,
} from '../../../domain/ops/opReferences';
import type { Auction } from '../../../domain/schemas/auction';
import { bidDocumentSchema } from '../../../domain/schemas/bid';
import { lotSchema } from '../../../domain/schemas/lot';
import type { AuctionOp, OpType } from '../../../domain/schemas/op';
import { opResultSchema } from '../../../domain/schemas/opResult';
import type { Team } from '../../../domain/schemas/team';
import { loadParticipants, loadSnapshotsById, loadTeams } from '../auctions/loadAuction';
import { getAuctionCollection, parseDocuments } from '../database';

/** The ops that can take a lot out of the pool or raise its base price. */
const POOL_REDUCING_OP_TYPES: readonly OpType[] = [
  'openLot',
  'assignLot',
  'updateLot',
  'repriceLots',
  'removeLots',
];

/** Loads enough of the cheapest pending lots that one remains after `ops`, or all for Finish. */
async function loadCheapestLotSnapshots(auctionId: string, ops: AuctionOp[]) {
  if (ops.every(op => op.type === 'placeBidForTeam')) return [];
  const query = getAuctionCollection(auctionId, 'lots')
    .where('status', '==', 'pending')
    .orderBy('basePrice');
  if (ops.some(op => op.type === 'finish')) return (await query.get()).docs;

  const reducingOps = ops.filter(op => POOL_REDUCING_OP_TYPES.includes(op.type));
  return (await query.limit(reducingOps.flatMap(getReferencedLotIds).length + 1).get()).docs;
}

async function loadLots({ id: auctionId, latestLot }: Auction, ops: AuctionOp[]) {
  const lotIds = ops.flatMap(getReferencedLotIds).filter(lotId => lotId !== latestLot?.id);
  const snapshotLists = await Promise.all([
    loadSnapshotsById(auctionId, 'lots', lotIds),
    loadCheapestLotSnapshots(auctionId, ops),
  ]);
  return indexById(compact([...parseDocuments(lotSchema, snapshotLists.flat()), latestLot]));
}

function getAffectedUserIds(auction: Auction, teams: DocumentsById<Team>, op: AuctionOp) {
  if (op.type === 'removeParticipant') return [op.userId];
  return getReassignedTeamIds(op).flatMap(teamId =>
    compact([auction.hostId, teams[teamId]?.ownerUserId]),
  );
}

/** Loads every document that `ops` can read or change, apart from pending bids. */
export async function loadStateForOps(auction: Auction, ops: AuctionOp[]): Promise<AuctionState> {
  const opResultIds = ops.flatMap(op => (op.type === 'dismissOpResults' ? op.opResultIds : []));
  const [teams, lots, bidSnapshots, opResultSnapshots] = await Promise.all([
    loadTeams(auction.id),
    loadLots(auction, ops),
    loadSnapshotsById(auction.id, 'bids', ops.flatMap(getReferencedBidIds)),
    loadSnapshotsById(auction.id, 'opResults', opResultIds),
  ]);
  const userIds = ops.flatMap(op => getAffectedUserIds(auction, teams, op));

  return createAuctionState(auction, {
    teams,
    lots,
    bids: indexById(parseDocuments(bidDocumentSchema, bidSnapshots)),
    opResults: indexById(parseDocuments(opResultSchema, opResultSnapshots)),
    participants: await loadParticipants(auction.id, userIds),
  });
}
