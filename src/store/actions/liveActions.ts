import { sample } from 'es-toolkit';
import { getOpenLot } from '../../../domain/auctionState';
import type { Sale } from '../../../domain/ops/sales';
import type { RefusalReason } from '../../../domain/refusals';
import { createRefusal, SUCCESS, type Result } from '../../../domain/result';
import type { Bid } from '../../../domain/schemas/bid';
import type { Lot } from '../../../domain/schemas/lot';
import type { OpOfType } from '../../../domain/schemas/op';
import { generateId } from '../ids';
import {
  selectAuction,
  selectIsAwaitingBids,
  selectIsAwaitingClose,
  selectPendingLots,
} from '../selectors/auctionSelectors';
import { selectIsFresh } from '../selectors/connectionSelectors';
import type { RootState } from '../types';
import { enqueueOp, type HostAction } from './enqueueOps';

type LotRound = Pick<Lot, 'id' | 'round'>;

function validateBetweenLots(state: RootState, auctionId: string): Result<RefusalReason> {
  if (selectAuction(state, auctionId)?.currentLotId) return createRefusal('lot is open');
  if (selectIsAwaitingClose(state, auctionId)) return createRefusal('close unconfirmed');
  return SUCCESS;
}

function selectPreviousLotId(state: RootState, auctionId: string): string | null {
  return selectAuction(state, auctionId)?.latestLot?.id ?? null;
}

export const openLot =
  (auctionId: string, lot: LotRound): HostAction =>
  (dispatch, getState) => {
    const result = validateBetweenLots(getState(), auctionId);
    if (!result.ok) return result;
    return dispatch(
      enqueueOp(auctionId, {
        type: 'openLot',
        lotId: lot.id,
        round: lot.round,
        previousLotId: selectPreviousLotId(getState(), auctionId),
        deviceId: getState().session.deviceId,
      }),
    );
  };

/** Opens the first pending lot, or in a number draft a random one. */
export const openNextLot =
  (auctionId: string): HostAction =>
  (dispatch, getState) => {
    const pendingLots = selectPendingLots(getState(), auctionId);
    const isDraw = selectAuction(getState(), auctionId)?.format === 'number';
    const lot = isDraw ? sample(pendingLots) : pendingLots[0];
    return lot ? dispatch(openLot(auctionId, lot)) : createRefusal('lot not pending');
  };

export const finishAuction =
  (auctionId: string): HostAction =>
  (dispatch, getState) => {
    const result = validateBetweenLots(getState(), auctionId);
    if (!result.ok) return result;
    const previousLotId = selectPreviousLotId(getState(), auctionId);
    return dispatch(enqueueOp(auctionId, { type: 'finish', previousLotId }));
  };

export const closeOpenLot =
  (auctionId: string, trigger: OpOfType<'closeLot'>['trigger']): HostAction =>
  (dispatch, getState) => {
    const auction = selectAuction(getState(), auctionId);
    const lot = auction && getOpenLot(auction);
    if (!lot) return createRefusal('lot not open');
    if (selectIsAwaitingBids(getState(), auctionId)) return createRefusal('bids pending');
    return dispatch(
      enqueueOp(auctionId, {
        type: 'closeLot',
        lotId: lot.id,
        round: lot.round,
        trigger,
        seenTopBid: auction.topBid,
        isIssuedOffline: !selectIsFresh(getState(), auctionId),
      }),
    );
  };

export const assignLot =
  (auctionId: string, lot: LotRound, sale: Sale): HostAction =>
  (dispatch, getState) => {
    const auction = selectAuction(getState(), auctionId);
    const isOpenLot = auction?.currentLotId === lot.id;
    if (isOpenLot && selectIsAwaitingBids(getState(), auctionId)) {
      return createRefusal('bids pending');
    }
    return dispatch(
      enqueueOp(auctionId, {
        type: 'assignLot',
        lotId: lot.id,
        round: lot.round,
        seenTopBid: isOpenLot ? auction.topBid : null,
        ...sale,
      }),
    );
  };

export const placeBidForTeam =
  (auctionId: string, bid: Pick<Bid, 'teamId' | 'kind' | 'amount'>): HostAction =>
  (dispatch, getState, services) => {
    const auction = selectAuction(getState(), auctionId);
    const lot = auction && getOpenLot(auction);
    if (!lot) return createRefusal('lot not open');
    return dispatch(
      enqueueOp(auctionId, {
        type: 'placeBidForTeam',
        bidId: generateId(services),
        lotId: lot.id,
        round: lot.round,
        ...bid,
      }),
    );
  };

export const undoTopBid =
  (auctionId: string): HostAction =>
  (dispatch, getState) => {
    const topBid = selectAuction(getState(), auctionId)?.topBid;
    if (!topBid) return createRefusal('no bid');
    if (selectIsAwaitingBids(getState(), auctionId)) return createRefusal('bids pending');
    return dispatch(enqueueOp(auctionId, { type: 'undoBid', bidId: topBid.bidId }));
  };
