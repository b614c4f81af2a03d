import type { ComponentChildren } from 'preact';
import type { CastTeam } from '../../domain/schemas/castView';
import { getAccentStyle } from '../theme';
import { TeamShield } from './Artwork';
import { FittedText } from './FittedText';

interface PricePanelProps {
  label: string;
  /** Follows the label. */
  note: string | null;
  amount: string;
  /** The team that offers or paid the amount. */
  team: CastTeam | undefined;
  /** Shown in place of a team. */
  emptyMessage: string;
  /** The countdown or the stamp. */
  children: ComponentChildren;
}

export function PricePanel({ label, note, amount, team, emptyMessage, children }: PricePanelProps) {
  return (
    <div class="panel price-panel" style={getAccentStyle(team)} data-has-team={team !== undefined}>
      <section class="price" aria-label={label} aria-live="polite">
        <header>
          <h2 class="label">{label}</h2>
          {note !== null && <span class="price-note single-line">{note}</span>}
        </header>
        {/* The key restarts the animation for each new amount. */}
        <FittedText key={amount} className="price-amount amount" text={amount} />
        <div class="price-team">
          {team && <TeamShield team={team} />}
          <FittedText className="display-text" text={team?.name ?? emptyMessage} />
        </div>
      </section>
      {children}
    </div>
  );
}
