import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '~/App';
import type { Exercise } from '~/domain/mission';
import type { LifecycleState } from '~/services/appLifecycle';
import { createAppContext } from '~/state/appContext';
import { createFakeScene, SET_LEAD_IN_MS } from '~test/fakes/fakeScene';
import {
  createFakeServices,
  type FakeDeviceOptions,
  type FakeServices,
} from '~test/fakes/fakeServices';
import { SIMULATED_REP_MS } from '~test/fakes/simulatedMovement';

import { fakeViews } from './fakeViews';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

/** Runs `action`, then flushes the resulting promises and renders. */
export async function runAndFlush(action: () => unknown) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Renders the whole app on existing `services`, as a launch or relaunch does. */
export async function renderAppOn(services: FakeServices, views = fakeViews) {
  const context = createAppContext(services);
  const scene = createFakeScene(services);
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <App context={context} views={views} />
    </SafeAreaInsetsContext>,
  );
  await runAndFlush(() => undefined);

  function advanceClock(durationMs: number) {
    return runAndFlush(() => services.clock.advanceBy(durationMs));
  }

  return {
    services,
    scene,
    store: context.store,
    advanceClock,
    jumpClockTo: (time: string) => runAndFlush(() => services.clock.jumpTo(time)),
    closeDialog: (isConfirmed: boolean) =>
      runAndFlush(() => services.confirmDialog.closeDialog(isConfirmed)),
    /** Puts a person in view and plays `repCount` reps through the fake sensors. */
    async performReps(exercise: Exercise, repCount: number) {
      scene.setSubject('person');
      scene.startSet(exercise, repCount);
      await advanceClock(2 * SET_LEAD_IN_MS + repCount * SIMULATED_REP_MS);
    },
  };
}

/** Renders the whole app on new fakes, past onboarding unless `options.data` overrides that. */
export function renderApp(options: FakeDeviceOptions = {}, views = fakeViews) {
  const data = { hasCompletedOnboarding: true, ...options.data };
  return renderAppOn(createFakeServices({ ...options, data }), views);
}

export function setLifecycleState(services: FakeServices, state: LifecycleState) {
  return runAndFlush(() => services.appLifecycle.setState(state));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = screen.getByRole(role, { name });
  await runAndFlush(() => fireEvent.press(control));
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

export function pickTime(time: string) {
  return runAndFlush(() => fireEvent(screen.getByTestId('TimePicker'), 'change', time));
}

export async function typeText(label: string, text: string) {
  const input = screen.getByLabelText(label);
  await runAndFlush(() => fireEvent.changeText(input, text));
}

/** Matches by label, since a Home card can contain the same text as a tab. */
export async function openTab(title: string) {
  const tab = screen.getByLabelText(title);
  await runAndFlush(() => fireEvent.press(tab));
}
