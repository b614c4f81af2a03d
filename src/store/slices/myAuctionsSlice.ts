import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Membership } from '../storage/storedSchemas';
import { sessionEnded, sessionStarted } from './sessionSlice';

interface MyAuctionsState {
  /** Null until the first snapshot or the stored list arrives. */
  memberships: Membership[] | null;
  hasFailed: boolean;
}

const initialState: MyAuctionsState = { memberships: null, hasFailed: false };

export const myAuctionsSlice = createSlice({
  name: 'myAuctions',
  initialState,
  reducers: {
    membershipsReceived: (_state, { payload }: PayloadAction<Membership[]>) => ({
      memberships: payload,
      hasFailed: false,
    }),
    membershipsFailed(state) {
      state.hasFailed = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.memberships = payload.memberships;
      })
      .addCase(sessionEnded, () => initialState),
});

export const { membershipsReceived, membershipsFailed } = myAuctionsSlice.actions;
