import { AuctionDraft } from '../../../domain/AuctionDraft';
import { createAuctionState, type AuctionState } from '../../../domain/auctionState';
import { findOwnedTeam, type JoinRequest } from '../../../domain/membership';
import type { RefusalReason } from '../../../domain/refusals';
import type { Result } from '../../../domain/result';
import type { AuctionAccess } from '../../../domain/schemas/access';
import type { Auction } from '../../../domain/schemas/auction';
import { loadParticipants, loadTeams } from '../auctions/loadAuction';
import { runAuctionCommit } from '../auctions/runAuctionCommit';
import { assertAccepted } from '../callable';
import { getAuctionCollection, loadActivePlan, loadUser } from '../database';

interface MembershipContext extends Omit<JoinRequest, 'choice'> {
  access: AuctionAccess;
}

export async function loadMembershipState(auction: Auction, userId: string) {
  const [teams, participants] = await Promise.all([
    loadTeams(auction.id),
    loadParticipants(auction.id, [userId]),
  ]);
  return createAuctionState(auction, { teams, participants });
}

async function hasBidForOwnedTeam(state: AuctionState, userId: string): Promise<boolean> {
  const team = findOwnedTeam(state, userId);
  if (!team) return false;
  const snapshot = await getAuctionCollection(state.auction.id, 'bids')
    .where('userId', '==', userId)
    .where('teamId', '==', team.id)
    .limit(1)
    .get();
  return !snapshot.empty;
}

/** Commits a change to one user's membership of an auction, or throws its refusal. */
export function commitMembership(
  auctionId: string,
  userId: string,
  applyChange: (draft: AuctionDraft, context: MembershipContext) => Result<RefusalReason>,
): Promise<void> {
  return runAuctionCommit(auctionId, async ({ auction, access }) => {
    const [before, user, hostPlan] = await Promise.all([
      loadMembershipState(auction, userId),
      loadUser(userId),
      loadActivePlan(auction.hostId),
    ]);
    const draft = new AuctionDraft(before);
    const result = applyChange(draft, {
      access,
      user,
      hostPlan,
      hasPlacedBid: await hasBidForOwnedTeam(before, userId),
      newTeamId: getAuctionCollection(auctionId, 'teams').doc().id,
      now: Date.now(),
    });
    assertAccepted(result, `userId=${userId}, auctionId=${auctionId}`);
    return draft.state === before ? null : { before, after: draft.state };
  });
}
