import { doc } from 'firebase/firestore';
import {
  createAuctionContract,
  deleteAuctionContract,
  duplicateAuctionContract,
  replaceJoinCodeContract,
} from '../../../domain/callables/auctionContracts';
import { auctionAccessSchema, type AuctionAccess } from '../../../domain/schemas/access';
import { skipCachedUpdates, subscribeToDocument } from '../listeners/parsedListeners';
import { subscribeToMemberships } from '../listeners/subscribeToMemberships';
import { subscribeWithRetry } from '../listeners/subscribeWithRetry';
import { membershipsFailed, membershipsReceived } from '../slices/myAuctionsSlice';
import { auctionOpsDiscarded } from '../slices/opQueueSlice';
import type { Membership } from '../storage/storedSchemas';
import type { StoreContext } from '../types';
import { defineCallableRequest, defineRequest, invokeCallable } from './requests';
import { rootApi } from './rootApi';
import { defineSubscription, defineWatch } from './watches';

/** Deleting or duplicating an auction writes every lot and image. */
const BULK_REQUEST_TIMEOUT_MS = 120_000;

function watchMyAuctions(userId: string, context: StoreContext) {
  const { dispatch, services } = context;
  return subscribeWithRetry<Membership[]>({
    context,
    subscribe: observer => subscribeToMemberships(services.firebase.firestore, userId, observer),
    onValue: memberships => dispatch(membershipsReceived(memberships)),
    onFailure: () => dispatch(membershipsFailed()),
  });
}

const watchAccess = defineWatch<string, AuctionAccess | null>((auctionId, { services }, observer) =>
  subscribeToDocument(
    doc(services.firebase.firestore, 'auctions', auctionId, 'private', 'access'),
    auctionAccessSchema,
    skipCachedUpdates(observer),
  ),
);

async function deleteAuction(input: { auctionId: string }, context: StoreContext) {
  await invokeCallable(context, deleteAuctionContract, input, BULK_REQUEST_TIMEOUT_MS);
  context.dispatch(auctionOpsDiscarded(input.auctionId));
  return null;
}

export const auctionsApi = rootApi.injectEndpoints({
  endpoints: build => ({
    watchMyAuctions: build.query(defineSubscription(watchMyAuctions)),
    /** The join code and the cast token, for the host. */
    watchAccess: build.query(watchAccess),
    createAuction: build.mutation(defineCallableRequest(createAuctionContract)),
    duplicateAuction: build.mutation(
      defineCallableRequest(duplicateAuctionContract, BULK_REQUEST_TIMEOUT_MS),
    ),
    replaceJoinCode: build.mutation(defineCallableRequest(replaceJoinCodeContract)),
    deleteAuction: build.mutation(defineRequest(deleteAuction)),
  }),
});

export const {
  useWatchAccessQuery,
  useCreateAuctionMutation,
  useDuplicateAuctionMutation,
  useReplaceJoinCodeMutation,
  useDeleteAuctionMutation,
} = auctionsApi;
