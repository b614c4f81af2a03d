import type { Auction } from '../../domain/schemas/auction';
import type { PushPermission } from '../services/pushService';

export interface DeliveryConditions {
  permission: PushPermission | null;
  isInForeground: boolean;
  /** The auction whose Live screen is on top. */
  openAuctionId: string | null;
  /** True while the device shows the big screen, which a whole hall may be watching. */
  isCasting: boolean;
}

export function isSuppressedByScreen(auctionId: string, conditions: DeliveryConditions): boolean {
  const { isInForeground, isCasting, openAuctionId } = conditions;
  return isInForeground && (isCasting || openAuctionId === auctionId);
}

/** How a notification about `auctionId` reaches the user now. */
export function chooseDelivery(
  auctionId: string,
  conditions: DeliveryConditions,
): 'system' | 'banner' | 'none' {
  if (isSuppressedByScreen(auctionId, conditions)) return 'none';
  if (conditions.permission === 'granted') return 'system';
  return conditions.isInForeground ? 'banner' : 'none';
}

/** The screen that a tap opens. On a cold start, `auction` may not have loaded yet. */
export function getPressRouteName(auction: Pick<Auction, 'status'> | undefined) {
  return auction?.status === 'completed' ? 'Report' : 'LiveAuction';
}
