import { keyBy } from 'es-toolkit';
import { AUCTION_FORMAT_VERSION, type Auction, type AuctionSettings } from './schemas/auction';
import type { Bid } from './schemas/bid';
import type { Lot } from './schemas/lot';
import type { OpResult } from './schemas/opResult';
import type { Participant } from './schemas/participant';
import type { Team } from './schemas/team';
import type { User } from './schemas/user';

export type DocumentsById<Document> = Record<string, Document>;

/** The document type of each subcollection of an auction. */
export interface AuctionDocuments {
  teams: Team;
  lots: Lot;
  bids: Bid;
  participants: Participant;
  opResults: OpResult;
}
export type CollectionName = keyof AuctionDocuments;
export type AuctionCollections = {
  [Name in CollectionName]: DocumentsById<AuctionDocuments[Name]>;
};

/** An auction and the loaded subset of its documents. Treated as immutable. */
export interface AuctionState extends AuctionCollections {
  auction: Auction;
}

export function indexById<Document extends { id: string }>(
  documents: readonly Document[],
): DocumentsById<Document> {
  return keyBy(documents, document => document.id);
}

export function createAuctionState(
  auction: Auction,
  collections: Partial<AuctionCollections> = {},
): AuctionState {
  return {
    auction,
    teams: {},
    lots: {},
    bids: {},
    participants: {},
    opResults: {},
    ...collections,
  };
}

interface NewAuction {
  auctionId: string;
  settings: AuctionSettings;
  host: Pick<User, 'id' | 'displayName'>;
  now: number;
}

export function createInitialState({ auctionId, settings, host, now }: NewAuction): AuctionState {
  const auction: Auction = {
    ...settings,
    formatVersion: AUCTION_FORMAT_VERSION,
    id: auctionId,
    hostId: host.id,
    hostName: host.displayName,
    status: getStatusBeforeStart(settings),
    createdAt: now,
    updatedAt: now,
    startedAt: null,
    endedAt: null,
    isDeleting: false,
    currentLotId: null,
    latestLot: null,
    topBid: null,
    skippedTeamIds: [],
    lotEndsAt: null,
    pausedRemainingMs: null,
    openedByDeviceId: null,
    teamCount: 0,
    claimedTeamCount: 0,
    lotCounts: { pending: 0, open: 0, sold: 0, unsold: 0 },
    minPendingBasePrice: 0,
    maxLotOrder: 0,
    revision: 0,
    queueSequences: {},
  };
  const hostParticipant: Participant = {
    id: host.id,
    auctionId,
    userId: host.id,
    displayName: host.displayName,
    role: 'host',
    teamId: null,
    joinedAt: now,
  };
  return createAuctionState(auction, { participants: indexById([hostParticipant]) });
}

export function getStatusBeforeStart({ scheduledAt }: Pick<AuctionSettings, 'scheduledAt'>) {
  return scheduledAt === null ? 'draft' : 'scheduled';
}

type WithStatus = Pick<Auction, 'status'>;

export function isBeforeStart({ status }: WithStatus): boolean {
  return status === 'draft' || status === 'scheduled';
}

export function isRunning({ status }: WithStatus): boolean {
  return status === 'live' || status === 'paused';
}

export function hasEnded({ status }: WithStatus): boolean {
  return status === 'completed' || status === 'cancelled';
}

export function canDelete(auction: WithStatus): boolean {
  return auction.status === 'draft' || hasEnded(auction);
}

export function getOpenLot(auction: Auction): Lot | null {
  return auction.currentLotId === null ? null : auction.latestLot;
}

export function getLotCount({ lotCounts }: Pick<Auction, 'lotCounts'>): number {
  return lotCounts.pending + lotCounts.open + lotCounts.sold + lotCounts.unsold;
}

/** The number of lots that have left the pool: the 39 in "Player 39 of 90". */
export function getOfferedLotCount(auction: Pick<Auction, 'lotCounts'>): number {
  return getLotCount(auction) - auction.lotCounts.pending;
}

export function sortByOrder<Document extends { order: number }>(
  documents: DocumentsById<Document>,
): Document[] {
  return Object.values(documents).sort((left, right) => left.order - right.order);
}
