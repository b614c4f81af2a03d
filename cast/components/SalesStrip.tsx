import { formatAuctionAmount } from '../../domain/amountFormat';
import { getLotTitle } from '../../domain/lotText';
import type { CastSale, StartedCastView } from '../../domain/schemas/castView';
import { TeamShield } from './Artwork';

interface SalesStripProps {
  title: string;
  emptyMessage: string;
  view: StartedCastView;
  /** Null while they load. Sales that do not fit on the line are left out. */
  sales: CastSale[] | null;
}

export function SalesStrip({ title, emptyMessage, view, sales }: SalesStripProps) {
  return (
    <section class="sales-strip" aria-label={title}>
      <h2 class="label">{title}</h2>
      {sales?.length === 0 && <p>{emptyMessage}</p>}
      <ul>
        {sales?.map(sale => {
          const team = view.teams[sale.soldToTeamId];
          return (
            <li key={sale.id}>
              {team && <TeamShield team={team} />}
              <span class="single-line" dir="auto">
                {getLotTitle(sale)}
              </span>
              <span class="amount">{formatAuctionAmount(sale.soldPrice, view.unit)}</span>
            </li>
          );
        })}
      </ul>
    </section>
  );
}
