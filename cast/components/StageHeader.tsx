import type { ComponentChildren } from 'preact';
import type { StartedCastView } from '../../domain/schemas/castView';
import { BrandMark } from './Artwork';
import { FittedText } from './FittedText';

const STATUS_LABELS: Record<StartedCastView['status'], string> = {
  live: 'Live',
  paused: 'Paused',
  completed: 'Final squads',
};

interface StageHeaderProps {
  view: StartedCastView;
  /** Shown at the trailing edge. */
  children: ComponentChildren;
}

export function StageHeader({ view, children }: StageHeaderProps) {
  return (
    <header class="stage-header">
      <BrandMark />
      <div role="heading" aria-level={1}>
        <FittedText className="auction-name display-text" text={view.name} />
      </div>
      <span class="badge" data-status={view.status}>
        {STATUS_LABELS[view.status]}
      </span>
      <div class="stage-header-detail">{children}</div>
    </header>
  );
}
