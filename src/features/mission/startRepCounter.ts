import type { Exercise } from '~/domain/mission';
import { createRepDetector } from '~/domain/reps/repDetector';
import { SAMPLE_TIMEOUT_MS } from '~/services/accelerometer';
import type { RepCounter } from '~/services/repCounter';
import type { Services } from '~/services/services';

export function startRepCounter(
  { accelerometer, clock, poseStream }: Services,
  exercise: Exercise,
  onRep: () => void,
): RepCounter {
  const detector = createRepDetector(exercise);
  const startedAtMs = clock.getMonotonicMs();
  let hasReceivedSample = false;

  const subscriptions = [
    accelerometer.subscribe((sample) => {
      hasReceivedSample = true;
      if (detector.addSample(sample)) onRep();
    }),
    poseStream.subscribe((frame) => {
      if (detector.addFrame(frame)) onRep();
    }),
  ];

  return {
    getRepSource: detector.getRepSource,
    getFormIssue: detector.getFormIssue,
    isMotionAvailable: () =>
      hasReceivedSample || clock.getMonotonicMs() - startedAtMs < SAMPLE_TIMEOUT_MS,
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
