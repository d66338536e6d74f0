import type { AlarmSound } from '~/domain/alarm';
import type { Services } from '~/services/services';
import type { Unsubscribe } from '~/services/subscription';

const REDUCED_VOLUME = 0.5;
const REDUCED_VOLUME_TIMEOUT_MS = 10_000;

export interface AlarmPlayback {
  /** Plays at REDUCED_VOLUME until REDUCED_VOLUME_TIMEOUT_MS after the latest call. */
  reduceVolume(): void;
  stop(): void;
}

export function startAlarmPlayback(
  { clock, soundPlayer }: Services,
  sound: AlarmSound,
): AlarmPlayback {
  const loop = soundPlayer.startLoop(sound);
  let cancelTimer: Unsubscribe | undefined;
  return {
    reduceVolume() {
      cancelTimer?.();
      loop.setVolume(REDUCED_VOLUME);
      cancelTimer = clock.setTimeout(() => loop.setVolume(1), REDUCED_VOLUME_TIMEOUT_MS);
    },
    stop() {
      cancelTimer?.();
      loop.stop();
    },
  };
}
