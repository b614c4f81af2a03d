import { compact, uniq } from 'es-toolkit';
import { View } from 'react-native';
import { formatAuctionAmount, formatInteger } from '../../../domain/amountFormat';
import type { Auction } from '../../../domain/schemas/auction';
import type { LotDetails } from '../../../domain/schemas/lot';
import { FORMAT_WORDING, formatCount } from '../../../domain/wording';
import { SpotlightCard } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { Badge } from '../../components/Text/Badge';

const MAX_ROLE_BADGE_COUNT = 8;

function countCommonRoles(lots: LotDetails[]): [role: string, lotCount: number][] {
  const countsByRole = new Map<string, number>();
  for (const role of compact(lots.map(lot => lot.role))) {
    countsByRole.set(role, (countsByRole.get(role) ?? 0) + 1);
  }
  return [...countsByRole]
    .sort(([, left], [, right]) => right - left)
    .slice(0, MAX_ROLE_BADGE_COUNT);
}

/** The size, price range and roles of a list, in which a wrong column or unit stands out. */
export function ListSummary({ auction, lots }: { auction: Auction; lots: LotDetails[] }) {
  if (lots.length === 0) return null;
  const basePrices = lots.map(lot => lot.basePrice);
  const priceRange = uniq([Math.min(...basePrices), Math.max(...basePrices)])
    .map(amount => formatAuctionAmount(amount, auction.unit))
    .join(' to ');
  return (
    <SpotlightCard className="gap-3 p-5">
      <AppText variant="displayLarge" className="uppercase">
        {formatCount(lots.length, FORMAT_WORDING[auction.format].lotNoun)}
      </AppText>
      <View accessible>
        <AppText variant="label" tone="textSubtle">
          Base prices
        </AppText>
        <AppText variant="displayMedium" tone="highlight">
          {priceRange}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {countCommonRoles(lots).map(([role, lotCount]) => (
          <Badge key={role} label={`${role} ${formatInteger(lotCount)}`} tone="actionText" />
        ))}
      </View>
    </SpotlightCard>
  );
}
