import fs from 'node:fs/promises';
import path from 'node:path';
import { range, sumBy } from 'es-toolkit';
import { WaveFile } from 'wavefile';
import type { SoundName } from '../../domain/sounds';
import { runScript } from '../runScript';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/assets/sounds');
const SAMPLE_RATE = 22_050;
const MAX_SAMPLE_VALUE = 32_767;
const ATTACK_SEC = 0.003;
/** A tone decays to e^-6, or 0.25%, of its peak by the end of its duration. */
const DECAY_EXPONENT = 6;

/** Partials as pairs of a frequency ratio and a gain. */
const TIMBRES = {
  bell: [
    [1, 1],
    [2, 0.35],
    [3, 0.12],
  ],
  marimba: [
    [1, 1],
    [4, 0.2],
  ],
  // Inharmonic ratios make a knock with no clear pitch.
  wood: [
    [1, 1],
    [2.3, 0.9],
    [4.1, 0.7],
    [6.7, 0.5],
    [9.4, 0.3],
  ],
} as const;

interface Tone {
  timbre: keyof typeof TIMBRES;
  frequencyHz: number;
  startSec: number;
  durationSec: number;
  gain: number;
}

function createKnock(startSec: number, frequencyHz: number, gain = 0.45): Tone {
  return { timbre: 'wood', frequencyHz, startSec, durationSec: 0.12, gain };
}

function createNotes(
  timbre: Tone['timbre'],
  frequenciesHz: number[],
  intervalSec: number,
  startSec = 0,
): Tone[] {
  return frequenciesHz.map((frequencyHz, index) => ({
    timbre,
    frequencyHz,
    startSec: startSec + index * intervalSec,
    durationSec: timbre === 'bell' ? 0.7 : 0.25,
    gain: 0.4,
  }));
}

const SOUNDS: Record<SoundName, Tone[]> = {
  bid: createNotes('marimba', [784, 1047], 0.05),
  outbid: createNotes('marimba', [659, 523, 415], 0.08),
  going_once: [createKnock(0, 320)],
  going_twice: [createKnock(0, 360), createKnock(0.16, 360)],
  sold: [createKnock(0, 210, 0.9), ...createNotes('bell', [523, 659, 784, 1047], 0.07, 0.14)],
  unsold: createNotes('marimba', [392, 294], 0.18),
  // Clicks that slow down like a prize wheel, then a bell.
  draw: [
    ...range(10).map(index => createKnock(0.04 * index + 0.004 * index ** 2, 700, 0.15)),
    ...createNotes('bell', [1175], 0, 0.8),
  ],
};

function getToneAmplitude(tone: Tone, timeSec: number): number {
  const elapsedSec = timeSec - tone.startSec;
  if (elapsedSec < 0 || elapsedSec > tone.durationSec) return 0;
  const attack = Math.min(1, elapsedSec / ATTACK_SEC);
  const decay = Math.exp((-DECAY_EXPONENT * elapsedSec) / tone.durationSec);
  const phase = 2 * Math.PI * tone.frequencyHz * elapsedSec;
  const wave = sumBy([...TIMBRES[tone.timbre]], ([ratio, gain]) => gain * Math.sin(phase * ratio));
  return tone.gain * attack * decay * wave;
}

function encodeWav(tones: Tone[]): Uint8Array {
  const durationSec = Math.max(...tones.map(tone => tone.startSec + tone.durationSec));
  const samples = range(Math.ceil(durationSec * SAMPLE_RATE)).map(index => {
    const amplitude = sumBy(tones, tone => getToneAmplitude(tone, index / SAMPLE_RATE));
    // tanh limits overlapping tones without clipping.
    return Math.round(Math.tanh(amplitude) * MAX_SAMPLE_VALUE);
  });
  const wavFile = new WaveFile();
  wavFile.fromScratch(1, SAMPLE_RATE, '16', samples);
  return wavFile.toBuffer();
}

runScript(async () => {
  for (const [name, tones] of Object.entries(SOUNDS)) {
    await fs.writeFile(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(tones));
  }
});
