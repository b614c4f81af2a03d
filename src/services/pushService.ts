import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { escape as escapeHtml, once } from 'es-toolkit';
import { Linking, Platform } from 'react-native';
import { idSchema } from '../../domain/schemas/primitives';
import { colors } from '../theme/tokens';
import type { FirebaseClient } from './firebaseClient';
import type { KeyValueStorage } from './keyValueStorage';
import { createMessageInbox, type MessageInbox } from './messageInbox';

const CHANNEL_NAMES = { start: 'Auction start', keyBid: 'Key bids', finalMoments: 'Final moments' };
const PERMISSION_REQUESTED_KEY = 'push/isPermissionRequested';
/** notifee refuses a trigger whose time has passed when it gets there, and iOS drops milliseconds. */
const MIN_TRIGGER_DELAY_MS = 1000;

export type PushPermission = 'granted' | 'denied' | 'undetermined';
export type NotificationKind = keyof typeof CHANNEL_NAMES;

export interface LocalNotification {
  /** A notification replaces a scheduled or displayed one with the same id. */
  id: string;
  kind: NotificationKind;
  auctionId: string;
  title: string;
  body: string;
  /** On the device's clock. Without it, the notification is displayed at once. */
  fireAt?: number;
}

export interface PushService extends MessageInbox {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSystemSettings(): Promise<void>;
  schedule(notification: LocalNotification): Promise<void>;
  cancelScheduled(notificationId: string): Promise<void>;
  /** Removes every scheduled and every displayed notification. */
  cancelAll(): Promise<void>;
  /** Also reports a tap from before the subscription, such as the one that launched the app. */
  onPress(listener: (auctionId: string) => void, onError: (error: unknown) => void): () => void;
}

/** On Android, notifee renders the title and the body as HTML. */
function formatNotificationText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function scheduleNotification(localNotification: LocalNotification): Promise<void> {
  const { id, kind, auctionId, title, body, fireAt } = localNotification;
  const [settings] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.createChannel({
      id: kind,
      name: CHANNEL_NAMES[kind],
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
  ]);
  const notification: Notification = {
    id,
    title: formatNotificationText(title),
    body: formatNotificationText(body),
    data: { auctionId },
    android: {
      channelId: kind,
      smallIcon: 'ic_notification',
      color: colors.action,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: auctionId },
  };

  if (fireAt === undefined || fireAt < Date.now() + MIN_TRIGGER_DELAY_MS) {
    await notifee.displayNotification(notification);
    return;
  }
  // From Android 14, exact alarms are off until the user allows them in the system settings.
  const alarmType =
    settings.android.alarm === AndroidNotificationSetting.DISABLED
      ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: fireAt,
    alarmManager: { type: alarmType },
  });
}

/** notifee requires its background handler to be set when the bundle loads, before App mounts. */
function createPressSubscriber(): PushService['onPress'] {
  let pressListener: ((auctionId: string) => void) | undefined;
  let pendingNotification: Notification | undefined;

  function reportPress(notification: Notification | undefined): void {
    pendingNotification = pressListener ? undefined : notification;
    const auctionId = idSchema.safeParse(notification?.data?.auctionId).data;
    if (auctionId) pressListener?.(auctionId);
  }
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }
  // iOS reports the tap that launched the app as an event.
  const reportLaunchPress = once(async () => {
    const launch = Platform.OS === 'android' && (await notifee.getInitialNotification());
    if (launch) reportPress(launch.notification);
  });
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return (listener, onError) => {
    pressListener = listener;
    reportPress(pendingNotification);
    reportLaunchPress().catch(onError);
    return () => {
      pressListener = undefined;
    };
  };
}

export function createPushService(firebase: FirebaseClient, storage: KeyValueStorage): PushService {
  async function getPermission(): Promise<PushPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    // Android also reports DENIED before the first request.
    const values = await storage.getMany([PERMISSION_REQUESTED_KEY]);
    return values[PERMISSION_REQUESTED_KEY] ? 'denied' : 'undetermined';
  }

  return {
    ...createMessageInbox(firebase),
    getPermission,
    async requestPermission() {
      await notifee.requestPermission({ badge: false });
      await storage.setMany({ [PERMISSION_REQUESTED_KEY]: 'true' });
      return getPermission();
    },
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    schedule: scheduleNotification,
    cancelScheduled: notificationId => notifee.cancelTriggerNotification(notificationId),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress: createPressSubscriber(),
  };
}
