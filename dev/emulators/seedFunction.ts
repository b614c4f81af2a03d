import { onCall } from 'firebase-functions/https';
import { insertAuction } from '../../functions/src/auctions/insertAuction';
import { commitWithRetry } from '../../functions/src/auctions/runAuctionCommit';
import { generateJoinCode } from '../../functions/src/joining/joinCodes';
import type { SeededAuction, SeedRequest } from '../seed/seedAuction';

/** Inserts a prepared auction with the server's own write path. Never deployed. */
export const seedAuction = onCall<SeedRequest, Promise<SeededAuction>>(({ data }) =>
  commitWithRetry(async batch => {
    const code = data.code ?? generateJoinCode();
    insertAuction(batch, data.state, code);
    return { auctionId: data.state.auction.id, code };
  }),
);
