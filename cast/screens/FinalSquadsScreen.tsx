import { orderBy } from 'es-toolkit';
import { useMemo } from 'preact/hooks';
import { formatAuctionAmount } from '../../domain/amountFormat';
import { sortByOrder } from '../../domain/auctionState';
import { getLotTitle } from '../../domain/lotText';
import type { CastSale, StartedCastView } from '../../domain/schemas/castView';
import { FORMAT_WORDING, formatCount } from '../../domain/wording';
import { TeamShield } from '../components/Artwork';
import { SalesStrip } from '../components/SalesStrip';
import { StageHeader } from '../components/StageHeader';
import { usePageRotation } from '../hooks/usePageRotation';
import { useSales } from '../hooks/useSales';
import { paginateSquads, type SquadPart } from '../pagination';
import { getAccentStyle } from '../theme';
import { MessageScreen } from './MessageScreen';

const TOP_SALE_COUNT = 4;

function SquadCard({ view, part }: { view: StartedCastView; part: SquadPart }) {
  const { team, sales, partIndex, partCount } = part;
  const partLabel = partCount > 1 ? ` · Part ${partIndex + 1}/${partCount}` : '';
  return (
    <section class="squad-card" style={getAccentStyle(team)} aria-label={team.name}>
      <header>
        <TeamShield team={team} />
        <h2 class="display-text single-line" dir="auto">
          {team.name}
        </h2>
        <p class="single-line">{`Spent ${formatAuctionAmount(team.spent, view.unit)}${partLabel}`}</p>
      </header>
      <ul>
        {sales.map(sale => (
          <li key={sale.id}>
            <span class="single-line" dir="auto">
              {getLotTitle(sale)}
            </span>
            <span class="amount">{formatAuctionAmount(sale.soldPrice, view.unit)}</span>
          </li>
        ))}
        {sales.length === 0 && (
          <li class="squad-empty">{`No ${FORMAT_WORDING[view.format].lotNoun}s`}</li>
        )}
      </ul>
    </section>
  );
}

function SquadPages({ view, sales }: { view: StartedCastView; sales: CastSale[] }) {
  const { pages, rowCount, columnCount, lineCount } = useMemo(
    () => paginateSquads(sortByOrder(view.teams), sales),
    [view.teams, sales],
  );
  const { items, pageIndex } = usePageRotation(pages);
  const pageLabel = pages.length > 1 ? ` · Page ${pageIndex + 1} of ${pages.length}` : '';
  const topSales = orderBy(sales, ['soldPrice'], ['desc']).slice(0, TOP_SALE_COUNT);
  return (
    <div class="auction-screen">
      <StageHeader view={view}>
        {`${formatCount(sales.length, FORMAT_WORDING[view.format].lotNoun)} sold${pageLabel}`}
      </StageHeader>
      <div
        key={pageIndex}
        class="squads"
        data-row-count={rowCount}
        style={{
          '--row-count': rowCount,
          '--column-count': columnCount,
          '--line-count': lineCount,
        }}
      >
        {items.map(part => (
          <SquadCard key={`${part.team.id}/${part.partIndex}`} view={view} part={part} />
        ))}
      </div>
      <SalesStrip title="Top sales" emptyMessage="Nothing was sold" view={view} sales={topSales} />
    </div>
  );
}

export function FinalSquadsScreen({ view }: { view: StartedCastView }) {
  const sales = useSales(view.salesRevision);
  if (sales) return <SquadPages view={view} sales={sales} />;
  return <MessageScreen title="Auction complete" message="Loading the final squads" isPending />;
}
