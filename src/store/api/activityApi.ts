import { difference } from 'es-toolkit';
import {
  collection,
  endBefore,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import pTimeout from 'p-timeout';
import type { DocumentsById } from '../../../domain/auctionState';
import { opTypeSchema, type OpType } from '../../../domain/schemas/op';
import { opResultSchema, type OpResult } from '../../../domain/schemas/opResult';
import { parseDocument, skipCachedUpdates, subscribeToQuery } from '../listeners/parsedListeners';
import type { StoreContext } from '../types';
import { defineRequest, REQUEST_TIMEOUT_MS, RequestError } from './requests';
import { rootApi } from './rootApi';
import { defineWatch } from './watches';

const PAGE_SIZE = 50;

/** `changes` leaves out the ops that every lot goes through, which would bury a correction. */
export type ActivityScope = 'changes' | 'all';

const LOGGED_OP_TYPES = difference<OpType>(opTypeSchema.options, ['dismissOpResults']);
const OP_TYPES_BY_SCOPE: Record<ActivityScope, OpType[]> = {
  changes: difference<OpType>(LOGGED_OP_TYPES, ['openLot', 'placeBidForTeam', 'closeLot']),
  all: LOGGED_OP_TYPES,
};

export interface ActivityFilter {
  auctionId: string;
  scope: ActivityScope;
}

/** An entry's position in the log. Null stands for no bound. */
type ActivityCursor = Pick<OpResult, 'revision' | 'sequence'> | null;

function buildActivityQuery({ services }: StoreContext, { auctionId, scope }: ActivityFilter) {
  return query(
    collection(services.firebase.firestore, 'auctions', auctionId, 'opResults'),
    where('rejectReason', '==', null),
    where('type', 'in', OP_TYPES_BY_SCOPE[scope]),
    orderBy('revision', 'desc'),
    orderBy('sequence', 'desc'),
  );
}

async function getActivityPage(
  { queryArg: filter, pageParam: cursor }: { queryArg: ActivityFilter; pageParam: ActivityCursor },
  context: StoreContext,
): Promise<OpResult[]> {
  if (!context.getState().connection.isNetworkAvailable) throw new RequestError('offline');
  const pageQuery = query(
    buildActivityQuery(context, filter),
    ...(cursor ? [startAfter(cursor.revision, cursor.sequence)] : []),
    limit(PAGE_SIZE),
  );
  const { docs } = await pTimeout(getDocsFromServer(pageQuery), {
    milliseconds: REQUEST_TIMEOUT_MS,
  });
  return docs.map(snapshot => parseDocument(opResultSchema, snapshot));
}

const watchNewActivity = defineWatch<
  ActivityFilter & { cursor: ActivityCursor },
  DocumentsById<OpResult>
>(({ cursor, ...filter }, context, observer) => {
  const newEntriesQuery = query(
    buildActivityQuery(context, filter),
    ...(cursor ? [endBefore(cursor.revision, cursor.sequence)] : []),
  );
  return subscribeToQuery(newEntriesQuery, opResultSchema, skipCachedUpdates(observer));
});

// The log only grows at its newest end, so each older page is read once and never listened to.
export const activityApi = rootApi.injectEndpoints({
  endpoints: build => ({
    /** Applied ops, newest first. */
    getActivity: build.infiniteQuery<OpResult[], ActivityFilter, ActivityCursor>({
      ...defineRequest(getActivityPage),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage[PAGE_SIZE - 1],
      },
    }),
    /** Applied ops that are newer than `cursor`. */
    watchNewActivity: build.query(watchNewActivity),
  }),
});

export const { useGetActivityInfiniteQuery, useWatchNewActivityQuery } = activityApi;
