import { Pressable, View } from 'react-native';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { getOpenLot } from '../../../../domain/auctionState';
import { getLotTitle } from '../../../../domain/lotText';
import { AppText } from '../../../components/Text/AppText';
import { useAuctionSelector } from '../../../store/hooks';
import { selectAuction } from '../../../store/selectors/auctionSelectors';
import { selectLeadingTeam } from '../liveSelectors';
import { describeLeader } from '../teams/teamText';
import { CountdownRing } from './CountdownRing';

/** Keeps the open lot, its top bid and its countdown in view while the lot card is not. */
export function PinnedLotBar({ auctionId, onPress }: { auctionId: string; onPress(): void }) {
  const auction = useAuctionSelector(selectAuction, auctionId);
  const leadingTeam = useAuctionSelector(selectLeadingTeam, auctionId);
  const lot = auction && getOpenLot(auction);
  if (!lot) return null;
  return (
    <Pressable
      role="button"
      accessibilityHint="Scrolls to the top"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 border-y border-borderActive bg-surfaceRaised px-gutter py-2 active:border-action"
    >
      <View className="flex-1">
        <AppText variant="bodyStrong" numberOfLines={1} className="text-left">
          {getLotTitle(lot)}
        </AppText>
        <AppText variant="caption" tone="textSubtle" numberOfLines={1} className="text-left">
          {describeLeader(auction, leadingTeam)}
        </AppText>
      </View>
      <AppText variant="displayMedium" tone={auction.topBid ? 'highlight' : 'text'}>
        {formatAuctionAmount(auction.topBid?.amount ?? lot.basePrice, auction.unit)}
      </AppText>
      <CountdownRing auction={auction} size={44} />
    </Pressable>
  );
}
