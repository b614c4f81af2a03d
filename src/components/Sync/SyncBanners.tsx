import WifiOff from 'lucide-react-native/icons/wifi-off';
import { formatCount } from '../../../domain/wording';
import { useAuctionSelector } from '../../store/hooks';
import { selectIsHost } from '../../store/selectors/auctionSelectors';
import { selectIsDisconnected } from '../../store/selectors/connectionSelectors';
import { selectUnsentOpCount } from '../../store/selectors/opQueueSelectors';
import { Banner } from '../Feedback/Banner';

function getOfflineMessage(isHost: boolean, unsentOpCount: number): string {
  if (!isHost) return 'Showing the last update.';
  const changes = unsentOpCount > 0 ? formatCount(unsentOpCount, 'change') : 'your changes';
  return `Keep going: ${changes} will sync.`;
}

/** The connection and sync state of an auction. Renders nothing while all is well. */
export function SyncBanners({ auctionId }: { auctionId: string }) {
  const isDisconnected = useAuctionSelector(selectIsDisconnected, auctionId);
  const isHost = useAuctionSelector(selectIsHost, auctionId);
  const unsentOpCount = useAuctionSelector(selectUnsentOpCount, auctionId);
  if (!isDisconnected) return null;
  return (
    <Banner
      icon={WifiOff}
      tone="highlight"
      title="You're offline."
      message={getOfflineMessage(isHost, unsentOpCount)}
    />
  );
}
