import { Flag, Hourglass, Pause } from 'lucide-preact';
import { formatInteger } from '../../domain/amountFormat';
import type { CastAuction } from '../../domain/schemas/castView';
import { FORMAT_WORDING } from '../../domain/wording';
import { FittedText } from './FittedText';

function describeIntermission({ status, format, lotCounts, latestLot }: CastAuction) {
  const { lotNoun } = FORMAT_WORDING[format];
  if (status === 'paused') {
    return { Icon: Pause, title: 'Short break', message: 'The host has paused the auction' };
  }
  if (lotCounts.pending === 0) {
    return { Icon: Flag, title: `No ${lotNoun}s left`, message: 'Waiting for the host' };
  }
  const isFirstLot = latestLot === null && lotCounts.sold + lotCounts.unsold === 0;
  return {
    Icon: Hourglass,
    title: 'Get ready',
    message: `The ${isFirstLot ? 'first' : 'next'} ${lotNoun} is coming up`,
  };
}

/** The stage between lots. */
export function Intermission({ view }: { view: CastAuction }) {
  const { Icon, title, message } = describeIntermission(view);
  const { sold, unsold, pending } = view.lotCounts;
  return (
    <div class="lot-stage">
      <div class="lot-heading">
        <div class="tile lot-avatar" aria-hidden>
          <Icon />
        </div>
        <div class="lot-heading-text">
          <FittedText className="lot-name display-text" text={title} />
          <p class="lot-details">{message}</p>
        </div>
      </div>
      <dl class="panel lot-counts">
        {Object.entries({ Sold: sold, Unsold: unsold, 'To go': pending }).map(([label, count]) => (
          <div key={label}>
            <dt class="label">{label}</dt>
            <dd class="amount">{formatInteger(count)}</dd>
          </div>
        ))}
      </dl>
    </div>
  );
}
