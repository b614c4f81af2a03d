import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DeliveryConditions } from '../../notifications/routing';
import type { LocalNotification, PushPermission } from '../../services/pushService';
import { sessionEnded } from './sessionSlice';

type TopScreen = Pick<DeliveryConditions, 'openAuctionId' | 'isCasting'>;

interface NotificationsState extends TopScreen {
  /** Null until the operating system has been asked. */
  permission: PushPermission | null;
  /** The start notices that the server has issued to the user. */
  receivedNoticeIds: string[];
  /** The notification that waits to be shown as an in-app banner. */
  banner: LocalNotification | null;
}

const initialState: NotificationsState = {
  permission: null,
  openAuctionId: null,
  isCasting: false,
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
    topScreenChanged(state, { payload }: PayloadAction<TopScreen>) {
      state.openAuctionId = payload.openAuctionId;
      state.isCasting = payload.isCasting;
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

export const { permissionChanged, topScreenChanged, noticeReceived, bannerRequested, bannerShown } =
  notificationsSlice.actions;
