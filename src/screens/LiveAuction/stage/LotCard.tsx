import { View } from 'react-native';
import { FadeIn } from 'react-native-reanimated';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { getLotCount } from '../../../../domain/auctionState';
import { getLotTitle } from '../../../../domain/lotText';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import { LotAvatar } from '../../../components/Artwork/LotAvatar';
import { TeamShield } from '../../../components/Artwork/TeamShield';
import { SpotlightCard } from '../../../components/Layout/Card';
import { AppText } from '../../../components/Text/AppText';
import { Badge } from '../../../components/Text/Badge';
import { useAuctionSelector } from '../../../store/hooks';
import { selectLeadingTeam } from '../liveSelectors';
import { Entrance } from '../motion/Entrance';
import { FittedAmount } from '../motion/FittedAmount';
import { DRAW_DURATION_MS, NumberReel } from '../motion/NumberReel';
import { describeLeader } from '../teams/teamText';
import { useStageSizes } from '../useStageSizes';
import { CountdownCall } from './CountdownCall';
import { CountdownRing } from './CountdownRing';
import { getTitleVariant } from './titleVariant';

const FADE_AFTER_DRAW = FadeIn.delay(DRAW_DURATION_MS).duration(100);

interface LotCardProps {
  auction: Auction;
  lot: Lot;
}

function LotSummary({ auction, lot }: LotCardProps) {
  const sizes = useStageSizes();
  const title = getLotTitle(lot);
  const isDraw = lot.kind === 'number';
  return (
    <View className="flex-row items-center gap-3.5">
      {isDraw ? (
        <NumberReel label={lot.label} maxNumber={getLotCount(auction)} size={sizes.avatar} />
      ) : (
        <LotAvatar lot={lot} size={sizes.avatar} />
      )}
      <View className="flex-1 gap-1">
        <Entrance entering={isDraw ? FADE_AFTER_DRAW : undefined}>
          <AppText
            role="heading"
            variant={getTitleVariant(title)}
            numberOfLines={3}
            className="text-left uppercase"
          >
            {title}
          </AppText>
        </Entrance>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {isDraw && <Badge label="Random draw" tone="actionText" />}
          {lot.role !== null && <Badge label={lot.role} tone="actionText" />}
          <AppText variant="caption" tone="textSubtle">
            Base {formatAuctionAmount(lot.basePrice, auction.unit)}
            {lot.round > 1 && ` · Round ${lot.round}`}
          </AppText>
        </View>
      </View>
    </View>
  );
}

export function LotCard({ auction, lot }: LotCardProps) {
  const sizes = useStageSizes();
  const leadingTeam = useAuctionSelector(selectLeadingTeam, auction.id);
  const { topBid } = auction;
  const caption = topBid ? 'Top bid' : 'Opens at';
  const amount = formatAuctionAmount(topBid?.amount ?? lot.basePrice, auction.unit);
  const leaderText = describeLeader(auction, leadingTeam);

  return (
    <SpotlightCard>
      <View style={{ padding: sizes.padding }}>
        <LotSummary auction={auction} lot={lot} />
        <View className="flex-row gap-3" style={{ marginTop: sizes.padding * 0.75 }}>
          <AppText aria-hidden variant="label" tone="textSubtle">
            {caption}
          </AppText>
          <CountdownCall auction={auction} />
        </View>
        <View className="flex-row items-end gap-3">
          <View accessible aria-label={`${caption} ${amount}, ${leaderText}`} className="flex-1">
            <FittedAmount
              text={amount}
              tone={topBid ? 'highlight' : 'text'}
              maxFontSize={sizes.amount}
            />
            <View className="min-h-7 flex-row items-center gap-2">
              {leadingTeam && <TeamShield team={leadingTeam} size={26} />}
              <AppText
                variant={leadingTeam ? 'bodyStrong' : 'body'}
                tone={leadingTeam ? 'text' : 'textSubtle'}
                numberOfLines={2}
                className="shrink text-left"
              >
                {leaderText}
              </AppText>
            </View>
          </View>
          <CountdownRing auction={auction} size={sizes.ring} />
        </View>
      </View>
    </SpotlightCard>
  );
}
