import { useState } from 'react';
import { View } from 'react-native';
import { isRunning } from '../../../domain/auctionState';
import type { Auction } from '../../../domain/schemas/auction';
import type { Team } from '../../../domain/schemas/team';
import { RadialGlow } from '../../components/Artwork/Gradients';
import { AuctionLoader } from '../../components/Auction/AuctionLoader';
import { Screen } from '../../components/Layout/Screen';
import { SyncBanners } from '../../components/Sync/SyncBanners';
import { usePaneCount } from '../../hooks/usePaneCount';
import { useWakeLock } from '../../hooks/useWakeLock';
import type { RootScreenProps } from '../../navigation/routes';
import { useAuctionSelector } from '../../store/hooks';
import { getTeamColor } from '../../theme/tokens';
import { LiveFeedback } from './feedback/LiveFeedback';
import { useTeamReleaseToast } from './feedback/useTeamReleaseToast';
import { LiveHeader } from './LiveHeader';
import { LivePanes } from './LivePanes';
import { selectLatestBuyer } from './liveSelectors';
import { ActiveSheet } from './sheets/ActiveSheet';
import type { LiveSheet } from './sheets/liveSheet';

const SKELETON_HEIGHTS = [232, 110, 46, 132];

/** Lights the page in the buyer's colour, centred on the stage. */
function SaleGlow({ buyer }: { buyer: Team }) {
  const centerX = usePaneCount() === 2 ? 68 : 50;
  return (
    <RadialGlow
      color={getTeamColor(buyer.colorIndex)}
      centerX={centerX}
      centerY={30}
      radius={70}
      opacity={0.26}
    />
  );
}

function AuctionRoom({ auction }: { auction: Auction }) {
  const [sheet, setSheet] = useState<LiveSheet | null>(null);
  const buyer = useAuctionSelector(selectLatestBuyer, auction.id);
  useTeamReleaseToast(auction.id);
  return (
    <Screen
      isFullWidth
      backdrop={buyer && isRunning(auction) ? <SaleGlow buyer={buyer} /> : undefined}
    >
      <LiveHeader auction={auction} onOpenMenu={() => setSheet({ kind: 'menu' })} />
      <View className="flex-1 gap-2.5 px-gutter">
        <SyncBanners auctionId={auction.id} />
        <LivePanes auctionId={auction.id} onOpenSheet={setSheet} />
      </View>
      <LiveFeedback auction={auction} />
      {sheet && (
        <ActiveSheet
          auction={auction}
          sheet={sheet}
          onOpenSheet={setSheet}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

export function LiveAuctionScreen({ route }: RootScreenProps<'LiveAuction'>) {
  useWakeLock();
  return (
    <AuctionLoader
      auctionId={route.params.auctionId}
      title="Live auction"
      skeletonHeights={SKELETON_HEIGHTS}
    >
      {auction => <AuctionRoom key={auction.id} auction={auction} />}
    </AuctionLoader>
  );
}
