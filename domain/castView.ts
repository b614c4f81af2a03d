import { isEqual, mapValues, pickBy, union } from 'es-toolkit';
import { isBeforeStart, type AuctionState } from './auctionState';
import { getMinBid } from './bidding';
import type { Auction } from './schemas/auction';
import {
  castAuctionSchema,
  castTeamSchema,
  type CastAuction,
  type CastTeam,
  type CastView,
  type StartedCastView,
} from './schemas/castView';

const CAST_RETENTION_MS = 24 * 60 * 60_000;

function getCastExpiry({ endedAt }: Auction): number | null {
  return endedAt === null ? null : endedAt + CAST_RETENTION_MS;
}

export function isCastViewExpired({ expiresAt }: Pick<CastView, 'expiresAt'>, now: number) {
  return expiresAt !== null && expiresAt <= now;
}

/** True once the auction can have no cast URL: on cancellation, or 24 hours after completion. */
export function hasCastEnded(auction: Auction, now: number): boolean {
  if (auction.status === 'cancelled' || auction.isDeleting) return true;
  return isCastViewExpired({ expiresAt: getCastExpiry(auction) }, now);
}

function buildCastAuction(auction: Auction): CastAuction {
  return castAuctionSchema.parse({
    ...auction,
    expiresAt: getCastExpiry(auction),
    minBid: getMinBid(auction),
  });
}

function buildCastTeams({ teams }: AuctionState): Record<string, CastTeam> {
  return mapValues(teams, team => castTeamSchema.parse(team));
}

/** `state` must hold every team, and its auction must not be cancelled. */
export function buildCastView(state: AuctionState): CastView {
  if (isBeforeStart(state.auction)) return { status: 'waiting', expiresAt: null };
  return {
    ...buildCastAuction(state.auction),
    teams: buildCastTeams(state),
    salesRevision: state.auction.revision,
  };
}

function hasSaleChanged(before: AuctionState, after: AuctionState): boolean {
  return Object.values(after.lots).some(lot => {
    const previousLot = before.lots[lot.id];
    return lot !== previousLot && (lot.status === 'sold' || previousLot?.status === 'sold');
  });
}

function getChangedTeams(before: AuctionState, after: AuctionState) {
  const [previousTeams, teams] = [buildCastTeams(before), buildCastTeams(after)];
  return union(Object.keys(previousTeams), Object.keys(teams))
    .filter(teamId => !isEqual(previousTeams[teamId], teams[teamId]))
    .map(teamId => [teamId, teams[teamId] ?? null] as const);
}

interface CastViewChanges extends Partial<Omit<StartedCastView, 'teams'>> {
  /** Only the changed teams; null for a removed one. */
  teams?: Record<string, CastTeam | null>;
}

/**
 * The fields of a started auction's view that one commit changes. The states need to hold only the
 * documents that the commit loaded.
 */
export function getCastViewChanges(before: AuctionState, after: AuctionState): CastViewChanges {
  const previousAuction = buildCastAuction(before.auction);
  const changes: CastViewChanges = pickBy(
    buildCastAuction(after.auction),
    (value, field) => !isEqual(value, previousAuction[field]),
  );
  const changedTeams = getChangedTeams(before, after);
  if (changedTeams.length > 0) changes.teams = Object.fromEntries(changedTeams);
  if (hasSaleChanged(before, after)) changes.salesRevision = after.auction.revision;
  return changes;
}
