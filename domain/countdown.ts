import type { Auction } from './schemas/auction';

/** The time that remains at least after a bid, an undo or a resume. */
export const FINAL_COUNTDOWN_MS = 10_000;

type Countdown = Pick<Auction, 'lotEndsAt' | 'pausedRemainingMs'>;

/** Null when no countdown applies: between lots, or with manual close. */
export function getRemainingMs({ lotEndsAt, pausedRemainingMs }: Countdown, now: number) {
  return lotEndsAt === null ? pausedRemainingMs : Math.max(0, lotEndsAt - now);
}

export function getRemainingSeconds(countdown: Countdown, now: number): number | null {
  const remainingMs = getRemainingMs(countdown, now);
  return remainingMs === null ? null : Math.ceil(remainingMs / 1000);
}

export function extendDeadline(lotEndsAt: number | null, eventTime: number): number | null {
  return lotEndsAt === null ? null : Math.max(lotEndsAt, eventTime + FINAL_COUNTDOWN_MS);
}
