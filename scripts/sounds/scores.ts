import type { AlarmSound } from '~/domain/alarm';
import type { SoundEffect } from '~/services/soundPlayer';

import { createTone, type Note, type Overtone, type Score } from './synthesis';

/** iOS replaces an alarm or notification sound of 30 seconds or more with its default. */
const LOOP_SECONDS = 24;
const REST = null;

interface Instrument extends Pick<Note, 'durationSeconds' | 'attackSeconds'> {
  overtones: Overtone[];
}

const BELL: Instrument = {
  durationSeconds: 4,
  attackSeconds: 0.008,
  overtones: [
    [1, 1, 0.8],
    [1.003, 0.3, 0.9],
    [2, 0.3, 0.4],
    [4, 0.08, 0.12],
  ],
};
const MARIMBA: Instrument = {
  durationSeconds: 1,
  attackSeconds: 0.003,
  overtones: [
    [1, 1, 0.2],
    [4, 0.4, 0.05],
    [9.2, 0.1, 0.015],
  ],
};
const BEEPER: Instrument = {
  durationSeconds: 0.1,
  attackSeconds: 0.004,
  overtones: [
    [1, 1, Infinity],
    [2, 0.3, Infinity],
    [3, 0.2, Infinity],
  ],
};
const WOODBLOCK: Instrument = {
  durationSeconds: 0.1,
  attackSeconds: 0.001,
  overtones: [
    [1, 1, 0.02],
    [2.4, 0.4, 0.008],
  ],
};

/** Returns one note of `instrument` per entry of `midiNotes`, `stepSeconds` apart. */
function createMelody(
  instrument: Instrument,
  stepSeconds: number,
  midiNotes: readonly (number | null)[],
): Note[] {
  const { overtones, ...envelope } = instrument;
  return midiNotes.flatMap((midiNote, index) =>
    midiNote === REST
      ? []
      : {
          ...envelope,
          startSeconds: index * stepSeconds,
          waveform: createTone(midiNote, overtones),
        },
  );
}

/** Returns two detuned oscillators that rise from `startHz` to `endHz`. */
function createSweep(
  startSeconds: number,
  durationSeconds: number,
  startHz: number,
  endHz: number,
): Note {
  const hzPerSecond = (endHz - startHz) / durationSeconds;
  return {
    startSeconds,
    durationSeconds,
    attackSeconds: 0.005,
    waveform(seconds) {
      const phase = 2 * Math.PI * seconds * (startHz + (hzPerSecond * seconds) / 2);
      return Math.sin(phase) + 0.5 * Math.sin(1.06 * phase);
    },
  };
}

/** Repeats `phrase`; `phraseSeconds` must divide LOOP_SECONDS. */
function createLoop(phrase: Note[], phraseSeconds: number, clipperGain: number): Score {
  const notes = Array.from({ length: LOOP_SECONDS / phraseSeconds }).flatMap((_, index) =>
    phrase.map((note) => ({ ...note, startSeconds: note.startSeconds + index * phraseSeconds })),
  );
  return { durationSeconds: LOOP_SECONDS, notes, peakAmplitude: 0.95, clipperGain };
}

function createEffect(notes: Note[], peakAmplitude: number): Score {
  const endSeconds = Math.max(...notes.map((note) => note.startSeconds + note.durationSeconds));
  return { durationSeconds: endSeconds + 0.01, notes, peakAmplitude, clipperGain: 0.5 };
}

const SUNRISE_BARS = [
  [74, 81, 86, 88, 90, REST, 88, REST],
  [71, 78, 83, 86, 90, REST, 93, REST],
  [67, 79, 83, 86, 95, REST, 93, REST],
  [69, 76, 81, 85, 88, REST, 81, REST],
];
const MARIMBA_BARS = [
  [72, 79, 84, 79, 88, REST, 84, 79, 86, REST, 88, 91, 88, REST, 84, 79],
  [77, 81, 84, 81, 89, REST, 88, 84, 79, REST, 83, 86, 91, REST, 86, 83],
];
const PULSE_BARS = [
  [93, 93, 93, 93, REST, REST],
  [93, 93, 98, 98, REST, REST],
];
const SIREN_SWEEPS = [
  ...[0, 0.5, 1, 1.5].map((startSeconds) => createSweep(startSeconds, 0.5, 700, 1700)),
  ...[2, 2.25, 2.5, 2.75].map((startSeconds) => createSweep(startSeconds, 0.25, 1000, 2100)),
];

export const SCORES: Record<AlarmSound | SoundEffect, Score> = {
  sunrise: createLoop(createMelody(BELL, 0.375, SUNRISE_BARS.flat()), 12, 1),
  marimba: createLoop(createMelody(MARIMBA, 0.1875, MARIMBA_BARS.flat()), 6, 1.4),
  pulse: createLoop(createMelody(BEEPER, 0.125, PULSE_BARS.flat()), 1.5, 1.5),
  siren: createLoop(SIREN_SWEEPS, 3, 3),
  tick: createEffect(createMelody(WOODBLOCK, 0, [88]), 0.8),
  chime: createEffect(createMelody(BELL, 0.25, [74, 81]), 0.4),
  reset: createEffect(createMelody(MARIMBA, 0.16, [74, 69]), 0.5),
  success: createEffect(createMelody(MARIMBA, 0.11, [74, 78, 81, 86, REST, 90]), 0.7),
};
