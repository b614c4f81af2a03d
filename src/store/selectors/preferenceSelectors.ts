import { createSelector } from '@reduxjs/toolkit';
import { DEFAULT_PREFERENCES, type Preferences } from '../../../domain/schemas/user';
import type { RootState } from '../types';
import { selectProfile } from './sessionSelectors';

export const selectUnsentPreferences = (state: RootState) => state.preferences.unsentChanges;

export const selectPreferences = createSelector(
  [selectProfile, selectUnsentPreferences],
  (profile, unsentChanges): Preferences => ({
    ...(profile ?? DEFAULT_PREFERENCES),
    ...unsentChanges,
  }),
);
