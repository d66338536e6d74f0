import type { Checkpoint } from '~/domain/checkpoint';
import type { Clock } from '~/services/clock';

export function readCheckpoint(clock: Clock): Checkpoint {
  return {
    epochMs: clock.getNow().getTime(),
    monotonicMs: clock.getMonotonicMs(),
    timeZone: clock.getTimeZone(),
  };
}
