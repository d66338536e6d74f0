import type { FormIssue, RepSource } from './reps/repDetector';

export type MissionHint =
  FormIssue | 'personAbsent' | 'startHandheld' | 'start' | 'continue' | 'lastRep' | 'hold';

const HINT_DEBOUNCE_MS = 500;
const MIN_HINT_DURATION_MS = 1200;

interface HintInput {
  isPersonPresent: boolean;
  isHoldMode: boolean;
  repSource: RepSource;
  formIssue: FormIssue | null;
  repsDone: number;
  repTarget: number;
}

export function selectMissionHint(input: HintInput): MissionHint {
  if (!input.isPersonPresent) return 'personAbsent';
  if (input.isHoldMode) return 'hold';
  if (input.formIssue !== null) return input.formIssue;
  if (input.repsDone === 0) return input.repSource === 'handheld' ? 'startHandheld' : 'start';
  return input.repsDone === input.repTarget - 1 ? 'lastRep' : 'continue';
}

/**
 * Returns a function from the current candidate to the hint to show. A candidate replaces the shown
 * hint once it has lasted HINT_DEBOUNCE_MS and the shown hint has lasted MIN_HINT_DURATION_MS.
 */
export function createHintDebouncer(
  initialHint: MissionHint,
): (hint: MissionHint, nowMs: number) => MissionHint {
  let shown = { hint: initialHint, sinceMs: -Infinity };
  let candidate = shown;

  return function debounceHint(hint, nowMs) {
    if (hint !== candidate.hint) candidate = { hint, sinceMs: nowMs };
    const canReplace =
      nowMs - candidate.sinceMs >= HINT_DEBOUNCE_MS &&
      nowMs - shown.sinceMs >= MIN_HINT_DURATION_MS;
    if (hint !== shown.hint && canReplace) shown = { hint, sinceMs: nowMs };
    return shown.hint;
  };
}
