import type { Membership } from '../store/storage/storedSchemas';

function getNotifyingAuctionIds(memberships: Membership[]): string[] {
  return memberships
    .filter(
      ({ auction, participant }) => participant.role !== 'host' || auction.status === 'scheduled',
    )
    .map(({ auction }) => auction.id);
}

/** True if `current` adds a joined or scheduled auction, which triggers the permission request. */
export function hasJoinedOrScheduled(previous: Membership[], current: Membership[]): boolean {
  const previousIds = new Set(getNotifyingAuctionIds(previous));
  return getNotifyingAuctionIds(current).some(auctionId => !previousIds.has(auctionId));
}
