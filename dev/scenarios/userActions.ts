import type { Exercise } from '~/domain/mission';
import { SET_LEAD_IN_MS } from '~test/fakes/fakeScene';
import { SIMULATED_REP_MS } from '~test/fakes/simulatedMovement';

import type { Device } from '../device/device';

const RENDER_DELAY_MS = 80;
const FIND_ATTEMPT_COUNT = 100;

/** Resolves after React has had time to commit pending updates and run their effects. */
export async function waitForRender(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

/** Waits for the topmost enabled element on the phone whose accessible label matches `label`. */
export async function findByLabel(label: string | RegExp): Promise<HTMLElement> {
  function isMatch(element: HTMLElement): boolean {
    const text = element.ariaLabel ?? '';
    const isVisible = element.checkVisibility() && element.closest('[aria-hidden="true"]') === null;
    return (
      isVisible &&
      element.ariaDisabled !== 'true' &&
      (typeof label === 'string' ? text === label : label.test(text))
    );
  }

  for (let attempt = 0; attempt < FIND_ATTEMPT_COUNT; attempt += 1) {
    const element = [
      ...document.querySelectorAll<HTMLElement>('[data-testid="phone"] [aria-label]'),
    ].findLast(isMatch);
    if (element !== undefined) return element;
    await waitForRender();
  }
  throw new Error(`No visible element has the label ${label}`);
}

/** Presses each of the labelled controls in order. */
export async function pressControl(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) {
    const control = await findByLabel(label);
    control.scrollIntoView({ block: 'nearest' });
    // A control that was just enabled ignores presses until its effects have run.
    await waitForRender();
    control.click();
    await waitForRender();
  }
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await findByLabel(label);
  // React ignores an input event unless the value was set through the prototype's setter.
  Reflect.set(Object.getPrototypeOf(input), 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
  await waitForRender();
}

/** Runs `durationMs` of timers and sensor input synchronously. */
export async function advanceClock({ services }: Device, durationMs: number): Promise<void> {
  await waitForRender();
  services.clock.advanceBy(durationMs);
  await waitForRender();
}

export async function waitForSensors({ services }: Device): Promise<void> {
  while (services.accelerometer.getListenerCount() === 0) await waitForRender();
}

/** Simulates `repCount` reps without delay on the open exercise mission. */
export async function performReps(
  device: Device,
  exercise: Exercise,
  repCount: number,
  options?: { isShallow: boolean },
): Promise<void> {
  await waitForSensors(device);
  device.scene.setSubject('person');
  device.scene.startSet(exercise, repCount, options);
  await advanceClock(device, SET_LEAD_IN_MS + repCount * SIMULATED_REP_MS);
}
