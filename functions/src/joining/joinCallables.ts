import { hasEnded, sortByOrder } from '../../../domain/auctionState';
import {
  changeTeamContract,
  joinAuctionContract,
  leaveAuctionContract,
  lookUpJoinCodeContract,
  spectateAuctionContract,
} from '../../../domain/callables/joinContracts';
import * as membership from '../../../domain/membership';
import { createRefusal, SUCCESS } from '../../../domain/result';
import { loadStoredAuction } from '../auctions/loadAuction';
import { defineCallable, RefusalError } from '../callable';
import { loadActivePlan } from '../database';
import { consumeRateLimit, type RateLimit } from '../rateLimit';
import { commitMembership, loadMembershipState } from './commitMembership';
import { findAuctionIdByCode } from './joinCodes';

/** For the changes that need no code. Each is a commit that competes with the auction's bids. */
const MEMBERSHIP_CHANGE_LIMIT: RateLimit = {
  name: 'membershipChange',
  maxRequestCount: 60,
  windowMs: 5 * 60_000,
};

export const lookUpJoinCode = defineCallable(lookUpJoinCodeContract, async ({ code }, userId) => {
  const { auction } = await loadStoredAuction(await findAuctionIdByCode(code, userId));
  const [state, hostPlan] = await Promise.all([
    loadMembershipState(auction, userId),
    loadActivePlan(auction.hostId),
  ]);
  const role = state.participants[userId]?.role ?? null;
  if (hasEnded(auction) && role === null) {
    throw new RefusalError('auction ended', `status=${auction.status}`);
  }
  // A bidder who left after bidding is offered only the team that they still own.
  const ownedTeam = membership.findOwnedTeam(state, userId);
  const teams = ownedTeam ? [ownedTeam] : sortByOrder(state.teams);
  return {
    auction,
    role,
    teams: teams.map(team => ({ ...team, isTaken: team.ownerUserId !== null && !ownedTeam })),
    canCreatePlaceholderTeam: !ownedTeam && membership.canCreatePlaceholderTeam(state, hostPlan),
  };
});

export const joinAuction = defineCallable(joinAuctionContract, async ({ code, choice }, userId) => {
  const auctionId = await findAuctionIdByCode(code, userId);
  await commitMembership(auctionId, userId, (draft, context) => {
    if (context.access.code !== code) return createRefusal('code not found');
    return membership.joinAuction(draft, { ...context, choice });
  });
  return { auctionId };
});

export const spectateAuction = defineCallable(
  spectateAuctionContract,
  async ({ auctionId }, userId) => {
    await consumeRateLimit(userId, MEMBERSHIP_CHANGE_LIMIT);
    await commitMembership(auctionId, userId, (draft, context) => {
      if (userId in draft.state.participants) return SUCCESS;
      if (draft.auction.visibility !== 'listed') return createRefusal('auction not found');
      return membership.joinAuction(draft, { ...context, choice: { kind: 'watch' } });
    });
    return null;
  },
);

export const changeTeam = defineCallable(
  changeTeamContract,
  async ({ auctionId, teamId }, userId) => {
    await consumeRateLimit(userId, MEMBERSHIP_CHANGE_LIMIT);
    await commitMembership(auctionId, userId, (draft, context) => {
      if (!draft.state.participants[userId]?.teamId) return createRefusal('code required');
      return membership.joinAuction(draft, { ...context, choice: { kind: 'team', teamId } });
    });
    return null;
  },
);

export const leaveAuction = defineCallable(leaveAuctionContract, async ({ auctionId }, userId) => {
  await commitMembership(auctionId, userId, (draft, { hasPlacedBid }) =>
    membership.leaveAuction(draft, { userId, hasPlacedBid }),
  );
  return null;
});
