import { useState } from 'react';
import { View } from 'react-native';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { getOpenLot } from '../../../../domain/auctionState';
import { getMaxBid, getMinBid, isSquadFull } from '../../../../domain/bidding';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Team } from '../../../../domain/schemas/team';
import { ActionButton } from '../../../components/Button/ActionButton';
import { CustomBidSheet } from '../controls/CustomBidSheet';
import { usePressLock } from '../timing/usePressLock';
import { BidButton } from './BidButton';
import { BidderStatusLine } from './BidderStatusLine';
import { useBidding } from './useBidding';

export function BidderControls({ auction, team }: { auction: Auction; team: Team }) {
  const { disabledLabel, status, placeBid } = useBidding(auction, team);
  const [isCustomBidOpen, setIsCustomBidOpen] = useState(false);
  const lot = getOpenLot(auction);
  const minBid = getMinBid(auction);
  const isLocked = usePressLock(minBid);
  const maxBidText = formatAuctionAmount(getMaxBid(auction, team), auction.unit);
  const isInBidding = !isSquadFull(team) && !auction.skippedTeamIds.includes(team.id);
  const canSkip = auction.format === 'number';
  const sideButtonProps = {
    variant: 'secondary',
    size: 'compact',
    isDisabled: disabledLabel !== null,
    className: canSkip ? 'min-w-16' : 'min-w-[100px]',
  } as const;

  return (
    <>
      <BidderStatusLine status={status} maxBidText={isInBidding ? maxBidText : null} />
      <View className="flex-row gap-2">
        <ActionButton
          {...sideButtonProps}
          label="Custom"
          accessibilityLabel="Custom bid"
          onPress={() => setIsCustomBidOpen(true)}
        />
        {canSkip && (
          <ActionButton
            {...sideButtonProps}
            label="Skip"
            isLocked={isLocked}
            onPress={() => placeBid('skip', minBid)}
          />
        )}
        <BidButton
          amountText={formatAuctionAmount(minBid, auction.unit)}
          disabledLabel={disabledLabel}
          isLeading={status.kind === 'leading'}
          isLocked={isLocked}
          onPress={() => placeBid('bid', minBid)}
        />
      </View>
      {isCustomBidOpen && lot && (
        <CustomBidSheet
          auction={auction}
          lot={lot}
          team={team}
          onSubmit={amount => placeBid('bid', amount)}
          onClose={() => setIsCustomBidOpen(false)}
        />
      )}
    </>
  );
}
