import type { Presence } from '~/domain/presence';

/** Computed in TypeScript from PoseStream, so tests and the dev entry run the real rule. */
export interface PersonPresence {
  getPresence(): Presence;
  stop(): void;
}
