import { replaceJoinCodeContract } from '../../../domain/callables/auctionContracts';
import { assertHost } from '../auctions/loadAuction';
import { runAuctionCommit } from '../auctions/runAuctionCommit';
import { createEmptyChange } from '../auctions/writeAuctionChanges';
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
      return createEmptyChange(auction);
    });
    return null;
  },
);
