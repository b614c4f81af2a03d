import { range } from 'es-toolkit';
import { formatAuctionAmount } from '../../domain/amountFormat';
import { formatPriceRatio } from '../../domain/lotText';
import type { CastAuction, CastLot, CastTeam } from '../../domain/schemas/castView';
import { PricePanel } from './PricePanel';

const PARTICLE_COUNT = 48;

function Burst() {
  return (
    <div class="burst" aria-hidden>
      {range(PARTICLE_COUNT).map(index => (
        <i
          key={index}
          style={{
            '--angle': `${index / PARTICLE_COUNT}turn`,
            '--distance': `${280 + (index % 5) * 90}px`,
          }}
        />
      ))}
    </div>
  );
}

interface ResultPanelProps {
  view: CastAuction;
  lot: CastLot;
  buyer: CastTeam | undefined;
}

export function ResultPanel({ view, lot, buyer }: ResultPanelProps) {
  const isSold = lot.status === 'sold';
  return (
    <PricePanel
      label={isSold ? 'Sold for' : 'Base price'}
      note={formatPriceRatio(lot)}
      amount={formatAuctionAmount(lot.soldPrice ?? lot.basePrice, view.unit)}
      team={buyer}
      emptyMessage="No buyer this round"
    >
      <div class="result" data-status={lot.status}>
        {isSold && <Burst />}
        <strong class="stamp display-text">{isSold ? 'Sold' : 'Unsold'}</strong>
      </div>
    </PricePanel>
  );
}
