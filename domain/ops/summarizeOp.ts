import { getOpenLot, type AuctionState } from '../auctionState';
import type { Lot } from '../schemas/lot';
import type { AuctionOp } from '../schemas/op';
import type { OpSummary } from '../schemas/opResult';

export const EMPTY_SUMMARY: OpSummary = {
  lotId: null,
  lotLabel: null,
  teamName: null,
  amount: null,
  previousTeamName: null,
  previousAmount: null,
  participantName: null,
  itemCount: null,
  isIssuedOffline: null,
};

function getTeamName(state: AuctionState, teamId: string | null | undefined): string | null {
  return (teamId && state.teams[teamId]?.name) ?? null;
}

function describeLot(state: AuctionState, lotId: string): Partial<OpSummary> {
  const lot = state.lots[lotId];
  return {
    lotId,
    lotLabel: lot?.label ?? null,
    previousTeamName: getTeamName(state, lot?.soldToTeamId),
    previousAmount: lot?.soldPrice ?? null,
  };
}

function describeLots(state: AuctionState, lotIds: string[]): Partial<OpSummary> {
  return { ...describeLot(state, lotIds[0] ?? ''), itemCount: lotIds.length };
}

function describeOffer(state: AuctionState, teamId: string, amount: number | null) {
  return { teamName: getTeamName(state, teamId), amount };
}

function describeOp(state: AuctionState, op: AuctionOp): Partial<OpSummary> {
  switch (op.type) {
    case 'addTeams':
      return { itemCount: op.teams.length, teamName: op.teams[0]?.name ?? null };
    case 'updateTeam':
      return {
        teamName: op.changes.name ?? getTeamName(state, op.teamId),
        amount: op.changes.budget ?? null,
        previousTeamName: getTeamName(state, op.teamId),
        previousAmount: state.teams[op.teamId]?.budget ?? null,
      };
    case 'removeTeam':
    case 'takeTeam':
    case 'releaseTeam':
      return {
        teamName: getTeamName(state, op.teamId),
        participantName: state.teams[op.teamId]?.ownerName ?? null,
      };
    case 'removeParticipant':
      return { participantName: state.participants[op.userId]?.displayName ?? null };
    case 'addLots':
      return { itemCount: op.lots.length, lotLabel: op.lots[0]?.label ?? null };
    case 'removeLots':
      return describeLots(state, op.lotIds);
    case 'repriceLots':
      return { ...describeLots(state, op.lotIds), amount: op.basePrice };
    case 'reofferLots':
      return { ...describeLots(state, op.lotIds), amount: op.maxBasePrice };
    case 'updateLot': {
      const { basePrice = null } = op.changes;
      const isUnchanged = basePrice === state.lots[op.lotId]?.basePrice;
      return { ...describeLot(state, op.lotId), amount: isUnchanged ? null : basePrice };
    }
    case 'openLot':
    case 'returnLot':
      return describeLot(state, op.lotId);
    case 'placeBidForTeam':
      return {
        ...describeLot(state, op.lotId),
        ...describeOffer(state, op.teamId, op.kind === 'bid' ? op.amount : null),
      };
    case 'undoBid': {
      const bid = state.bids[op.bidId];
      return {
        ...describeLot(state, bid?.lotId ?? getOpenLot(state.auction)?.id ?? ''),
        ...(bid && describeOffer(state, bid.teamId, bid.amount)),
      };
    }
    case 'closeLot': {
      const winningBid = op.trigger === 'unsold' ? null : op.seenTopBid;
      return {
        ...describeLot(state, op.lotId),
        ...(winningBid && describeOffer(state, winningBid.teamId, winningBid.amount)),
        isIssuedOffline: op.isIssuedOffline,
      };
    }
    case 'assignLot':
    case 'correctSale':
      return { ...describeLot(state, op.lotId), ...describeOffer(state, op.teamId, op.price) };
    default:
      return {};
  }
}

/** Describes what `op` asks for. `state` is the state before the op. */
export function summarizeOp(state: AuctionState, op: AuctionOp): OpSummary {
  return { ...EMPTY_SUMMARY, ...describeOp(state, op) };
}

export function summarizeClosedLot(state: AuctionState, lot: Lot): OpSummary {
  return {
    ...EMPTY_SUMMARY,
    lotId: lot.id,
    lotLabel: lot.label,
    teamName: getTeamName(state, lot.soldToTeamId),
    amount: lot.soldPrice,
  };
}
