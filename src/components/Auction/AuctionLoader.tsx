import { StackActions, useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import type { ReactNode } from 'react';
import type { Auction } from '../../../domain/schemas/auction';
import { useWatchAuctionQuery } from '../../store/api/roomApi';
import { useAuctionSelector } from '../../store/hooks';
import { selectAuction } from '../../store/selectors/auctionSelectors';
import { selectSnapshotStatus } from '../../store/selectors/connectionSelectors';
import { ActionButton } from '../Button/ActionButton';
import { LoadingState } from '../Feedback/LoadingState';
import { StateMessage } from '../Feedback/StateMessage';
import { Screen, ScreenBody } from '../Layout/Screen';
import { ScreenHeader } from '../Layout/ScreenHeader';

interface AuctionLoaderProps {
  auctionId: string;
  /** The header until the auction has loaded. */
  title: string;
  skeletonHeights: readonly number[];
  children(auction: Auction): ReactNode;
}

function UnloadedContent({
  auctionId,
  skeletonHeights,
}: Pick<AuctionLoaderProps, 'auctionId' | 'skeletonHeights'>) {
  const navigation = useNavigation();
  const status = useAuctionSelector(selectSnapshotStatus, auctionId);

  if (status === 'denied') {
    return (
      <StateMessage
        icon={DoorClosed}
        title="You're no longer in this auction"
        message="It was deleted, or the host removed you."
      >
        <ActionButton
          label="Back to My Auctions"
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </StateMessage>
    );
  }
  return (
    <LoadingState
      subject="this auction"
      hasFailed={status === 'failed'}
      skeletonHeights={skeletonHeights}
    />
  );
}

/** Watches an auction and renders its screen, or the loading, offline, failed or removed state. */
export function AuctionLoader({ auctionId, title, skeletonHeights, children }: AuctionLoaderProps) {
  useWatchAuctionQuery(auctionId);
  const auction = useAuctionSelector(selectAuction, auctionId);
  if (auction) return children(auction);
  return (
    <Screen isFullWidth>
      <ScreenHeader title={title} />
      <ScreenBody>
        <UnloadedContent auctionId={auctionId} skeletonHeights={skeletonHeights} />
      </ScreenBody>
    </Screen>
  );
}
