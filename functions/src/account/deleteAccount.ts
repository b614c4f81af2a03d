import { noop } from 'es-toolkit';
import { getAuth } from 'firebase-admin/auth';
import type { Query } from 'firebase-admin/firestore';
import { AuctionDraft } from '../../../domain/AuctionDraft';
import { indexById } from '../../../domain/auctionState';
import { deleteAccountContract } from '../../../domain/callables/accountContracts';
import { opResultSchema } from '../../../domain/schemas/opResult';
import { anonymizeUser } from '../../../domain/userIdentity';
import { destroyAuction } from '../auctions/deleteAuction';
import { runAuctionCommit } from '../auctions/runAuctionCommit';
import { releasePurchases } from '../billing/purchases';
import { defineCallable } from '../callable';
import { firestore, getAuctionCollection, getUserReference, parseDocuments } from '../database';
import { loadMembershipState } from '../joining/commitMembership';
import { getRateLimitReference } from '../rateLimit';
import { getAbuseReportCollection } from '../search/reportListing';
import { getFormerNamesQuery, loadFormerNames } from './formerNames';
import { loadAuctions, loadMemberAuctionIds } from './userAuctions';

function anonymizeInAuction(auctionId: string, userId: string, formerNames: string[]) {
  return runAuctionCommit(auctionId, async ({ auction }) => {
    const [state, opResultsSnapshot] = await Promise.all([
      loadMembershipState(auction, userId),
      getAuctionCollection(auctionId, 'opResults').get(),
    ]);
    const opResults = indexById(parseDocuments(opResultSchema, opResultsSnapshot.docs));
    const before = { ...state, opResults };
    const draft = new AuctionDraft(before);
    anonymizeUser(draft, userId, formerNames);
    return { before, after: draft.state };
  });
}

/** Deletes the auctions that the user hosts, in any status, and anonymises them in the others. */
async function removeFromAuctions(userId: string): Promise<void> {
  const formerNames = await loadFormerNames(userId);
  const auctions = await loadAuctions([
    ...(await loadMemberAuctionIds(userId)),
    ...formerNames.map(({ auctionId }) => auctionId),
  ]);
  for (const auction of auctions) {
    if (auction.hostId === userId) {
      await destroyAuction(auction, noop);
    } else if (!auction.isDeleting) {
      const names = formerNames
        .filter(({ auctionId }) => auctionId === auction.id)
        .map(({ displayName }) => displayName);
      await anonymizeInAuction(auction.id, userId, names);
    }
  }
}

async function deleteQueryResults(query: Query): Promise<void> {
  const snapshot = await query.get();
  await Promise.all(snapshot.docs.map(document => document.ref.delete()));
}

async function deleteAuthUser(userId: string): Promise<void> {
  // Unlike `deleteUser`, this succeeds for a user that an earlier attempt has deleted.
  const [failure] = (await getAuth().deleteUsers([userId])).errors;
  if (failure) throw failure.error;
}

/** Every step can be repeated, and the Auth user goes last, so a failed deletion can be retried. */
export const deleteAccount = defineCallable(
  deleteAccountContract,
  async (_input, userId) => {
    await removeFromAuctions(userId);
    await Promise.all([
      deleteQueryResults(getFormerNamesQuery(userId)),
      deleteQueryResults(getAbuseReportCollection().where('reporterId', '==', userId)),
      deleteQueryResults(getAbuseReportCollection().where('hostId', '==', userId)),
      getRateLimitReference(userId).delete(),
      releasePurchases(userId),
    ]);
    await firestore.recursiveDelete(getUserReference(userId));
    await deleteAuthUser(userId);
    return null;
  },
  { timeoutSeconds: 540 },
);
