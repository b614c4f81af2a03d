import Gavel from 'lucide-react-native/icons/gavel';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { getLotTitle } from '../../../../domain/lotText';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import { ActionButton } from '../../../components/Button/ActionButton';
import { ConfirmSheet } from '../../../components/Sheet/ConfirmSheet';
import { useHostAction } from '../../../hooks/useHostAction';
import { closeOpenLot, undoTopBid } from '../../../store/actions/liveActions';
import { useAuctionSelector } from '../../../store/hooks';
import { selectIsAwaitingBids } from '../../../store/selectors/auctionSelectors';
import type { OpenSheet } from '../sheets/liveSheet';
import { usePressLock } from '../timing/usePressLock';
import { PauseButton, Toolbar, ToolbarButton } from './HostButtons';
import { TeamBidControls } from './TeamBidControls';

const MAX_AMOUNT_LENGTH_WITH_ICON = 7;

interface OpenLotControlsProps {
  auction: Auction;
  lot: Lot;
  onOpenSheet: OpenSheet;
}

export function OpenLotControls({ auction, lot, onOpenSheet }: OpenLotControlsProps) {
  const { id: auctionId, topBid } = auction;
  const runHostAction = useHostAction(auctionId);
  const isAwaitingBids = useAuctionSelector(selectIsAwaitingBids, auctionId);
  const { fontScale } = useWindowDimensions();
  const isLocked = usePressLock(topBid?.bidId ?? 'no bid');
  const [isConfirmingUnsold, setIsConfirmingUnsold] = useState(false);
  const topBidText = topBid ? formatAuctionAmount(topBid.amount, auction.unit) : '';
  const markUnsold = () => runHostAction(closeOpenLot(auctionId, 'unsold'));

  return (
    <>
      <TeamBidControls auction={auction} lot={lot} />
      <Toolbar>
        <PauseButton auction={auction} />
        <ToolbarButton
          label="Undo bid"
          icon={Undo2}
          isDisabled={!topBid}
          isLocked={isLocked || isAwaitingBids}
          onPress={() => runHostAction(undoTopBid(auctionId))}
        />
        <ToolbarButton
          label="Assign"
          icon={UserRoundPlus}
          onPress={() => onOpenSheet({ kind: 'sale', lot })}
        />
      </Toolbar>
      <View className="flex-row gap-2">
        <ActionButton
          label="Unsold"
          variant="secondary"
          className="min-w-[104px] !px-3"
          isLocked={isLocked || isAwaitingBids}
          onPress={topBid ? () => setIsConfirmingUnsold(true) : markUnsold}
        />
        <ActionButton
          label={topBid ? `Sold · ${topBidText}` : 'Sold needs a bid'}
          icon={topBidText.length * fontScale > MAX_AMOUNT_LENGTH_WITH_ICON ? undefined : Gavel}
          variant={topBid ? 'highlight' : 'secondary'}
          className="flex-1 !px-3"
          isDisabled={!topBid}
          isPending={isAwaitingBids}
          isLocked={isLocked}
          onPress={() => runHostAction(closeOpenLot(auctionId, 'sold'))}
        />
      </View>
      {isConfirmingUnsold && (
        <ConfirmSheet
          title={`Leave ${getLotTitle(lot)} unsold?`}
          message={topBid ? `The top bid of ${topBidText} will be dropped.` : 'No bid is left.'}
          confirmLabel="Mark unsold"
          cancelLabel="Keep bidding"
          isDestructive
          isPending={isAwaitingBids}
          onConfirm={markUnsold}
          onClose={() => setIsConfirmingUnsold(false)}
        />
      )}
    </>
  );
}
