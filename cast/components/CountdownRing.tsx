import { Gavel, Hourglass, Pause } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { getRemainingMs } from '../../domain/countdown';
import { COUNTDOWN_CALLS, getCountdownPhase, getRingFraction } from '../../domain/countdownPhase';
import { formatMinutesAndSeconds } from '../../domain/durationFormat';
import type { CastAuction } from '../../domain/schemas/castView';
import { useClockValue } from '../hooks/useClockValue';

interface RingProps {
  tone: 'normal' | 'urgent' | 'stopped';
  fraction: number;
  caption: string | undefined;
  children: ComponentChildren;
}

function Ring({ tone, fraction, caption, children }: RingProps) {
  return (
    <div class="countdown" data-tone={tone}>
      <svg class="countdown-ring" viewBox="0 0 100 100" aria-hidden>
        <circle cx={50} cy={50} r={45} />
        {fraction > 0 && (
          <circle
            class="countdown-arc"
            cx={50}
            cy={50}
            r={45}
            pathLength={1}
            stroke-dashoffset={1 - fraction}
          />
        )}
      </svg>
      <div class="countdown-value amount">{children}</div>
      <p class="countdown-caption display-text">{caption}</p>
    </div>
  );
}

function RemainingTime({ remainingMs }: { remainingMs: number }) {
  const seconds = Math.ceil(remainingMs / 1000);
  if (seconds < 100) return <span role="timer">{seconds}</span>;
  return <small role="timer">{formatMinutesAndSeconds(seconds)}</small>;
}

export function CountdownRing({ view }: { view: CastAuction }) {
  const remainingMs = useClockValue(now => getRemainingMs(view, now));
  const phase = useClockValue(now => getCountdownPhase(view.lotEndsAt, now));
  const fraction = remainingMs === null ? 1 : getRingFraction(remainingMs, view.timerSec);

  if (view.status === 'paused') {
    return (
      <Ring tone="stopped" fraction={fraction} caption="Paused">
        <Pause />
      </Ring>
    );
  }
  if (remainingMs === null) {
    return (
      <Ring tone="normal" fraction={fraction} caption="Bidding open">
        <Gavel />
      </Ring>
    );
  }
  if (phase === 'awaitingHost') {
    return (
      <Ring tone="stopped" fraction={fraction} caption={COUNTDOWN_CALLS[phase]}>
        <Hourglass />
      </Ring>
    );
  }
  return (
    <Ring
      tone={phase === 'running' ? 'normal' : 'urgent'}
      fraction={fraction}
      caption={COUNTDOWN_CALLS[phase]}
    >
      <RemainingTime remainingMs={remainingMs} />
    </Ring>
  );
}
