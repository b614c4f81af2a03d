import { compact, sum, sumBy } from 'es-toolkit';
import { formatAuctionAmount, formatInteger } from './amountFormat';
import { getLotCount } from './auctionState';
import { getRemainingBudget } from './bidding';
import { MIN_TEAM_COUNT_TO_START } from './ops/lifecycleOps';
import { PLAN_FEATURES, validateTeamCount } from './plans';
import { getRefusalMessage } from './refusals';
import type { Auction } from './schemas/auction';
import type { Lot } from './schemas/lot';
import type { Team } from './schemas/team';
import type { Plan } from './schemas/user';
import { FORMAT_WORDING, formatCount } from './wording';

export interface ReadinessIssue {
  /** A blocker makes Start fail. Any other issue is a warning. */
  isBlocker: boolean;
  /** What the host changes to resolve the issue. */
  subject: 'teams' | 'lots' | 'plan';
  message: string;
}

interface ReadinessInput {
  auction: Auction;
  teams: readonly Team[];
  pendingLots: readonly Lot[];
  /** Null skips the plan check. */
  plan: Plan | null;
}

function getRequiredSlotCount(team: Team): number {
  return Math.max(0, (team.minSquad ?? team.maxSquad) - team.squadCount);
}

function checkTeamCount({ auction }: ReadinessInput): ReadinessIssue | null {
  if (auction.teamCount >= MIN_TEAM_COUNT_TO_START) return null;
  const message =
    auction.format === 'team'
      ? 'At least two bidders must join to start'
      : getRefusalMessage('too few teams');
  return { isBlocker: true, subject: 'teams', message };
}

function checkLotCount({ auction }: ReadinessInput): ReadinessIssue | null {
  if (auction.lotCounts.pending > 0) return null;
  return {
    isBlocker: true,
    subject: 'lots',
    message: getRefusalMessage('no lots', auction.format),
  };
}

function checkPlan({ auction, plan }: ReadinessInput): ReadinessIssue | null {
  if (plan === null || validateTeamCount(plan, auction.teamCount).ok) return null;
  const { name, teamLimit } = PLAN_FEATURES[plan];
  const limitText = formatCount(teamLimit, FORMAT_WORDING[auction.format].teamNoun);
  const message =
    plan === 'none'
      ? getRefusalMessage('plan required')
      : `${name} covers ${limitText}, and this auction has ${auction.teamCount}`;
  return { isBlocker: true, subject: 'plan', message };
}

/** Slots beyond the pool count at the lowest price, because the reservation still covers them. */
function getMinSquadCost(team: Team, ascendingPrices: readonly number[]): number {
  const slotCount = getRequiredSlotCount(team);
  return Math.max(sum(ascendingPrices.slice(0, slotCount)), slotCount * (ascendingPrices[0] ?? 0));
}

function checkBudgets({ auction, teams, pendingLots }: ReadinessInput): ReadinessIssue | null {
  const ascendingPrices = pendingLots.map(lot => lot.basePrice).sort((left, right) => left - right);
  const [firstTeam, ...otherTeams] = teams.filter(
    team => getRemainingBudget(team) < getMinSquadCost(team, ascendingPrices),
  );
  if (!firstTeam) return null;

  const cost = formatAuctionAmount(getMinSquadCost(firstTeam, ascendingPrices), auction.unit);
  const budget = formatAuctionAmount(getRemainingBudget(firstTeam), auction.unit);
  const othersText =
    otherTeams.length > 0 ? `. ${formatCount(otherTeams.length, 'other')} will run short too` : '';
  const message = `${firstTeam.name} needs ${cost} to fill a squad and has ${budget}${othersText}`;
  return { isBlocker: false, subject: 'teams', message };
}

function checkPoolSize({ auction, teams }: ReadinessInput): ReadinessIssue | null {
  const pendingCount = auction.lotCounts.pending;
  const slotCount = sumBy(teams, getRequiredSlotCount);
  if (pendingCount === 0 || pendingCount >= slotCount) return null;
  const poolText = formatCount(pendingCount, FORMAT_WORDING[auction.format].lotNoun);
  const message = `Only ${poolText} for ${formatInteger(slotCount)} squad places`;
  return { isBlocker: false, subject: 'lots', message };
}

/** What prevents or would spoil a start, blockers first. */
export function getReadinessIssues(input: ReadinessInput): ReadinessIssue[] {
  return compact([
    checkTeamCount(input),
    checkLotCount(input),
    checkPlan(input),
    checkBudgets(input),
    checkPoolSize(input),
  ]);
}

/** "6 teams, 90 players, 5 owners joined". */
export function formatSetupCounts(auction: Auction): string {
  const { teamNoun, lotNoun } = FORMAT_WORDING[auction.format];
  return compact([
    formatCount(auction.teamCount, teamNoun),
    formatCount(getLotCount(auction), lotNoun),
    auction.format !== 'team' && `${formatCount(auction.claimedTeamCount, 'owner')} joined`,
  ]).join(', ');
}
