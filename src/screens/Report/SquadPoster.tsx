import type { Ref } from 'react';
import { View } from 'react-native';
import { formatAuctionAmount, formatInteger } from '../../../domain/amountFormat';
import { getLotTitle } from '../../../domain/lotText';
import type { ReportSale, Squad } from '../../../domain/report/buildReport';
import type { AmountUnit, Auction } from '../../../domain/schemas/auction';
import { BrandMark } from '../../components/Artwork/BrandMark';
import { RadialGlow } from '../../components/Artwork/Gradients';
import { LotAvatar } from '../../components/Artwork/LotAvatar';
import { AppText } from '../../components/Text/AppText';
import { getTeamColor } from '../../theme/tokens';
import { describeSquad } from './reportWording';
import { SquadHeading } from './SquadHeading';

/** Chat apps shrink a taller image until it cannot be read. */
const MAX_POSTER_SALE_COUNT = 30;

function PosterRow({ sale: { lot, price }, unit }: { sale: ReportSale; unit: AmountUnit }) {
  return (
    <View className="flex-row items-center gap-2.5 border-b border-text/10 py-1">
      <LotAvatar lot={lot} size={26} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <AppText variant="captionStrong" className="max-w-full text-left">
          {getLotTitle(lot)}
        </AppText>
        <AppText variant="footnote" tone="textSubtle" numberOfLines={1} className="max-w-full">
          {lot.role}
        </AppText>
      </View>
      <AppText variant="displaySmall" tone="highlight">
        {formatAuctionAmount(price, unit)}
      </AppText>
    </View>
  );
}

interface SquadPosterProps {
  auction: Auction;
  squad: Squad;
  ref: Ref<View>;
}

/** The shared image. It is opaque and square-cornered, because chat apps fill in transparency. */
export function SquadPoster({ auction, squad, ref }: SquadPosterProps) {
  const omittedCount = squad.sales.length - MAX_POSTER_SALE_COUNT;
  return (
    <View ref={ref} collapsable={false} className="bg-background">
      <RadialGlow
        color={getTeamColor(squad.team.colorIndex)}
        centerX={0}
        centerY={0}
        radius={75}
        opacity={0.3}
      />
      <RadialGlow centerX={100} centerY={100} radius={80} opacity={0.35} />
      <View className="gap-3 p-5">
        <AppText variant="label" tone="highlight" className="text-left">
          {auction.name}
        </AppText>
        <SquadHeading squad={squad} unit={auction.unit} />
        <View>
          {squad.sales.slice(0, MAX_POSTER_SALE_COUNT).map(sale => (
            <PosterRow key={sale.lot.id} sale={sale} unit={auction.unit} />
          ))}
        </View>
        {omittedCount > 0 && (
          <AppText variant="captionStrong">and {formatInteger(omittedCount)} more</AppText>
        )}
        <View className="flex-row items-center gap-2">
          <AppText variant="caption" tone="textSubtle" className="flex-1">
            {describeSquad(squad, auction)}
          </AppText>
          <BrandMark size={22} />
          <AppText variant="displaySmall" className="uppercase">
            Gavelday
          </AppText>
        </View>
      </View>
    </View>
  );
}
