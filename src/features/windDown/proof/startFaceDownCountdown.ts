import { createFaceDownDetector, FACE_DOWN_SECONDS } from '~/domain/faceDownDetector';
import { SAMPLE_TIMEOUT_MS } from '~/services/accelerometer';
import type { Services } from '~/services/services';
import type { Unsubscribe } from '~/services/subscription';

export interface FaceDownState {
  /** `reset`: waiting again after a lift. */
  phase: 'waiting' | 'counting' | 'reset' | 'sensorMissing';
  remainingSeconds: number;
}

export const INITIAL_FACE_DOWN_STATE: FaceDownState = {
  phase: 'waiting',
  remainingSeconds: FACE_DOWN_SECONDS,
};

/**
 * Calls `onChange` with each new state. The screen is hidden, so a haptic and a sound mark each
 * start and reset.
 */
export function startFaceDownCountdown(
  { accelerometer, clock, haptics, soundPlayer }: Services,
  onChange: (state: FaceDownState) => void,
): Unsubscribe {
  const getRemainingSeconds = createFaceDownDetector();
  /** Undefined until the first sample. */
  let previousSeconds: number | null | undefined;

  const cancelTimeout = clock.setTimeout(
    () => onChange({ ...INITIAL_FACE_DOWN_STATE, phase: 'sensorMissing' }),
    SAMPLE_TIMEOUT_MS,
  );

  const unsubscribe = accelerometer.subscribe((sample) => {
    const remainingSeconds = getRemainingSeconds(sample);
    if (remainingSeconds === previousSeconds) return;
    const wasCounting = typeof previousSeconds === 'number';
    previousSeconds = remainingSeconds;
    cancelTimeout();

    const isCounting = remainingSeconds !== null;
    if (isCounting !== wasCounting) {
      haptics.playFeedback(isCounting ? 'impact' : 'warning');
      soundPlayer.playEffect(isCounting ? 'tick' : 'reset');
    }
    const idlePhase = wasCounting ? 'reset' : 'waiting';
    onChange({
      phase: isCounting ? 'counting' : idlePhase,
      remainingSeconds: remainingSeconds ?? FACE_DOWN_SECONDS,
    });
  });

  return () => {
    cancelTimeout();
    unsubscribe();
  };
}
