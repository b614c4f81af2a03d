import { randomBytes } from 'node:crypto';
import { createAuctionState } from '../../../domain/auctionState';
import {
  issueCastUrlContract,
  replaceCastUrlContract,
} from '../../../domain/callables/castContracts';
import { buildCastView, hasCastEnded } from '../../../domain/castView';
import { PLAN_FEATURES } from '../../../domain/plans';
import { CAST_TOKEN_BYTE_COUNT } from '../../../domain/schemas/castView';
import { assertHost, loadTeams } from '../auctions/loadAuction';
import { runAuctionCommit } from '../auctions/runAuctionCommit';
import { createEmptyChange } from '../auctions/writeAuctionChanges';
import { defineCallable, RefusalError } from '../callable';
import { getAccessReference, loadActivePlan } from '../database';
import type { CastSettingsReader } from './castSettings';
import { castViews } from './castViews';

interface TokenRequest {
  auctionId: string;
  userId: string;
  isReplacement: boolean;
}

async function assertCastPlan(userId: string): Promise<void> {
  const plan = await loadActivePlan(userId);
  if (!PLAN_FEATURES[plan].canCast) {
    throw new RefusalError('cast plan required', `userId=${userId}, plan=${plan}`);
  }
}

/** Only a new token needs a plan, so an expired plan still gets the token that it was issued. */
async function issueToken({ auctionId, userId, isReplacement }: TokenRequest): Promise<string> {
  let token = randomBytes(CAST_TOKEN_BYTE_COUNT).toString('hex');
  await runAuctionCommit(auctionId, async ({ auction, access }, batch) => {
    assertHost(auction, userId);
    if (hasCastEnded(auction, Date.now())) {
      throw new RefusalError('auction ended', `auctionId=${auctionId}, status=${auction.status}`);
    }
    if (access.castToken && !isReplacement) {
      token = access.castToken;
      return null;
    }
    await assertCastPlan(userId);

    const state = createAuctionState(auction, { teams: await loadTeams(auctionId) });
    if (access.castToken) batch.delete(castViews.doc(access.castToken));
    batch.create(castViews.doc(token), buildCastView(state));
    batch.update(getAccessReference(auctionId), { castToken: token });
    return createEmptyChange(auction);
  });
  return token;
}

export function defineCastUrlCallables(readSettings: CastSettingsReader) {
  async function issueAddress(request: TokenRequest) {
    return { baseUrl: readSettings().baseUrl, token: await issueToken(request) };
  }
  return {
    issueCastUrl: defineCallable(issueCastUrlContract, ({ auctionId }, userId) =>
      issueAddress({ auctionId, userId, isReplacement: false }),
    ),
    replaceCastUrl: defineCallable(replaceCastUrlContract, ({ auctionId }, userId) =>
      issueAddress({ auctionId, userId, isReplacement: true }),
    ),
  };
}
