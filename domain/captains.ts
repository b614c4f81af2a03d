import { isSquadFull } from './bidding';
import type { Team } from './schemas/team';

/**
 * The teams that pick in the next round of captains or keepers: those with the smallest squad.
 * An interrupted round therefore resumes with the teams that it had not reached.
 */
export function getTeamsForPickRound(teams: readonly Team[]): Team[] {
  const teamsWithRoom = teams.filter(team => !isSquadFull(team));
  const minSquadCount = Math.min(...teamsWithRoom.map(team => team.squadCount));
  return teamsWithRoom.filter(team => team.squadCount === minSquadCount);
}
