import type { CountdownPhase } from './countdownPhase';

/** Each is a WAV file in src/assets/sounds, which the app and the big screen both play. */
export type SoundName =
  'bid' | 'outbid' | 'going_once' | 'going_twice' | 'sold' | 'unsold' | 'draw';

/** The sound that plays when a countdown enters a phase. */
export const COUNTDOWN_SOUNDS: Partial<Record<CountdownPhase, SoundName>> = {
  goingOnce: 'going_once',
  goingTwice: 'going_twice',
};
