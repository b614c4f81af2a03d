import type {
  LocalNotification,
  PushPermission,
  PushService,
} from '../../src/services/pushService';

export class RecordingPushService implements PushService {
  permission: PushPermission = 'undetermined';
  /** The user's answer to the permission dialog. */
  permissionAnswer: PushPermission = 'granted';
  permissionRequestCount = 0;
  settingsOpenCount = 0;
  readonly displayedNotifications: LocalNotification[] = [];
  readonly scheduledNotifications = new Map<string, LocalNotification>();

  private readonly messageIds: string[] = [];
  private messageListener?: (messageId: string) => void;
  private pressListener?: (auctionId: string) => void;
  private pressedAuctionId?: string;

  getToken() {
    return 'recording-push-token';
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    this.permission = this.permissionAnswer;
    return this.permission;
  }

  async openSystemSettings() {
    this.settingsOpenCount += 1;
  }

  async schedule(notification: LocalNotification) {
    if (notification.fireAt === undefined) this.displayedNotifications.push(notification);
    else this.scheduledNotifications.set(notification.id, notification);
  }

  async cancelScheduled(notificationId: string) {
    this.scheduledNotifications.delete(notificationId);
  }

  async cancelAll() {
    this.scheduledNotifications.clear();
  }

  onMessage(listener: (messageId: string) => void) {
    this.messageListener = listener;
    this.messageIds.forEach(messageId => listener(messageId));
    return () => (this.messageListener = undefined);
  }

  onPress(listener: (auctionId: string) => void) {
    this.pressListener = listener;
    if (this.pressedAuctionId) this.firePress(this.pressedAuctionId);
    return () => (this.pressListener = undefined);
  }

  /** Delivers a message from the server. */
  fireMessage(messageId: string): void {
    this.messageIds.push(messageId);
    this.messageListener?.(messageId);
  }

  /** Taps a notification. Before the app has subscribed, this is a cold start. */
  firePress(auctionId: string): void {
    this.pressedAuctionId = this.pressListener ? undefined : auctionId;
    this.pressListener?.(auctionId);
  }
}
