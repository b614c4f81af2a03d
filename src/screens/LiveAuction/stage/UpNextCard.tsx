import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import type { Auction } from '../../../../domain/schemas/auction';
import type { Lot } from '../../../../domain/schemas/lot';
import { formatCount } from '../../../../domain/wording';
import { LotAvatar } from '../../../components/Artwork/LotAvatar';
import { VioletTile } from '../../../components/Artwork/VioletTile';
import { Card } from '../../../components/Layout/Card';
import { AppText } from '../../../components/Text/AppText';
import { colors } from '../../../theme/tokens';

interface PreviewCardProps {
  artwork: ReactNode;
  title: string;
  detail: string | null;
  amount?: string;
}

function PreviewCard({ artwork, title, detail, amount }: PreviewCardProps) {
  return (
    <Card accessible className="flex-row items-center gap-3 px-4 py-3">
      {artwork}
      <View className="flex-1">
        <AppText variant="label" tone="textSubtle">
          Up next
        </AppText>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" tone="textSubtle" numberOfLines={1}>
            {detail}
          </AppText>
        </View>
      </View>
      <AppText variant="displaySmall">{amount}</AppText>
    </Card>
  );
}

/** A number draft has no order, so it shows the size of the pool in place of `nextLot`. */
export function UpNextCard({ auction, nextLot }: { auction: Auction; nextLot: Lot | undefined }) {
  if (auction.format === 'number') {
    return (
      <PreviewCard
        artwork={
          <VioletTile size={40}>
            <Dices size={22} color={colors.text} />
          </VioletTile>
        }
        title="Random draw"
        detail={`${formatCount(auction.lotCounts.pending, 'number')} left`}
      />
    );
  }
  if (!nextLot) return null;
  return (
    <PreviewCard
      artwork={<LotAvatar lot={nextLot} />}
      title={nextLot.label}
      detail={nextLot.role}
      amount={formatAuctionAmount(nextLot.basePrice, auction.unit)}
    />
  );
}
