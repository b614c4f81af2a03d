import { minBy, range } from 'es-toolkit';
import type { AuctionState } from './auctionState';
import { TEAM_COLORS } from './palette';
import { createRefusal, SUCCESS } from './result';
import type { Team, TeamSettings } from './schemas/team';

function getLeastUsedColorIndex(teams: readonly Team[]): number {
  const countUses = (colorIndex: number) =>
    teams.filter(team => team.colorIndex === colorIndex).length;
  return minBy(range(TEAM_COLORS.length), countUses) ?? 0;
}

/** Builds the next team of an auction. Omitted settings take the auction's defaults. */
export function createTeam(
  { auction, teams }: AuctionState,
  fields: Pick<Team, 'id' | 'name'> & Partial<TeamSettings>,
): Team {
  const existingTeams = Object.values(teams);
  return {
    auctionId: auction.id,
    order: Math.max(0, ...existingTeams.map(team => team.order)) + 1,
    budget: auction.defaultBudget,
    maxSquad: auction.defaultMaxSquad,
    minSquad: auction.defaultMinSquad,
    colorIndex: getLeastUsedColorIndex(existingTeams),
    spent: 0,
    squadCount: 0,
    ownerUserId: null,
    ownerName: null,
    isPlaceholder: false,
    imageId: null,
    ...fields,
  };
}

export function validateSquadRange(minSquad: number | null, maxSquad: number) {
  return minSquad !== null && minSquad > maxSquad
    ? createRefusal('min squad above max squad')
    : SUCCESS;
}

export function validateTeam(team: Team) {
  if (team.budget < team.spent) return createRefusal('budget below spent');
  if (team.maxSquad < team.squadCount) return createRefusal('max squad below squad count');
  return validateSquadRange(team.minSquad, team.maxSquad);
}

export function validateTeamRemoval({ auction }: Pick<AuctionState, 'auction'>, team: Team) {
  if (team.squadCount > 0) return createRefusal('team has purchases');
  if (auction.topBid?.teamId === team.id) return createRefusal('team has top bid');
  return SUCCESS;
}
