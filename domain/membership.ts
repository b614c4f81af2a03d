import type { AuctionDraft } from './AuctionDraft';
import { hasEnded, type AuctionState } from './auctionState';
import { MAX_NAME_LENGTH } from './limits';
import { validateTeamCount } from './plans';
import { createRefusal, SUCCESS, type Result } from './result';
import type { Participant } from './schemas/participant';
import type { Team } from './schemas/team';
import type { Plan, User } from './schemas/user';
import { createTeam, validateTeamRemoval } from './teams';

export type JoinChoice =
  { kind: 'watch' } | { kind: 'team'; teamId: string } | { kind: 'placeholderTeam' };

export interface JoinRequest {
  user: Pick<User, 'id' | 'displayName'>;
  choice: JoinChoice;
  hasPlacedBid: boolean;
  hostPlan: Plan;
  /** The id to use if a placeholder team is created. */
  newTeamId: string;
  now: number;
}

type JoinRejectReason =
  'auction ended' | 'team locked' | 'team not found' | 'team taken' | 'all teams taken';

export function findOwnedTeam(state: Pick<AuctionState, 'teams'>, userId: string) {
  return Object.values(state.teams).find(team => team.ownerUserId === userId);
}

export function canCreatePlaceholderTeam({ auction }: AuctionState, hostPlan: Plan): boolean {
  return auction.format === 'team' && validateTeamCount(hostPlan, auction.teamCount + 1).ok;
}

function setParticipantTeam(draft: AuctionDraft, participant: Participant, teamId: string | null) {
  const guestRole = teamId === null ? 'spectator' : 'bidder';
  const role = participant.role === 'host' ? 'host' : guestRole;
  draft.setParticipant({ ...participant, role, teamId });
}

export function clearTeamOwner(draft: AuctionDraft, team: Team): void {
  const owner = team.ownerUserId && draft.state.participants[team.ownerUserId];
  if (owner) setParticipantTeam(draft, owner, null);
  draft.setTeam({ ...team, ownerUserId: null, ownerName: null });
}

/** Frees the team that `userId` owns. An unused placeholder team is deleted. */
export function vacateOwnedTeam(draft: AuctionDraft, userId: string): void {
  const team = findOwnedTeam(draft.state, userId);
  if (!team) return;
  clearTeamOwner(draft, team);
  if (team.isPlaceholder && validateTeamRemoval(draft.state, team).ok) draft.deleteTeam(team.id);
}

export function claimTeam(draft: AuctionDraft, participant: Participant, team: Team): void {
  if (team.ownerUserId !== participant.userId) vacateOwnedTeam(draft, participant.userId);
  draft.setTeam({ ...team, ownerUserId: participant.userId, ownerName: participant.displayName });
  setParticipantTeam(draft, participant, team.id);
}

function createSpectator(auctionId: string, { user, now }: JoinRequest): Participant {
  return {
    id: user.id,
    auctionId,
    userId: user.id,
    displayName: user.displayName,
    role: 'spectator',
    teamId: null,
    joinedAt: now,
  };
}

function createPlaceholderTeam(state: AuctionState, { user, newTeamId }: JoinRequest): Team {
  const name = user.displayName.trim().slice(0, MAX_NAME_LENGTH) || 'Guest';
  return { ...createTeam(state, { id: newTeamId, name }), isPlaceholder: true };
}

function isChoiceOfTeam(choice: JoinChoice, team: Team): boolean {
  return choice.kind === 'team' ? choice.teamId === team.id : choice.kind === 'placeholderTeam';
}

export function joinAuction(draft: AuctionDraft, request: JoinRequest): Result<JoinRejectReason> {
  const { user, choice } = request;
  if (hasEnded(draft.auction)) return createRefusal('auction ended');
  const existingParticipant = draft.state.participants[user.id];
  const participant = existingParticipant ?? createSpectator(draft.auction.id, request);

  const ownedTeam = findOwnedTeam(draft.state, user.id);
  // A bidder who left after bidding still owns the team and returns to it.
  if (ownedTeam && (!existingParticipant || isChoiceOfTeam(choice, ownedTeam))) {
    claimTeam(draft, participant, ownedTeam);
    return SUCCESS;
  }
  if (ownedTeam && request.hasPlacedBid) return createRefusal('team locked');

  if (choice.kind === 'watch') {
    vacateOwnedTeam(draft, user.id);
    setParticipantTeam(draft, participant, null);
  } else if (choice.kind === 'team') {
    const team = draft.state.teams[choice.teamId];
    if (!team) return createRefusal('team not found');
    if (team.ownerUserId) return createRefusal('team taken');
    claimTeam(draft, participant, team);
  } else {
    if (!canCreatePlaceholderTeam(draft.state, request.hostPlan)) {
      return createRefusal('all teams taken');
    }
    claimTeam(draft, participant, createPlaceholderTeam(draft.state, request));
  }
  return SUCCESS;
}

export function leaveAuction(
  draft: AuctionDraft,
  { userId, hasPlacedBid }: { userId: string; hasPlacedBid: boolean },
): Result<'host cannot leave'> {
  if (userId === draft.auction.hostId) return createRefusal('host cannot leave');
  if (!draft.state.participants[userId]) return SUCCESS;
  // After a first bid only the host frees the team; otherwise leaving would be a way to swap teams.
  if (!hasPlacedBid && !hasEnded(draft.auction)) vacateOwnedTeam(draft, userId);
  draft.deleteParticipant(userId);
  return SUCCESS;
}
