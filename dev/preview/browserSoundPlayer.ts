import type { SoundPlayer } from '../../src/services/soundPlayer';

/** Metro serves the project's asset files under /assets. */
export const browserSoundPlayer: SoundPlayer = {
  playEffect: name => new Audio(`/assets/src/assets/sounds/${name}.wav`).play(),
};
