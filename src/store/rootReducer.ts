import { combineSlices } from '@reduxjs/toolkit';
import { rootApi } from './api/rootApi';
import { connectionSlice } from './slices/connectionSlice';
import { myAuctionsSlice } from './slices/myAuctionsSlice';
import { notificationsSlice } from './slices/notificationsSlice';
import { opQueueSlice } from './slices/opQueueSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { sessionSlice } from './slices/sessionSlice';
import { snapshotsSlice } from './slices/snapshotsSlice';

export const rootReducer = combineSlices(
  rootApi,
  connectionSlice,
  myAuctionsSlice,
  notificationsSlice,
  opQueueSlice,
  preferencesSlice,
  sessionSlice,
  snapshotsSlice,
);
