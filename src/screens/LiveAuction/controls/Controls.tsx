import { StackActions, useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { View } from 'react-native';
import { getOpenLot, hasEnded, isBeforeStart } from '../../../../domain/auctionState';
import { getLotRoundKey } from '../../../../domain/lotText';
import type { Auction } from '../../../../domain/schemas/auction';
import { ActionButton } from '../../../components/Button/ActionButton';
import { usePaneCount } from '../../../hooks/usePaneCount';
import { useAuctionSelector } from '../../../store/hooks';
import {
  selectAuction,
  selectIsHost,
  selectOwnTeam,
} from '../../../store/selectors/auctionSelectors';
import { BidderControls } from '../bidder/BidderControls';
import { BetweenLotsControls } from '../host/BetweenLotsControls';
import { OpenLotControls } from '../host/OpenLotControls';
import { StartButton } from '../host/StartButton';
import type { OpenSheet, PaneProps } from '../sheets/liveSheet';

function ExitButton({ auction }: { auction: Auction }) {
  const navigation = useNavigation();
  if (auction.status === 'cancelled') {
    return (
      <ActionButton
        label="Back to My Auctions"
        variant="secondary"
        onPress={() => navigation.dispatch(StackActions.popToTop())}
      />
    );
  }
  return (
    <ActionButton
      label="View report"
      icon={ChartColumn}
      onPress={() => navigation.navigate('Report', { auctionId: auction.id }, { pop: true })}
    />
  );
}

function HostControls({ auction, onOpenSheet }: { auction: Auction; onOpenSheet: OpenSheet }) {
  const lot = getOpenLot(auction);
  if (isBeforeStart(auction)) return <StartButton auction={auction} />;
  if (!lot) return <BetweenLotsControls auction={auction} onOpenSheet={onOpenSheet} />;
  return <OpenLotControls auction={auction} lot={lot} onOpenSheet={onOpenSheet} />;
}

/** The actions under the thumb. A spectator has none until the auction ends. */
export function Controls({ auctionId, onOpenSheet }: PaneProps) {
  const auction = useAuctionSelector(selectAuction, auctionId);
  const isHost = useAuctionSelector(selectIsHost, auctionId);
  const paneCount = usePaneCount();
  const ownTeam = useAuctionSelector(selectOwnTeam, auctionId);

  function renderControls() {
    if (!auction) return null;
    if (hasEnded(auction)) return <ExitButton auction={auction} />;
    // The key discards the sheets, press locks and bid request of the previous lot.
    const key = auction.latestLot && getLotRoundKey(auction.latestLot);
    if (isHost) return <HostControls key={key} auction={auction} onOpenSheet={onOpenSheet} />;
    return ownTeam && <BidderControls key={key} auction={auction} team={ownTeam} />;
  }

  const controls = renderControls();
  if (!controls) return null;
  return (
    <View
      className={clsx(
        'gap-2.5 pb-3 pt-2.5',
        paneCount === 1 && '-mx-gutter border-t border-border bg-background px-gutter',
      )}
    >
      {controls}
    </View>
  );
}
