import { AuctionDraft } from '../AuctionDraft';
import { claimTeam, clearTeamOwner, vacateOwnedTeam } from '../membership';
import { validateTeamCount } from '../plans';
import { createRefusal, SUCCESS } from '../result';
import type { Team } from '../schemas/team';
import { createTeam, validateTeam, validateTeamRemoval } from '../teams';
import type { OpHandler } from './types';

export const addTeams: OpHandler<'addTeams'> = (draft, op, { plan }) => {
  const countOutcome = validateTeamCount(plan, draft.auction.teamCount + op.teams.length);
  if (!countOutcome.ok) return countOutcome;

  // Each team's order and colour depend on the teams before it, and a refusal must add none.
  const trialDraft = new AuctionDraft(draft.state);
  const newTeams: Team[] = [];
  for (const fields of op.teams) {
    if (trialDraft.state.teams[fields.id]) return createRefusal('duplicate id');
    const team = createTeam(trialDraft.state, fields);
    const outcome = validateTeam(team);
    if (!outcome.ok) return outcome;
    trialDraft.setTeam(team);
    newTeams.push(team);
  }
  newTeams.forEach(team => draft.setTeam(team));
  return SUCCESS;
};

export const updateTeam: OpHandler<'updateTeam'> = (draft, { teamId, changes }) => {
  const team = draft.state.teams[teamId];
  if (!team) return createRefusal('team not found');
  const updatedTeam = { ...team, ...changes };
  const outcome = validateTeam(updatedTeam);
  if (outcome.ok) draft.setTeam(updatedTeam);
  return outcome;
};

export const removeTeam: OpHandler<'removeTeam'> = (draft, { teamId }) => {
  const team = draft.state.teams[teamId];
  if (!team) return createRefusal('team not found');
  const outcome = validateTeamRemoval(draft.state, team);
  if (!outcome.ok) return outcome;
  clearTeamOwner(draft, team);
  draft.deleteTeam(teamId);
  return SUCCESS;
};

export const takeTeam: OpHandler<'takeTeam'> = (draft, { teamId }) => {
  const team = draft.state.teams[teamId];
  const host = draft.state.participants[draft.auction.hostId];
  if (!team) return createRefusal('team not found');
  if (!host) return createRefusal('participant not found');
  if (team.ownerUserId && team.ownerUserId !== host.userId) return createRefusal('team taken');
  claimTeam(draft, host, team);
  return SUCCESS;
};

export const releaseTeam: OpHandler<'releaseTeam'> = (draft, { teamId }) => {
  const team = draft.state.teams[teamId];
  if (!team) return createRefusal('team not found');
  clearTeamOwner(draft, team);
  return SUCCESS;
};

export const removeParticipant: OpHandler<'removeParticipant'> = (draft, { userId }) => {
  if (userId === draft.auction.hostId) return createRefusal('host cannot leave');
  if (!draft.state.participants[userId]) return createRefusal('participant not found');
  vacateOwnedTeam(draft, userId);
  draft.deleteParticipant(userId);
  return SUCCESS;
};
