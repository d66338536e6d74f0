export const SAMPLE_RATE_HZ = 22_050;
const RELEASE_SECONDS = 0.02;

/** Returns the amplitude at `seconds` after a note's start. */
export type Waveform = (seconds: number) => number;

export interface Note {
  startSeconds: number;
  durationSeconds: number;
  attackSeconds: number;
  waveform: Waveform;
}

export interface Score {
  durationSeconds: number;
  notes: Note[];
  /** Largest absolute sample, 0 to 1. */
  peakAmplitude: number;
  /** Input gain of the soft clipper. A higher value is louder and brighter. */
  clipperGain: number;
}

export type Overtone = readonly [frequencyRatio: number, gain: number, decaySeconds: number];

export function createTone(midiNote: number, overtones: readonly Overtone[]): Waveform {
  const angularFrequency = 2 * Math.PI * 440 * 2 ** ((midiNote - 69) / 12);
  // Overtones above the Nyquist frequency would alias.
  const audibleOvertones = overtones.filter(
    ([ratio]) => ratio * angularFrequency < Math.PI * SAMPLE_RATE_HZ,
  );
  return (seconds) =>
    audibleOvertones.reduce(
      (sum, [ratio, gain, decaySeconds]) =>
        sum +
        gain * Math.exp(-seconds / decaySeconds) * Math.sin(angularFrequency * ratio * seconds),
      0,
    );
}

/** A note that passes the end of `samples` continues at index 0, so a loop has no discontinuity. */
function mixNote(samples: Float64Array, note: Note): void {
  const startIndex = Math.round(note.startSeconds * SAMPLE_RATE_HZ);
  for (let offset = 0; offset < note.durationSeconds * SAMPLE_RATE_HZ; offset += 1) {
    const seconds = offset / SAMPLE_RATE_HZ;
    const releaseGain = (note.durationSeconds - seconds) / RELEASE_SECONDS;
    const envelope = Math.min(1, seconds / note.attackSeconds, releaseGain);
    const index = (startIndex + offset) % samples.length;
    samples[index] = (samples[index] ?? 0) + envelope * note.waveform(seconds);
  }
}

export function renderScore(score: Score): Float64Array {
  const samples = new Float64Array(Math.round(score.durationSeconds * SAMPLE_RATE_HZ));
  score.notes.forEach((note) => mixNote(samples, note));
  const mixPeak = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  const outputGain = score.peakAmplitude / Math.tanh(score.clipperGain);
  return samples.map((sample) => outputGain * Math.tanh((score.clipperGain * sample) / mixPeak));
}
