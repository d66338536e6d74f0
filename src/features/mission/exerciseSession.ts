import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Exercise } from '~/domain/mission';
import { createHintDebouncer, type MissionHint, selectMissionHint } from '~/domain/missionHint';
import { addRep, createRepProgress } from '~/domain/repProgress';
import { MS_PER_SECOND } from '~/domain/time';
import type { PersonPresence } from '~/services/personPresence';
import type { RepCounter } from '~/services/repCounter';
import type { Services } from '~/services/services';
import type { Unsubscribe } from '~/services/subscription';

import { startPersonPresence } from './startPersonPresence';
import { startRepCounter } from './startRepCounter';

export const HOLD_SECONDS = 60;
const TICK_INTERVAL_MS = 250;

export interface ExerciseState {
  /** True if motion is unavailable, which replaces the reps with HOLD_SECONDS in view. */
  isHoldMode: boolean;
  repsDone: number;
  heldSeconds: number;
  hint: MissionHint;
}

interface ExerciseSession {
  /** Changes only when a displayed value changes, not on every frame. */
  store: StoreApi<ExerciseState>;
  /**
   * Runs the sensors until the returned function is called. Progress carries over between calls.
   */
  startSensors(isMotionPermitted: boolean): Unsubscribe;
}

export function isExerciseComplete(state: ExerciseState, repTarget: number): boolean {
  return state.isHoldMode ? state.heldSeconds >= HOLD_SECONDS : state.repsDone >= repTarget;
}

export function createExerciseSession(
  services: Services,
  exercise: Exercise,
  repTarget: number,
  initialRepsDone: number,
): ExerciseSession {
  const { clock } = services;
  const store = createStore<ExerciseState>(() => ({
    isHoldMode: false,
    repsDone: initialRepsDone,
    heldSeconds: 0,
    hint: 'personAbsent',
  }));
  const debounceHint = createHintDebouncer(store.getState().hint);
  let repProgress = createRepProgress(initialRepsDone);
  let heldMs = 0;
  let lastTickMs = 0;

  function countRep(personPresence: PersonPresence): void {
    const state = store.getState();
    if (state.isHoldMode || isExerciseComplete(state, repTarget)) return;
    const nextProgress = addRep(repProgress, personPresence.getPresence() === 'moving');
    if (nextProgress === null) return;
    repProgress = nextProgress;
    store.setState({ repsDone: repProgress.repsDone });
  }

  function updateState(personPresence: PersonPresence, repCounter: RepCounter | null): void {
    const state = store.getState();
    if (isExerciseComplete(state, repTarget)) return;
    const nowMs = clock.getMonotonicMs();
    const isPersonPresent = personPresence.getPresence() !== 'absent';
    const isHoldMode = repCounter === null || !repCounter.isMotionAvailable();
    if (isHoldMode && isPersonPresent) heldMs += nowMs - lastTickMs;
    lastTickMs = nowMs;

    const hint = selectMissionHint({
      isPersonPresent,
      isHoldMode,
      repSource: repCounter?.getRepSource() ?? 'stationary',
      formIssue: repCounter?.getFormIssue() ?? null,
      repsDone: state.repsDone,
      repTarget,
    });
    const heldSeconds = Math.floor(heldMs / MS_PER_SECOND);
    const nextState = { ...state, isHoldMode, heldSeconds, hint: debounceHint(hint, nowMs) };
    if (!shallow(state, nextState)) store.setState(nextState);
  }

  function startSensors(isMotionPermitted: boolean): Unsubscribe {
    const personPresence = startPersonPresence(services);
    const repCounter = isMotionPermitted
      ? startRepCounter(services, exercise, () => countRep(personPresence))
      : null;
    lastTickMs = clock.getMonotonicMs();
    updateState(personPresence, repCounter);
    const cancelTicks = clock.setInterval(
      () => updateState(personPresence, repCounter),
      TICK_INTERVAL_MS,
    );
    return () => {
      cancelTicks();
      repCounter?.stop();
      personPresence.stop();
    };
  }

  return { store, startSensors };
}
