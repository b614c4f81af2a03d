import { FlashList } from '@shopify/flash-list';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Auction } from '../../../domain/schemas/auction';
import { AuctionLoader } from '../../components/Auction/AuctionLoader';
import { ActionButton } from '../../components/Button/ActionButton';
import { LoadingSkeleton } from '../../components/Feedback/LoadingSkeleton';
import { LoadFailure, StateMessage } from '../../components/Feedback/StateMessage';
import { SegmentedTabs } from '../../components/Input/SegmentedTabs';
import { Screen, ScreenBody } from '../../components/Layout/Screen';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { SyncBanners } from '../../components/Sync/SyncBanners';
import { useServerClock } from '../../hooks/useServerClock';
import type { RootScreenProps } from '../../navigation/routes';
import type { ActivityScope } from '../../store/api/activityApi';
import { buildActivityEntries } from './activityEntries';
import { ActivityRow } from './ActivityRow';
import { useActivityLog } from './useActivityLog';

const SKELETON_HEIGHTS = [64, 64, 64, 64, 64, 64];
const SCOPE_TABS = [
  { value: 'changes', label: 'Changes' },
  { value: 'all', label: 'Everything' },
] as const;
/** A new entry scrolls into view at the top, and does not move a reader who is further down. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 40 };

function ActivityList({ auction, scope }: { auction: Auction; scope: ActivityScope }) {
  const log = useActivityLog({ auctionId: auction.id, scope });
  const getServerNow = useServerClock();
  const entries = useMemo(() => buildActivityEntries(log.opResults ?? []), [log.opResults]);

  if (!log.opResults) {
    return (
      <ScreenBody>
        {log.hasFailed ? (
          <LoadFailure
            subject="the activity"
            isOffline={!log.isOnline}
            onRetry={log.retryLoading}
          />
        ) : (
          <LoadingSkeleton blockHeights={SKELETON_HEIGHTS} />
        )}
      </ScreenBody>
    );
  }
  if (entries.length === 0) {
    return (
      <ScreenBody>
        <StateMessage
          icon={ScrollText}
          title="No activity yet"
          message="When the host assigns, undoes or corrects something, everyone sees it here."
        />
      </ScreenBody>
    );
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => <ActivityRow auction={auction} entry={item} now={getServerNow()} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={log.loadNextPage}
      ListHeaderComponent={
        <View className="px-gutter">
          <SyncBanners auctionId={auction.id} />
        </View>
      }
      ListFooterComponent={
        <View className="items-center px-gutter py-4">
          {log.hasNextPage && (
            <ActionButton
              label={log.hasFailed ? "Couldn't load more. Retry" : 'Show earlier activity'}
              variant="secondary"
              size="compact"
              isPending={log.isLoadingPage}
              onPress={log.loadNextPage}
            />
          )}
        </View>
      }
    />
  );
}

export function ActivityLogScreen({ route }: RootScreenProps<'ActivityLog'>) {
  const { auctionId } = route.params;
  const [scope, setScope] = useState<ActivityScope>('changes');
  return (
    <AuctionLoader auctionId={auctionId} title="Activity" skeletonHeights={SKELETON_HEIGHTS}>
      {auction => (
        <Screen>
          <ScreenHeader title="Activity" subtitle={`What the host did · ${auction.name}`} />
          <View className="px-gutter pb-2">
            <SegmentedTabs<ActivityScope> options={SCOPE_TABS} value={scope} onChange={setScope} />
          </View>
          <ActivityList key={scope} auction={auction} scope={scope} />
        </Screen>
      )}
    </AuctionLoader>
  );
}
