import { ActivityIndicator, View } from 'react-native';
import { FadeInLeft } from 'react-native-reanimated';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import type { AmountUnit } from '../../../../domain/schemas/auction';
import type { Bid } from '../../../../domain/schemas/bid';
import { TeamShield } from '../../../components/Artwork/TeamShield';
import { AppText } from '../../../components/Text/AppText';
import { Badge } from '../../../components/Text/Badge';
import { useAppSelector } from '../../../store/hooks';
import { selectAuction } from '../../../store/selectors/auctionSelectors';
import { selectConfirmedState } from '../../../store/selectors/opQueueSelectors';
import type { RootState } from '../../../store/types';
import { colors } from '../../../theme/tokens';
import { selectTeam } from '../liveSelectors';
import { Entrance } from '../motion/Entrance';
import { formatBidAge } from '../timing/durationText';
import { useClockValue } from '../timing/useClockValue';

const SLIDE_IN = FadeInLeft.duration(220);

function selectIsBidPending(state: RootState, bid: Bid): boolean {
  return selectConfirmedState(state, bid.auctionId)?.bids[bid.id]?.state === 'pending';
}

function BidAge({ serverTime }: { serverTime: number }) {
  return (
    <AppText variant="caption" tone="textSubtle">
      {useClockValue(serverTime, formatBidAge)}
    </AppText>
  );
}

export function BidRow({ bid, unit, isNewest }: { bid: Bid; unit: AmountUnit; isNewest: boolean }) {
  const team = useAppSelector(state => selectTeam(state, bid.auctionId, bid.teamId));
  const isPending = useAppSelector(state => selectIsBidPending(state, bid));
  const isTopBid = useAppSelector(
    state => selectAuction(state, bid.auctionId)?.topBid?.bidId === bid.id,
  );
  return (
    <Entrance key={bid.id} entering={isNewest ? SLIDE_IN : undefined}>
      <View accessible className="min-h-11 flex-row items-center gap-3 px-1 py-1">
        <View className="w-6">
          {isPending ? (
            <ActivityIndicator size="small" color={colors.textSubtle} />
          ) : (
            team && <TeamShield team={team} size={24} />
          )}
        </View>
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <AppText tone={isPending ? 'textSubtle' : 'text'} numberOfLines={1}>
            {isPending ? 'Confirming…' : (team?.name ?? 'Removed team')}
          </AppText>
          {bid.isEnteredByHost && (
            <AppText variant="footnote" tone="actionText">
              via host
            </AppText>
          )}
        </View>
        <BidAge serverTime={bid.serverTime} />
        {bid.kind === 'skip' ? (
          <Badge label="Skipped" tone="textSubtle" />
        ) : (
          <AppText variant="displaySmall" tone={isTopBid ? 'highlight' : 'text'}>
            {formatAuctionAmount(bid.amount, unit)}
          </AppText>
        )}
      </View>
    </Entrance>
  );
}
