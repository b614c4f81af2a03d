import type { AuctionStatus } from '../../../domain/schemas/auction';
import type { TextTone } from '../Text/AppText';
import { Badge } from '../Text/Badge';

export const STATUS_BADGES: Record<AuctionStatus, { label: string; tone: TextTone }> = {
  draft: { label: 'Draft', tone: 'textSubtle' },
  scheduled: { label: 'Scheduled', tone: 'highlight' },
  live: { label: 'Live', tone: 'danger' },
  paused: { label: 'Paused', tone: 'highlight' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'textSubtle' },
};

export function StatusBadge({ status }: { status: AuctionStatus }) {
  return <Badge {...STATUS_BADGES[status]} hasDot={status === 'live'} />;
}
