import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionStarted } from './sessionSlice';
import { snapshotReceived } from './snapshotsSlice';

const initialState = {
  /** The operating system's report. */
  isNetworkAvailable: true,
  /** False from an unanswered probe of the Firestore stream until the next answered one. */
  isServerResponding: true,
  /** True while a batch of ops is overdue or waits for a retry. */
  isSubmitStalled: false,
  /** Incremented when a retry is worthwhile at once: a new network, the foreground, a recovery. */
  wakeCount: 0,
  /** Incremented when there is reason to doubt the connection. */
  probeRequestCount: 0,
  /** Incremented by each snapshot and each answered probe. */
  responseCount: 0,
  /** Server time minus device time. */
  clockOffsetMs: 0,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload: isAvailable }: PayloadAction<boolean>) {
      state.isNetworkAvailable = isAvailable;
      state.wakeCount += 1;
      state.probeRequestCount += 1;
    },
    /** The app came to the foreground, or the user asked to retry. */
    reconnectRequested(state) {
      state.wakeCount += 1;
      state.probeRequestCount += 1;
    },
    probeRequested(state) {
      state.probeRequestCount += 1;
    },
    probeAnswered(state) {
      state.responseCount += 1;
    },
    connectionLost(state) {
      state.isServerResponding = false;
    },
    connectionRestored(state) {
      state.isServerResponding = true;
      state.wakeCount += 1;
    },
    submitStallChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSubmitStalled = payload;
    },
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(snapshotReceived, state => {
        state.responseCount += 1;
      })
      .addCase(sessionStarted, ({ isNetworkAvailable }, { payload }) => ({
        ...initialState,
        isNetworkAvailable,
        clockOffsetMs: payload.clockOffsetMs,
      })),
});

export const {
  networkChanged,
  reconnectRequested,
  probeRequested,
  probeAnswered,
  connectionLost,
  connectionRestored,
  submitStallChanged,
  clockOffsetMeasured,
} = connectionSlice.actions;
