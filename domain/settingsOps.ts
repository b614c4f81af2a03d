import { isEqual, pickBy } from 'es-toolkit';
import { isBeforeStart } from './auctionState';
import type { Auction, AuctionSettings } from './schemas/auction';
import type { OpRequest } from './schemas/op';
import type { Team } from './schemas/team';

/** The fields of `next` whose value differs in `previous`. */
export function getChangedFields<Fields extends object>(
  previous: Record<string, unknown>,
  next: Fields,
): Partial<Fields> {
  return pickBy(next, (value, key) => !isEqual(value, previous[key]));
}

/** A team field that has the previous default takes the next one. A customised field stays. */
function getTeamChanges(team: Team, previous: AuctionSettings, next: AuctionSettings) {
  return getChangedFields(team, {
    budget: team.budget === previous.defaultBudget ? next.defaultBudget : team.budget,
    maxSquad: team.maxSquad === previous.defaultMaxSquad ? next.defaultMaxSquad : team.maxSquad,
    minSquad: team.minSquad === previous.defaultMinSquad ? next.defaultMinSquad : team.minSquad,
  });
}

function hasFields(changes: object): boolean {
  return Object.keys(changes).length > 0;
}

/** The ops that save `changes`. Before Start, existing teams follow a changed default. */
export function getSettingsOps(
  auction: Auction,
  teams: readonly Team[],
  changes: Partial<AuctionSettings>,
): OpRequest[] {
  if (!hasFields(changes)) return [];
  const ops: OpRequest[] = [{ type: 'updateSettings', changes }];
  if (!isBeforeStart(auction)) return ops;

  for (const team of teams) {
    const teamChanges = getTeamChanges(team, auction, { ...auction, ...changes });
    if (hasFields(teamChanges))
      ops.push({ type: 'updateTeam', teamId: team.id, changes: teamChanges });
  }
  return ops;
}
