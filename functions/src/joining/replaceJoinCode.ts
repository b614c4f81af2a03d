import { createAuctionState } from '../../../domain/auctionState';
import { replaceJoinCodeContract } from '../../../domain/callables/auctionContracts';
import { assertHost } from '../auctions/loadAuction';
import { runAuctionCommit } from '../auctions/runAuctionCommit';
import { defineCallable } from '../callable';
import { getAccessReference, getJoinCodeReference } from '../database';
import { generateJoinCode } from './joinCodes';

export const replaceJoinCode = defineCallable(
  replaceJoinCodeContract,
  async ({ auctionId }, userId) => {
    await runAuctionCommit(auctionId, async ({ auction, access }, batch) => {
      assertHost(auction, userId);
      const code = generateJoinCode();
      batch.create(getJoinCodeReference(code), { auctionId });
      batch.delete(getJoinCodeReference(access.code));
      batch.update(getAccessReference(auctionId), { code });
      // An empty change still increments the revision, which a concurrent deletion depends on.
      const state = createAuctionState(auction);
      return { before: state, after: state };
    });
    return null;
  },
);
