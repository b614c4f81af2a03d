/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { format } from 'date-fns/format';
import { formatAuctionAmount } from '../../../../domain/amountFormat';
import { getLotTitle } from '../../../../domain/lotText';
import type { Report } from '../../../../domain/report/buildReport';
import type { Auction } from '../../../../domain/schemas/auction';
import { FORMAT_WORDING } from '../../../../domain/wording';
import { listKeyFigures } from '../reportWording';
import { PrintedAvatar, PrintedBrandMark } from './artwork';

function describeStatus({ status, endedAt }: Auction, now: number): string {
  if (endedAt === null) return `Results so far, ${format(now, 'd MMMM yyyy, h:mm aaa')}`;
  const outcome = status === 'cancelled' ? 'Cancelled' : 'Final results';
  return `${outcome}, ${format(endedAt, 'd MMMM yyyy')}`;
}

export function Cover({ auction, report, now }: { auction: Auction; report: Report; now: number }) {
  const [highestSale] = report.topSales;
  const figures = [
    ...listKeyFigures(report, auction),
    { label: 'Total spent', value: formatAuctionAmount(report.totalSpent, auction.unit) },
  ];
  return (
    <header class="cover">
      <div class="row">
        <PrintedBrandMark />
        <span class="brand display uppercase">Gavelday</span>
        <span class="grow" />
        <span class="subtle one-line">
          {describeStatus(auction, now)} · {FORMAT_WORDING[auction.format].name} ·{' '}
          <bdi>{auction.sport}</bdi>
        </span>
      </div>
      <div class="row grow">
        <h1 class="two-lines">
          <bdi>{auction.name}</bdi>
        </h1>
      </div>
      {highestSale && (
        <div class="card highest-sale row">
          <PrintedAvatar lot={highestSale.lot} />
          <div class="grow">
            <p class="label">Highest sale</p>
            <p class="display uppercase one-line">
              <bdi>{getLotTitle(highestSale.lot)}</bdi>
            </p>
            <p class="subtle one-line">
              <bdi>{highestSale.team.name}</bdi>
            </p>
          </div>
          <p class="display price">{formatAuctionAmount(highestSale.price, auction.unit)}</p>
        </div>
      )}
      <div class="row">
        {figures.map(({ label, value }) => (
          <div class="card figure">
            <p class="display">{value}</p>
            <p class="subtle">{label}</p>
          </div>
        ))}
      </div>
    </header>
  );
}
