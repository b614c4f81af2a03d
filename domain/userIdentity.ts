import { isEqual } from 'es-toolkit';
import type { AuctionDraft } from './AuctionDraft';
import { hasEnded } from './auctionState';
import { clearTeamOwner, findOwnedTeam, vacateOwnedTeam } from './membership';
import type { OpSummary } from './schemas/opResult';

const ANONYMOUS_NAME = 'Deleted user';

/** A placeholder team follows its owner's name, unless the host has renamed it. */
export function renameUser(draft: AuctionDraft, userId: string, displayName: string): void {
  const participant = draft.state.participants[userId];
  if (!participant || participant.displayName === displayName || hasEnded(draft.auction)) return;
  draft.setParticipant({ ...participant, displayName });
  if (draft.auction.hostId === userId) draft.updateAuction({ hostName: displayName });

  const team = findOwnedTeam(draft.state, userId);
  if (!team) return;
  const name = team.isPlaceholder && team.name === team.ownerName ? displayName : team.name;
  draft.setTeam({ ...team, name, ownerName: displayName });
}

function anonymizeTeams(draft: AuctionDraft, userId: string, userNames: string[]): void {
  const ownedTeam = findOwnedTeam(draft.state, userId);
  // The results of an ended auction keep every team, even an unused placeholder.
  if (ownedTeam && hasEnded(draft.auction)) clearTeamOwner(draft, ownedTeam);
  else vacateOwnedTeam(draft, userId);

  for (const team of Object.values(draft.state.teams)) {
    if (team.isPlaceholder && team.ownerUserId === null && userNames.includes(team.name)) {
      draft.setTeam({ ...team, name: ANONYMOUS_NAME });
    }
  }
}

function anonymizeName(name: string | null, personalNames: string[]): string | null {
  return name !== null && personalNames.includes(name) ? ANONYMOUS_NAME : name;
}

function anonymizeOpResults(draft: AuctionDraft, userNames: string[]): void {
  // A name that a team still has after `anonymizeTeams` refers to that team, not to the user.
  const teams = Object.values(draft.state.teams);
  const placeholderNames = userNames.filter(name => teams.every(team => team.name !== name));
  const anonymizeSummary = (summary: OpSummary): OpSummary => ({
    ...summary,
    participantName: anonymizeName(summary.participantName, userNames),
    teamName: anonymizeName(summary.teamName, placeholderNames),
    previousTeamName: anonymizeName(summary.previousTeamName, placeholderNames),
  });

  for (const opResult of Object.values(draft.state.opResults)) {
    const anonymousResult = {
      ...opResult,
      summary: anonymizeSummary(opResult.summary),
      forcedClose: opResult.forcedClose && anonymizeSummary(opResult.forcedClose),
    };
    if (!isEqual(anonymousResult, opResult)) draft.setOpResult(anonymousResult);
  }
}

/** Removes a guest, and every name that they have had in the auction. Their team's sales stand. */
export function anonymizeUser(draft: AuctionDraft, userId: string, formerNames: string[]): void {
  const participant = draft.state.participants[userId];
  const userNames = participant ? [participant.displayName, ...formerNames] : formerNames;
  anonymizeTeams(draft, userId, userNames);
  anonymizeOpResults(draft, userNames);
  if (participant) draft.deleteParticipant(userId);
}
