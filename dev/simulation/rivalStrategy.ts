import { getOpenLot, type AuctionState } from '../../domain/auctionState';
import { getMinBid, getRemainingBudget, validateBid } from '../../domain/bidding';
import type { Bid } from '../../domain/schemas/bid';
import type { Team } from '../../domain/schemas/team';

/** Below this level of interest, a rival does not bid even the base price. */
const MIN_INTEREST = 0.25;
/** At full interest, a rival adds this multiple of its budget per free slot to the base price. */
const MAX_SLOT_BUDGET_MULTIPLE = 1.5;

function getValuation(team: Team, basePrice: number, interest: number): number {
  if (interest < MIN_INTEREST) return 0;
  const slotBudget = getRemainingBudget(team) / (team.maxSquad - team.squadCount);
  // Squared, so that most lots go near the base price and a few start a contest.
  return basePrice + slotBudget * MAX_SLOT_BUDGET_MULTIPLE * interest ** 2;
}

/** The valid bid or skip of `team` at `now`, if any. `interest` in the open lot is from 0 to 1. */
export function chooseRivalBid(
  state: AuctionState,
  team: Team,
  { interest, now }: { interest: number; now: number },
): Pick<Bid, 'kind' | 'amount'> | null {
  const lot = getOpenLot(state.auction);
  if (!lot) return null;
  const amount = getMinBid(state.auction);
  const isAffordable = amount <= getValuation(team, lot.basePrice, interest);
  const bid = isAffordable
    ? ({ kind: 'bid', amount } as const)
    : ({ kind: 'skip', amount: 0 } as const);
  const request = { ...bid, lotId: lot.id, round: lot.round, teamId: team.id, serverTime: now };
  return validateBid(state, request).ok ? bid : null;
}
