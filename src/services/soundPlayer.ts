import { memoize } from 'es-toolkit';
import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { SoundName } from '../../domain/sounds';

export interface SoundPlayer {
  /** Resolves when playback starts. */
  playEffect(name: SoundName): Promise<void>;
}

function loadSound(name: SoundName): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(`${name}.wav`, Sound.MAIN_BUNDLE, error => {
      if (error) reject(new Error(`sound name=${name} failed to load: ${JSON.stringify(error)}`));
      else resolve(sound);
    });
  });
}

export function createSoundPlayer(): SoundPlayer {
  // Ambient obeys the silent switch. On iOS it also mixes with other apps' audio by itself, and
  // `mixWithOthers` would add a Bluetooth option that is valid only for recording categories.
  Sound.setCategory('Ambient', Platform.OS === 'android');
  const getSound = memoize(loadSound);
  return {
    async playEffect(name) {
      (await getSound(name)).play();
    },
  };
}
