import { compact } from 'es-toolkit';
import type { GlobalOptions } from 'firebase-functions/options';
import type { z } from 'zod';
import { indexById } from '../../../domain/auctionState';
import { decideBids } from '../../../domain/bidding';
import { submitOpsContract } from '../../../domain/callables/auctionContracts';
import { MAX_LOT_COUNT } from '../../../domain/limits';
import { applyOpBatch, isOpProcessed, parseOpBatch } from '../../../domain/ops/applyOpBatch';
import { getReferencedLotIds } from '../../../domain/ops/opReferences';
import { assertHost } from '../auctions/loadAuction';
import { runAuctionCommit } from '../auctions/runAuctionCommit';
import { defineCallable, RefusalError } from '../callable';
import { loadActivePlan } from '../database';
import { loadStateForOps } from './loadStateForOps';
import { loadPendingBids } from './pendingBids';

async function submitOps(input: z.output<typeof submitOpsContract.input>, userId: string) {
  const opBatch = parseOpBatch(input);
  const validOps = compact(opBatch.ops.map(({ op }) => op));
  const lotCount = validOps.flatMap(getReferencedLotIds).length;
  if (lotCount > MAX_LOT_COUNT) throw new RefusalError('invalid input', `lotCount=${lotCount}`);

  await runAuctionCommit(input.auctionId, async ({ auction }) => {
    assertHost(auction, userId);
    const { queueId, ops } = opBatch;
    if (ops.every(({ sequence }) => isOpProcessed(auction, { queueId, sequence }))) return null;

    // Read before the pending bids, so that a close is due only if every earlier bid is loaded.
    const now = Date.now();
    const [loadedState, pendingBids, plan] = await Promise.all([
      loadStateForOps(auction, validOps),
      loadPendingBids(auction.id),
      loadActivePlan(userId),
    ]);

    const before = { ...loadedState, bids: { ...loadedState.bids, ...indexById(pendingBids) } };
    const after = applyOpBatch(decideBids(before, pendingBids), opBatch, { now, plan });
    return after === before ? null : { before, after };
  });
  return null;
}

export function defineSubmitOps(minInstances: GlobalOptions['minInstances']) {
  return defineCallable(submitOpsContract, submitOps, { minInstances });
}
