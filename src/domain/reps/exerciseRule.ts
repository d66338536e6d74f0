import type { Body } from './body';
import type { Movement, MovementLimits } from './movementTracker';

/** The signal and the checks of one exercise. No rule depends on the body's size in the image. */
export interface ExerciseRule extends MovementLimits {
  /**
   * Returns about 0 in the start position and about 1 at the far end of a deep rep, or undefined
   * if the joints that it needs are undetected.
   */
  measureDepth(body: Body): number | undefined;
  isPostureValid(body: Body): boolean;
  /** Rejects other movements that produce the same depth signal. */
  isMovementValid(movement: Movement): boolean;
  /** A shorter movement is a tracking error. */
  minDurationMs: number;
}
