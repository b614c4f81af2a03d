import type { Auction } from '../../../domain/schemas/auction';
import { ConfirmOpSheet } from './ConfirmOpSheet';

export function CancelAuctionSheet({ auction, onClose }: { auction: Auction; onClose(): void }) {
  return (
    <ConfirmOpSheet
      auctionId={auction.id}
      op={{ type: 'cancel' }}
      title="Cancel this auction?"
      message={`${auction.name} ends for everyone, and its code and big-screen link stop working. It cannot be restarted.`}
      confirmLabel="Cancel auction"
      successMessage="Auction cancelled"
      onClose={onClose}
    />
  );
}
