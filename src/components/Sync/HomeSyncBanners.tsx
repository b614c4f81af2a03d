import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/selectors/connectionSelectors';
import { selectStorageFailure, selectUnsentOps } from '../../store/selectors/opQueueSelectors';
import { selectFailedOpGroups } from '../../store/selectors/rejectionSelectors';
import { RejectionsBanner } from './RejectionsBanner';
import { OfflineBanner, StorageFailureBanner } from './StatusBanners';

/** The sync state across auctions, deleted ones included. Renders nothing while all is well. */
export function HomeSyncBanners() {
  // Without a stored list, My Auctions fills the screen with its own offline message.
  const isListStale = useAppSelector(
    state => !selectIsOnline(state) && state.myAuctions.memberships !== null,
  );
  const unsentOpCount = useAppSelector(state => selectUnsentOps(state).length);
  const storageFailure = useAppSelector(selectStorageFailure);
  const groups = useAppSelector(selectFailedOpGroups);

  if (!isListStale && !storageFailure && groups.length === 0) return null;
  return (
    <View className="gap-2 px-gutter pb-3">
      {isListStale && <OfflineBanner unsentOpCount={unsentOpCount} />}
      {storageFailure && <StorageFailureBanner failure={storageFailure} />}
      {groups.length > 0 && <RejectionsBanner groups={groups} />}
    </View>
  );
}
