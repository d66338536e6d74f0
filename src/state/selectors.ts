import { memoizeOne } from 'memoize-one';

import { computeStreak, type Streak } from '~/domain/streak';
import { findActiveWakeEvent, type WakeEvent } from '~/domain/wakeEvent';

import type { AppState } from './appStore';

// Selectors run on every store change, so those that scan history are memoized on the collection.
const findActiveWakeEventMemoized = memoizeOne(findActiveWakeEvent);
const computeStreakMemoized = memoizeOne(computeStreak);

export function selectActiveWakeEvent(state: AppState): WakeEvent | null {
  return findActiveWakeEventMemoized(state.wakeEvents);
}

export function selectStreak(state: AppState): Streak {
  return computeStreakMemoized(state.wakeEvents);
}
