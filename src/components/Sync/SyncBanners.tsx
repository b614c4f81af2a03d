import { View } from 'react-native';
import { useAppSelector, useAuctionSelector } from '../../store/hooks';
import { selectIsHost } from '../../store/selectors/auctionSelectors';
import { selectIsDisconnected } from '../../store/selectors/connectionSelectors';
import { selectStorageFailure, selectUnsentOpCount } from '../../store/selectors/opQueueSelectors';
import { selectRejectionGroups } from '../../store/selectors/rejectionSelectors';
import { RejectionsBanner } from './RejectionsBanner';
import { OfflineBanner, StorageFailureBanner, SyncingBanner } from './StatusBanners';
import { useIsSyncing } from './useIsSyncing';

/** The connection and sync state of an auction. Renders nothing while all is well. */
export function SyncBanners({ auctionId }: { auctionId: string }) {
  const isHost = useAuctionSelector(selectIsHost, auctionId);
  const isDisconnected = useAuctionSelector(selectIsDisconnected, auctionId);
  const unsentOpCount = useAuctionSelector(selectUnsentOpCount, auctionId);
  const isSyncing = useIsSyncing(auctionId);
  const storageFailure = useAppSelector(state => (isHost ? selectStorageFailure(state) : null));
  const groups = useAuctionSelector(selectRejectionGroups, auctionId);

  if (!isDisconnected && !isSyncing && !storageFailure && groups.length === 0) return null;
  return (
    <View className="gap-2">
      {isDisconnected && <OfflineBanner isHost={isHost} unsentOpCount={unsentOpCount} />}
      {isSyncing && <SyncingBanner auctionId={auctionId} />}
      {storageFailure && <StorageFailureBanner failure={storageFailure} />}
      {groups.length > 0 && <RejectionsBanner groups={groups} />}
    </View>
  );
}
