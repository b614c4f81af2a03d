import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalNotification, PushPermission } from '../../services/pushService';
import { sessionEnded } from './sessionSlice';

interface NotificationsState {
  /** Null until the operating system has been asked. */
  permission: PushPermission | null;
  /** The auction whose Live screen is on top. */
  openAuctionId: string | null;
  /** The start notices that the server has issued to the user. */
  receivedNoticeIds: string[];
  /** The notification that waits to be shown as an in-app banner. */
  banner: LocalNotification | null;
}

const initialState: NotificationsState = {
  permission: null,
  openAuctionId: null,
  receivedNoticeIds: [],
  banner: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionChanged(state, { payload }: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
    openAuctionChanged(state, { payload }: PayloadAction<string | null>) {
      state.openAuctionId = payload;
    },
    noticeReceived(state, { payload }: PayloadAction<string>) {
      state.receivedNoticeIds.push(payload);
    },
    bannerRequested(state, { payload }: PayloadAction<LocalNotification>) {
      state.banner = payload;
    },
    bannerShown(state) {
      state.banner = null;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  permissionChanged,
  openAuctionChanged,
  noticeReceived,
  bannerRequested,
  bannerShown,
} = notificationsSlice.actions;
