import type { AlarmSound } from '~/domain/alarm';

/** Each is the base name of a WAV file in assets/sounds. */
export type SoundEffect = 'tick' | 'chime' | 'reset' | 'success';

export interface SoundLoop {
  /** `volume` is 0 to 1, relative to the output volume. */
  setVolume(volume: number): void;
  stop(): void;
}

export interface SoundPlayer {
  /** Loops `sound` at volume 1 until stopped: on a muted phone, in the background, after a call. */
  startLoop(sound: AlarmSound): SoundLoop;
  playEffect(effect: SoundEffect): void;
  /** The system output volume, 0 to 1. */
  getOutputVolume(): number;
}
