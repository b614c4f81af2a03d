import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../../../domain/schemas/user';
import { sessionEnded } from './sessionSlice';

interface PreferencesState {
  /** Changes made on this device that the server has not confirmed. */
  unsentChanges: Partial<Preferences> | null;
}

const initialState: PreferencesState = { unsentChanges: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      state.unsentChanges = { ...state.unsentChanges, ...payload };
    },
    preferencesSent: () => initialState,
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { preferencesChanged, preferencesSent } = preferencesSlice.actions;
