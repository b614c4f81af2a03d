import Ban from 'lucide-react-native/icons/ban';
import Radio from 'lucide-react-native/icons/radio';
import { View } from 'react-native';
import { formatAuctionAmount } from '../../../domain/amountFormat';
import { getLotTitle } from '../../../domain/lotText';
import type { Report, ReportSale } from '../../../domain/report/buildReport';
import type { AmountUnit, Auction } from '../../../domain/schemas/auction';
import { FORMAT_WORDING, formatCount } from '../../../domain/wording';
import { LotAvatar } from '../../components/Artwork/LotAvatar';
import { Banner } from '../../components/Feedback/Banner';
import { Card, SpotlightCard } from '../../components/Layout/Card';
import { AppText } from '../../components/Text/AppText';
import { listKeyFigures } from './reportWording';

function StatusBanner({ auction: { status, format, lotCounts } }: { auction: Auction }) {
  if (status === 'completed') return null;
  if (status === 'cancelled') {
    return (
      <Banner
        icon={Ban}
        tone="danger"
        title="Cancelled."
        message="These are the results up to then."
      />
    );
  }
  const remainingCount = lotCounts.pending + lotCounts.open;
  const remainingLots = formatCount(remainingCount, FORMAT_WORDING[format].lotNoun);
  return (
    <Banner
      icon={Radio}
      tone="actionText"
      title="Results so far."
      message={
        remainingCount > 0 ? `${remainingLots} still to come.` : 'The auction is not finished yet.'
      }
    />
  );
}

function HighestSaleCard({ sale, unit }: { sale: ReportSale; unit: AmountUnit }) {
  const price = formatAuctionAmount(sale.price, unit);
  return (
    <SpotlightCard
      accessible
      aria-label={`Highest sale: ${getLotTitle(sale.lot)} to ${sale.team.name} for ${price}`}
      className="flex-row items-center gap-3 p-4"
    >
      <LotAvatar lot={sale.lot} size={56} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full">
          <AppText variant="label" tone="highlight">
            Highest sale
          </AppText>
          <AppText variant="displayMedium" numberOfLines={3} className="text-left uppercase">
            {getLotTitle(sale.lot)}
          </AppText>
          <AppText variant="caption" tone="textSubtle" numberOfLines={2} className="text-left">
            {sale.team.name}
          </AppText>
        </View>
        <AppText variant="displayLarge" tone="highlight">
          {price}
        </AppText>
      </View>
    </SpotlightCard>
  );
}

export function ReportSummary({ auction, report }: { auction: Auction; report: Report }) {
  const [highestSale] = report.topSales;
  return (
    <View className="gap-3 px-gutter">
      <StatusBanner auction={auction} />
      {highestSale && <HighestSaleCard sale={highestSale} unit={auction.unit} />}
      <View className="flex-row flex-wrap gap-2">
        {listKeyFigures(report, auction).map(({ label, value }) => (
          <Card
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            className="min-w-20 grow px-3.5 py-3"
          >
            <AppText variant="displayMedium">{value}</AppText>
            <AppText variant="caption" tone="textSubtle">
              {label}
            </AppText>
          </Card>
        ))}
      </View>
    </View>
  );
}
