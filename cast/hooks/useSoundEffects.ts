import { memoize, once } from 'es-toolkit';
import { useEffect, useRef, useState } from 'preact/hooks';
import { getCountdownPhase } from '../../domain/countdownPhase';
import type { CastAuction } from '../../domain/schemas/castView';
import { COUNTDOWN_SOUNDS, type SoundName } from '../../domain/sounds';
import { getChangeSound } from '../lotPresentation';
import { useClockValue } from './useClockValue';

/** First called from the switch's click, because a browser allows audio only after a gesture. */
const getAudioContext = once(() => new AudioContext());

const loadSound = memoize(async (name: SoundName) => {
  const response = await fetch(`assets/${name}.wav`);
  return getAudioContext().decodeAudioData(await response.arrayBuffer());
});

async function playEffect(name: SoundName): Promise<void> {
  try {
    const context = getAudioContext();
    const source = new AudioBufferSourceNode(context, { buffer: await loadSound(name) });
    source.connect(context.destination);
    source.start();
  } catch (error) {
    loadSound.cache.delete(name);
    console.warn(`sound name=${name} failed`, error);
  }
}

/** Plays the auction's sounds while the switch is on. Returns the switch's state and its setter. */
export function useSoundEffects(view: CastAuction | null) {
  const [isSoundOn, setIsSoundOn] = useState(false);
  const phase = useClockValue(now => getCountdownPhase(view?.lotEndsAt ?? null, now));
  const previousRef = useRef({ view, phase });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { view, phase };
    const changeSound = previous.view && view && getChangeSound(previous.view, view);
    const sound = changeSound ?? (phase === previous.phase ? null : COUNTDOWN_SOUNDS[phase]);
    if (isSoundOn && sound) playEffect(sound);
  }, [view, phase, isSoundOn]);

  function switchSound(isOn: boolean) {
    setIsSoundOn(isOn);
    if (isOn) playEffect('bid');
  }
  return [isSoundOn, switchSound] as const;
}
