import {
  collection,
  doc,
  documentId,
  limit,
  onSnapshotsInSync,
  orderBy,
  query,
  where,
  type Firestore,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';
import type { z } from 'zod';
import {
  createAuctionState,
  type AuctionCollections,
  type AuctionDocuments,
  type AuctionState,
  type CollectionName,
} from '../../../domain/auctionState';
import { auctionSchema, type Auction } from '../../../domain/schemas/auction';
import { bidDocumentSchema } from '../../../domain/schemas/bid';
import { lotSchema } from '../../../domain/schemas/lot';
import { opResultSchema } from '../../../domain/schemas/opResult';
import { participantSchema } from '../../../domain/schemas/participant';
import { teamSchema } from '../../../domain/schemas/team';
import { subscribeToDocument, subscribeToQuery, type ListenerUpdate } from './parsedListeners';
import { retainStandingBids } from './standingBids';
import { createDeniedError, type Observer } from './subscribeWithRetry';

/** Downloaded on each connection. The host's is larger, since it can undo only a bid that it has. */
const RECENT_BID_COUNTS = { host: 12, guest: 6 };

/**
 * Listens to an auction and the collections that the user's role needs, and publishes them as one
 * consistent state. Publishes `stale` when the connection drops.
 */
export function subscribeToAuction(
  firestore: Firestore,
  { auctionId, userId }: { auctionId: string; userId: string },
  observer: Observer<AuctionState | 'stale'>,
): Unsubscribe {
  const auctionReference = doc(firestore, 'auctions', auctionId);
  const unsubscribeFunctions: Unsubscribe[] = [];
  const collections: Partial<AuctionCollections> = {};
  const unsyncedCollections = new Set<CollectionName>();
  let auctionUpdate: ListenerUpdate<Auction | null> | undefined;
  let publishedState: AuctionState | undefined;
  let hasRoleListeners = false;
  let hasChanges = false;

  function watchCollection<Name extends CollectionName>(
    name: Name,
    schema: z.ZodType<AuctionDocuments[Name]>,
    ...constraints: QueryConstraint[]
  ) {
    unsyncedCollections.add(name);
    unsubscribeFunctions.push(
      subscribeToQuery(query(collection(auctionReference, name), ...constraints), schema, {
        onValue({ data, isFromCache }) {
          Object.assign(collections, { [name]: data });
          if (isFromCache) unsyncedCollections.add(name);
          else unsyncedCollections.delete(name);
          hasChanges = true;
        },
        onError: observer.onError,
      }),
    );
  }

  function watchRoleCollections({ hostId }: Auction) {
    hasRoleListeners = true;
    const role = hostId === userId ? 'host' : 'guest';
    const bidLimit = limit(RECENT_BID_COUNTS[role]);
    watchCollection('bids', bidDocumentSchema, orderBy('serverTime', 'desc'), bidLimit);
    if (role === 'host') {
      watchCollection('lots', lotSchema);
      watchCollection('participants', participantSchema);
      watchCollection('opResults', opResultSchema, where('needsReview', '==', true));
    } else {
      watchCollection('participants', participantSchema, where(documentId(), '==', userId));
    }
  }

  function publishChanges() {
    if (!hasChanges || !auctionUpdate) return;
    hasChanges = false;
    const { data: auction, isFromCache } = auctionUpdate;
    if (isFromCache) return observer.onValue('stale');
    if (auction && unsyncedCollections.size > 0) return;

    if (auction && !auction.isDeleting && collections.participants?.[userId]) {
      const state = createAuctionState(auction, collections);
      publishedState = retainStandingBids(state, publishedState ?? state);
      observer.onValue(publishedState);
    } else {
      observer.onError(createDeniedError(`auctionId=${auctionId} is deleted or was left`));
    }
  }

  unsubscribeFunctions.push(
    subscribeToDocument(auctionReference, auctionSchema, {
      onValue(update) {
        auctionUpdate = update;
        hasChanges = true;
        if (update.data && !hasRoleListeners) watchRoleCollections(update.data);
      },
      onError: observer.onError,
    }),
    onSnapshotsInSync(firestore, publishChanges),
  );
  watchCollection('teams', teamSchema);

  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
