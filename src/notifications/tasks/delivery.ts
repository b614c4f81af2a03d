import type { LocalNotification } from '../../services/pushService';
import { bannerRequested } from '../../store/slices/notificationsSlice';
import type { SyncContext } from '../../store/sync/syncContext';
import { chooseDelivery, type DeliveryConditions } from '../routing';

export function getDeliveryConditions({ getState, services }: SyncContext): DeliveryConditions {
  const { permission, openAuctionId, isCasting } = getState().notifications;
  return {
    permission,
    openAuctionId,
    isCasting,
    isInForeground: services.appLifecycle.isInForeground(),
  };
}

export function deliverNotification(context: SyncContext, notification: LocalNotification): void {
  const { push, crashReporter } = context.services;
  const delivery = chooseDelivery(notification.auctionId, getDeliveryConditions(context));
  if (delivery === 'banner') context.dispatch(bannerRequested(notification));
  if (delivery === 'system') {
    push
      .schedule(notification)
      .catch(error => crashReporter.recordError(error, 'deliverNotification'));
  }
}
