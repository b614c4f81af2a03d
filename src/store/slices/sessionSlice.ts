import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../../domain/schemas/user';
import type { StoredOpQueue } from '../storage/opQueueStorage';
import type { UserCache } from '../storage/storedSchemas';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  userId: string | null;
  deviceId: string | null;
  profile: User | null;
}

export interface RestoredSession extends UserCache, StoredOpQueue {
  userId: string;
  deviceId: string;
  queueId: string;
}

const initialState: SessionState = {
  status: 'restoring',
  userId: null,
  deviceId: null,
  profile: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(_state, { payload }: PayloadAction<RestoredSession>): SessionState {
      const { userId, deviceId, profile } = payload;
      return { status: 'signedIn', userId, deviceId, profile };
    },
    sessionEnded: (): SessionState => ({ ...initialState, status: 'signedOut' }),
    profileReceived(state, { payload }: PayloadAction<User>) {
      state.profile = payload;
    },
  },
});

export const { sessionStarted, sessionEnded, profileReceived } = sessionSlice.actions;
