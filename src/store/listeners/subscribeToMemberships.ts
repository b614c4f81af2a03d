import {
  collectionGroup,
  doc,
  query,
  where,
  type Firestore,
  type Unsubscribe,
} from 'firebase/firestore';
import { auctionSchema, type Auction } from '../../../domain/schemas/auction';
import { participantSchema, type Participant } from '../../../domain/schemas/participant';
import type { Membership } from '../storage/storedSchemas';
import { skipCachedUpdates, subscribeToDocument, subscribeToQuery } from './parsedListeners';
import { isDeniedError, type Observer } from './subscribeWithRetry';

interface AuctionListener {
  unsubscribe: Unsubscribe;
  /** Undefined while loading; null if the auction is gone. */
  auction?: Auction | null;
}

/** Listens to the user's participant documents and to the auction of each. */
export function subscribeToMemberships(
  firestore: Firestore,
  userId: string,
  observer: Observer<Membership[]>,
): Unsubscribe {
  const listenersByAuctionId = new Map<string, AuctionListener>();
  let participants: Participant[] = [];

  function publishMemberships() {
    const memberships: Membership[] = [];
    for (const participant of participants) {
      const auction = listenersByAuctionId.get(participant.auctionId)?.auction;
      if (auction === undefined) return;
      if (auction) memberships.push({ auction, participant });
    }
    observer.onValue(memberships);
  }

  function createAuctionListener(auctionId: string): AuctionListener {
    function setAuction(auction: Auction | null) {
      listener.auction = auction;
      publishMemberships();
    }
    const listener: AuctionListener = {
      unsubscribe: subscribeToDocument(
        doc(firestore, 'auctions', auctionId),
        auctionSchema,
        skipCachedUpdates({
          onValue: setAuction,
          onError: error => (isDeniedError(error) ? setAuction(null) : observer.onError(error)),
        }),
      ),
    };
    return listener;
  }

  function updateAuctionListeners() {
    const auctionIds = new Set(participants.map(participant => participant.auctionId));
    for (const [auctionId, listener] of listenersByAuctionId) {
      if (auctionIds.has(auctionId)) continue;
      listener.unsubscribe();
      listenersByAuctionId.delete(auctionId);
    }
    for (const auctionId of auctionIds) {
      if (listenersByAuctionId.has(auctionId)) continue;
      listenersByAuctionId.set(auctionId, createAuctionListener(auctionId));
    }
  }

  const unsubscribeFromParticipants = subscribeToQuery(
    query(collectionGroup(firestore, 'participants'), where('userId', '==', userId)),
    participantSchema,
    skipCachedUpdates({
      onValue(participantsByPath) {
        participants = Object.values(participantsByPath);
        updateAuctionListeners();
        publishMemberships();
      },
      onError: observer.onError,
    }),
    // Every document of this query has the user's id as its own.
    snapshot => snapshot.ref.path,
  );

  return () => {
    unsubscribeFromParticipants();
    listenersByAuctionId.forEach(listener => listener.unsubscribe());
  };
}
