import { useState } from 'react';
import { View } from 'react-native';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { getMinBid } from '../../../../domain/bidding';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Bid } from '../../../../domain/schemas/bid';
import type { Lot } from '../../../../domain/schemas/lot';
import type { Team } from '../../../../domain/schemas/team';
import { FORMAT_WORDING } from '../../../../domain/wording';
import { ActionButton } from '../../../components/Button/ActionButton';
import { AppText } from '../../../components/Text/AppText';
import { useHostAction } from '../../../hooks/useHostAction';
import { placeBidForTeam } from '../../../store/actions/liveActions';
import { useAuctionSelector } from '../../../store/hooks';
import { selectTeamsOwnFirst } from '../liveSelectors';
import { usePressLock } from '../timing/usePressLock';
import { TeamBidButton } from './TeamBidButton';
import { TeamBidSheet } from './TeamBidSheet';
import { TeamGrid } from './TeamGrid';

/** Lets the host enter the bids of owners who bid aloud, and those of the host's own team. */
export function TeamBidControls({ auction, lot }: { auction: Auction; lot: Lot }) {
  const runHostAction = useHostAction(auction.id);
  const teams = useAuctionSelector(selectTeamsOwnFirst, auction.id);
  const [sheetKind, setSheetKind] = useState<Bid['kind'] | null>(null);
  const minBid = getMinBid(auction);
  const isLocked = usePressLock(minBid);
  const isPaused = auction.status === 'paused';
  const { teamNoun } = FORMAT_WORDING[auction.format];

  const renderTeam = (team: Team, isWide: boolean) => (
    <TeamBidButton
      auction={auction}
      team={team}
      isWide={isWide}
      isLocked={isLocked}
      onBid={amount =>
        runHostAction(placeBidForTeam(auction.id, { teamId: team.id, kind: 'bid', amount }))
      }
    />
  );

  const linkProps = { variant: 'link', size: 'compact', isDisabled: isPaused } as const;

  return (
    <View className="-mt-2.5">
      <View className="-mr-3.5 flex-row items-center">
        <AppText variant="label" tone="textSubtle" numberOfLines={2} className="flex-1">
          {isPaused
            ? 'Resume to take bids'
            : `Tap a ${teamNoun} to bid ${formatAuctionAmount(minBid, auction.unit)}`}
        </AppText>
        {auction.format === 'number' && (
          <ActionButton
            {...linkProps}
            label="Skip"
            accessibilityLabel={`Skip for a ${teamNoun}`}
            onPress={() => setSheetKind('skip')}
          />
        )}
        <ActionButton
          {...linkProps}
          label="Custom"
          accessibilityLabel={`Custom bid for a ${teamNoun}`}
          onPress={() => setSheetKind('bid')}
        />
      </View>
      <TeamGrid teams={teams} renderTeam={renderTeam} />
      {sheetKind && (
        <TeamBidSheet
          auction={auction}
          lot={lot}
          kind={sheetKind}
          onClose={() => setSheetKind(null)}
        />
      )}
    </View>
  );
}
