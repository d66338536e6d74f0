import { readFileSync } from 'node:fs';

import { ALARM_SOUNDS } from '~/domain/alarm';

function readSound(name) {
  const wav = readFileSync(`assets/sounds/${name}.wav`);
  const samples = Float64Array.from(
    { length: wav.readUInt32LE(40) / 2 },
    (_, index) => wav.readInt16LE(44 + index * 2) / 32_767,
  );
  return { samples, durationSeconds: samples.length / wav.readUInt32LE(24) };
}

function computeRms(samples) {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

describe.each(ALARM_SOUNDS)('alarm sound %s', (name) => {
  const { samples, durationSeconds } = readSound(name);

  it('lasts 24 seconds, below the 30-second limit of iOS', () => {
    expect(durationSeconds).toBe(24);
  });

  it('continues its waveform from the last sample to the first', () => {
    const extrapolatedSample = 2 * samples.at(-1) - samples.at(-2);

    expect(Math.abs(samples[0] - extrapolatedSample)).toBeLessThan(0.03);
  });

  it('has an RMS level above -14 dBFS in its first 3 seconds', () => {
    expect(computeRms(samples.subarray(0, samples.length / 8))).toBeGreaterThan(0.2);
  });
});

it('orders the alarm sounds by rising RMS level', () => {
  const sortedNames = ALARM_SOUNDS.map((name) => ({
    name,
    rms: computeRms(readSound(name).samples),
  }))
    .sort((first, second) => first.rms - second.rms)
    .map(({ name }) => name);

  expect(sortedNames).toEqual(['sunrise', 'marimba', 'pulse', 'siren']);
});

it.each(['tick', 'chime', 'reset', 'success'])(
  'starts and ends effect %s at amplitude 0',
  (name) => {
    const { samples } = readSound(name);

    expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
  },
);
