import { View } from 'react-native';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { describeResult, formatPriceRatio, getLotTitle } from '../../../../domain/lotText';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import type { Team } from '../../../../domain/schemas/team';
import { LotAvatar } from '../../../components/Artwork/LotAvatar';
import { TeamShield } from '../../../components/Artwork/TeamShield';
import { describeBuyer } from '../../../components/HostTools/rowText';
import { AppText } from '../../../components/Text/AppText';
import { Badge } from '../../../components/Text/Badge';
import { useAuctionSelector } from '../../../store/hooks';
import { selectOwnTeam } from '../../../store/selectors/auctionSelectors';
import { getTeamColor } from '../../../theme/tokens';
import { selectLatestBuyer } from '../liveSelectors';
import { ConfettiBurst } from '../motion/ConfettiBurst';
import { FittedAmount } from '../motion/FittedAmount';
import { ResultStamp } from '../motion/ResultStamp';
import { useStageSizes } from '../useStageSizes';
import { getTitleVariant } from './titleVariant';

interface LotResultProps {
  auction: Auction;
  lot: Lot;
}

function SaleSummary({ auction, lot, buyer }: LotResultProps & { buyer: Team }) {
  const sizes = useStageSizes();
  const isOwnPurchase = useAuctionSelector(selectOwnTeam, auction.id)?.id === buyer.id;
  const priceRatio = formatPriceRatio(lot);
  return (
    <>
      <FittedAmount
        text={formatAuctionAmount(lot.soldPrice ?? 0, auction.unit)}
        tone="highlight"
        maxFontSize={sizes.resultAmount}
        isCentered
      />
      <View
        className="mt-2.5 max-w-full flex-row items-center gap-3 rounded-card border bg-surface px-4 py-3"
        style={{ borderColor: getTeamColor(buyer.colorIndex) }}
      >
        <TeamShield team={buyer} size={42} />
        <View className="shrink">
          <AppText variant="heading" numberOfLines={2} className="text-left">
            {buyer.name}
          </AppText>
          <AppText variant="caption" tone="textSubtle">
            {describeBuyer(auction, buyer)}
          </AppText>
        </View>
      </View>
      <View className="mt-3 flex-row flex-wrap justify-center gap-2">
        {isOwnPurchase && <Badge label="You won" tone="success" />}
        {priceRatio !== null && <Badge label={priceRatio} tone="highlight" />}
      </View>
    </>
  );
}

/** The outcome of the latest lot. It stays until the next lot opens and covers no control. */
export function LotResult({ auction, lot }: LotResultProps) {
  const sizes = useStageSizes();
  const buyer = useAuctionSelector(selectLatestBuyer, auction.id);
  const title = getLotTitle(lot);
  return (
    <View
      accessible
      aria-label={describeResult(lot, buyer?.name, auction.unit)}
      className="items-center pb-1"
      style={{ paddingTop: sizes.padding }}
    >
      <View className="w-full items-center">
        {buyer && (
          <ConfettiBurst color={getTeamColor(buyer.colorIndex)} height={sizes.resultAvatar} />
        )}
        <LotAvatar lot={lot} size={sizes.resultAvatar} />
        <View style={{ marginTop: -sizes.resultAvatar * 0.18 }}>
          <ResultStamp isSold={lot.status === 'sold'} fontSize={sizes.stamp} />
        </View>
      </View>
      <AppText variant={getTitleVariant(title)} className="mt-3 text-center uppercase">
        {title}
      </AppText>
      {buyer ? (
        <SaleSummary auction={auction} lot={lot} buyer={buyer} />
      ) : (
        <AppText tone="textSubtle" className="pb-2 text-center">
          Base {formatAuctionAmount(lot.basePrice, auction.unit)} · Can return in another round
        </AppText>
      )}
    </View>
  );
}
