import { formatAuctionAmount } from '../../domain/amountFormat';
import { getLotCount } from '../../domain/auctionState';
import { getLotTitle } from '../../domain/lotText';
import type { CastAuction, CastLot } from '../../domain/schemas/castView';
import { useNumberDraw } from '../hooks/useNumberDraw';
import { LotAvatar } from './Artwork';
import { FittedText } from './FittedText';

export function LotHeading({ view, lot }: { view: CastAuction; lot: CastLot }) {
  const isDrawn = view.format === 'number' && lot.status === 'open';
  const randomNumber = useNumberDraw(isDrawn, getLotCount(view));
  const isDrawing = randomNumber !== null;
  return (
    <div class="lot-heading" data-format={view.format}>
      <LotAvatar lot={isDrawing ? { label: String(randomNumber), imageId: null } : lot} />
      <div class="lot-heading-text">
        <FittedText
          className="lot-name display-text"
          text={isDrawing ? 'Drawing…' : getLotTitle(lot)}
        />
        <p class="lot-details">
          {lot.role !== null && (
            <span class="badge single-line" dir="auto">
              {lot.role}
            </span>
          )}
          <span>{`Base ${formatAuctionAmount(lot.basePrice, view.unit)}`}</span>
          {lot.round > 1 && <span>{`Round ${lot.round}`}</span>}
        </p>
      </div>
    </div>
  );
}
