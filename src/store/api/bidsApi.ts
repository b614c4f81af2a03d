import { doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { BID_DELIVERY_TIMEOUT_MS, validateBid } from '../../../domain/bidding';
import type { Bid } from '../../../domain/schemas/bid';
import { generateId } from '../ids';
import { isDeniedError } from '../listeners/subscribeWithRetry';
import { observeState } from '../observeState';
import { selectOwnTeam } from '../selectors/auctionSelectors';
import { selectBidDecision, type BidDecision } from '../selectors/bidDecision';
import { selectIsFresh } from '../selectors/connectionSelectors';
import { selectConfirmedState } from '../selectors/opQueueSelectors';
import { requireUserId } from '../selectors/sessionSelectors';
import { getServerNow } from '../serverTime';
import { reconnectRequested } from '../slices/connectionSlice';
import type { RootState, StoreContext } from '../types';
import { defineRequest, getFailureReason, RequestError } from './requests';
import { rootApi } from './rootApi';

const BID_DECISION_TIMEOUT_MS = 8000;

/** The lot, round and amount are those on the button when it was tapped. */
export type BidInput = Pick<Bid, 'auctionId' | 'lotId' | 'round' | 'kind' | 'amount'>;

async function sendBid(bid: BidInput & Pick<Bid, 'teamId'>, context: StoreContext) {
  const { dispatch, getState, services } = context;
  const bidId = generateId(services);
  const selectDecision = (state: RootState) => selectBidDecision(state, { ...bid, id: bidId });
  let stopObserving: (() => void) | undefined;

  const decision = new Promise<BidDecision | null>((resolve, reject) => {
    stopObserving = observeState(context, selectDecision, () =>
      resolve(selectDecision(getState())),
    );
    setDoc(doc(services.firebase.firestore, 'auctions', bid.auctionId, 'bids', bidId), {
      ...bid,
      userId: requireUserId(getState()),
      state: 'pending',
      clientTime: services.clock.getDeviceTime(),
      serverTime: serverTimestamp(),
      expiresAt: Timestamp.fromMillis(dispatch(getServerNow()) + BID_DELIVERY_TIMEOUT_MS),
    }).catch(reject);
  });

  try {
    return await pTimeout(decision, { milliseconds: BID_DECISION_TIMEOUT_MS });
  } catch (error) {
    if (!isDeniedError(error) && getFailureReason(error) !== 'offline') throw error;
    // The bid expired or got no answer: the connection or the clock offset is at fault.
    dispatch(reconnectRequested());
    return null;
  } finally {
    stopObserving?.();
  }
}

async function placeBid(input: BidInput, context: StoreContext): Promise<null> {
  const state = context.getState();
  const confirmedState = selectConfirmedState(state, input.auctionId);
  const team = selectOwnTeam(state, input.auctionId);
  if (!confirmedState || !selectIsFresh(state, input.auctionId)) throw new RequestError('offline');
  if (!team) throw new RequestError('team not found');

  const bid = { ...input, teamId: team.id };
  // `serverTime: 0` leaves the deadline to the server, whose clock decides it.
  const result = validateBid(confirmedState, { ...bid, serverTime: 0 });
  if (!result.ok) throw new RequestError(result.reason);

  const decision = await sendBid(bid, context);
  if (decision !== 'accepted') throw new RequestError(decision ?? 'bid unconfirmed');
  return null;
}

export const bidsApi = rootApi.injectEndpoints({
  endpoints: build => ({
    /** Succeeds when the server accepts the bid; otherwise fails with the reason. */
    placeBid: build.mutation(defineRequest(placeBid)),
  }),
});

export const { usePlaceBidMutation } = bidsApi;
