import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit';
import type { AuctionState } from '../../../domain/auctionState';
import { sessionEnded } from './sessionSlice';

/** `denied` is final: the user was removed, or the data was deleted. `failed` is retried. */
export type ListenerFailure = 'denied' | 'failed';

/** `loading` lasts until the server first answers, also while a stored copy is shown. */
export type SnapshotStatus = 'loading' | 'fresh' | 'stale' | ListenerFailure;

export interface AuctionSnapshot {
  status: SnapshotStatus;
  confirmedState: AuctionState | null;
  /** Bids that have been pending for too long to be shown as if they led. */
  staleBidIds: string[];
}

type SnapshotAction<Fields> = PayloadAction<{ auctionId: string } & Fields>;

/** The last confirmed state of each watched auction, by auction id. */
const initialState: Record<string, AuctionSnapshot> = {};

export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState,
  reducers: {
    watchStarted(state, { payload: auctionId }: PayloadAction<string>) {
      state[auctionId] = { status: 'loading', confirmedState: null, staleBidIds: [] };
    },
    watchEnded(state, { payload: auctionId }: PayloadAction<string>) {
      delete state[auctionId];
    },
    copyRestored(state, { payload }: SnapshotAction<{ auctionState: AuctionState }>) {
      const snapshot = state[payload.auctionId];
      if (!snapshot || snapshot.status === 'denied') return;
      snapshot.confirmedState ??= payload.auctionState;
    },
    snapshotReceived(state, { payload }: SnapshotAction<{ auctionState: AuctionState }>) {
      const snapshot = state[payload.auctionId];
      if (!snapshot) return;
      snapshot.status = 'fresh';
      snapshot.confirmedState = payload.auctionState;
    },
    watchInterrupted(state, { payload }: SnapshotAction<{ status: 'stale' | ListenerFailure }>) {
      const snapshot = state[payload.auctionId];
      if (!snapshot) return;
      snapshot.status = payload.status;
      if (payload.status === 'denied') snapshot.confirmedState = null;
    },
    staleBidsFound(state, { payload }: SnapshotAction<{ bidIds: string[] }>) {
      const snapshot = state[payload.auctionId];
      // An unchanged snapshot keeps its cached prediction.
      if (!snapshot || isEqual(snapshot.staleBidIds, payload.bidIds)) return;
      snapshot.staleBidIds = payload.bidIds;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  watchStarted,
  watchEnded,
  copyRestored,
  snapshotReceived,
  watchInterrupted,
  staleBidsFound,
} = snapshotsSlice.actions;
