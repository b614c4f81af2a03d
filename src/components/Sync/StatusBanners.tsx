import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { formatCount } from '../../../domain/wording';
import { useAppSelector } from '../../store/hooks';
import { selectUnconfirmedOps } from '../../store/selectors/opQueueSelectors';
import { Banner } from '../Feedback/Banner';

const STORAGE_FAILURE_TEXTS = {
  read: {
    title: "Couldn't read saved changes.",
    message: 'Restart the app to send any that are waiting.',
  },
  write: {
    title: "Couldn't save on this device.",
    message: 'Free up space, and keep the app open until your changes sync.',
  },
};

interface OfflineBannerProps {
  isHost?: boolean;
  unsentOpCount: number;
}

function getOfflineMessage({ isHost, unsentOpCount }: OfflineBannerProps): string {
  if (unsentOpCount > 0) return `Keep going: ${formatCount(unsentOpCount, 'change')} will sync.`;
  return isHost ? 'Keep going: changes will sync.' : 'Showing the last update.';
}

export function OfflineBanner(props: OfflineBannerProps) {
  return (
    <Banner
      icon={WifiOff}
      tone="highlight"
      title="You're offline."
      message={getOfflineMessage(props)}
    />
  );
}

export function SyncingBanner({ auctionId }: { auctionId: string }) {
  const opCount = useAppSelector(state => selectUnconfirmedOps(state, auctionId).length);
  return (
    <Banner
      icon={RefreshCw}
      tone="actionText"
      title={`Syncing ${formatCount(opCount, 'change')}…`}
    />
  );
}

export function StorageFailureBanner({ failure }: { failure: keyof typeof STORAGE_FAILURE_TEXTS }) {
  return <Banner icon={HardDrive} tone="danger" {...STORAGE_FAILURE_TEXTS[failure]} />;
}
