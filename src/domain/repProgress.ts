/** At least 80% of counted reps have a person in view, so at most 1 in 5 has none. */
const REPS_PER_UNSEEN_REP = 5;

interface RepProgress {
  repsDone: number;
  /** Counted reps during which no moving person was in view. */
  unseenRepCount: number;
}

function getMaxUnseenRepCount(repsDone: number): number {
  return Math.floor(repsDone / REPS_PER_UNSEEN_REP);
}

/** Assumes that the earlier `repsDone` used every unseen rep, so a relaunch cannot gain one. */
export function createRepProgress(repsDone: number): RepProgress {
  return { repsDone, unseenRepCount: getMaxUnseenRepCount(repsDone) };
}

/** Returns `repProgress` with one more rep, or null if counting it would break the 80% rule. */
export function addRep(repProgress: RepProgress, isPersonSeen: boolean): RepProgress | null {
  const repsDone = repProgress.repsDone + 1;
  const unseenRepCount = repProgress.unseenRepCount + (isPersonSeen ? 0 : 1);
  return unseenRepCount <= getMaxUnseenRepCount(repsDone) ? { repsDone, unseenRepCount } : null;
}
