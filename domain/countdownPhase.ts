import { FINAL_COUNTDOWN_MS } from './countdown';

/** `none` is a countdown that does not run: between lots, paused, or with manual close. */
export type CountdownPhase =
  'none' | 'running' | 'final' | 'goingOnce' | 'goingTwice' | 'expired' | 'awaitingHost';

const GOING_ONCE_MS = 6000;
const GOING_TWICE_MS = 3000;
/** A connected host's device closes a lot well within this time after its deadline. */
const HOST_CLOSE_TIMEOUT_MS = 2000;

export const COUNTDOWN_CALLS: Partial<Record<CountdownPhase, string>> = {
  goingOnce: 'Going once',
  goingTwice: 'Going twice',
  expired: "Time's up",
  awaitingHost: 'Waiting for the host',
};

/** Every phase starts a whole number of seconds before or after `lotEndsAt`. */
export function getCountdownPhase(lotEndsAt: number | null, now: number): CountdownPhase {
  if (lotEndsAt === null) return 'none';
  const remainingMs = lotEndsAt - now;
  if (remainingMs > FINAL_COUNTDOWN_MS) return 'running';
  if (remainingMs > GOING_ONCE_MS) return 'final';
  if (remainingMs > GOING_TWICE_MS) return 'goingOnce';
  if (remainingMs > 0) return 'goingTwice';
  return remainingMs > -HOST_CLOSE_TIMEOUT_MS ? 'expired' : 'awaitingHost';
}

/** The filled part of the ring, from 0 to 1. The final 10 s have a full ring of their own. */
export function getRingFraction(remainingMs: number, timerSec: number): number {
  const totalMs = remainingMs <= FINAL_COUNTDOWN_MS ? FINAL_COUNTDOWN_MS : timerSec * 1000;
  return Math.min(1, remainingMs / totalMs);
}
