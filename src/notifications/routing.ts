import type { Auction } from '../../domain/schemas/auction';
import type { PushPermission } from '../services/pushService';

export interface DeliveryConditions {
  permission: PushPermission | null;
  isInForeground: boolean;
  /** The auction whose Live screen is on top. */
  openAuctionId: string | null;
}

export function isAuctionVisible(auctionId: string, conditions: DeliveryConditions): boolean {
  return conditions.isInForeground && conditions.openAuctionId === auctionId;
}

/** How a notification about `auctionId` reaches the user now. */
export function chooseDelivery(
  auctionId: string,
  conditions: DeliveryConditions,
): 'system' | 'banner' | 'none' {
  if (isAuctionVisible(auctionId, conditions)) return 'none';
  if (conditions.permission === 'granted') return 'system';
  return conditions.isInForeground ? 'banner' : 'none';
}

/** The screen that a tap opens. On a cold start, `auction` may not have loaded yet. */
export function getPressRouteName(auction: Pick<Auction, 'status'> | undefined) {
  return auction?.status === 'completed' ? 'Report' : 'LiveAuction';
}
