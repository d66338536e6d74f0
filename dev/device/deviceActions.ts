import { findNearestOccurrence } from '~/domain/alarmSchedule';
import { saveAlarm } from '~/features/alarms/alarmActions';
import { getMissionAttempt } from '~/features/wake/missionProgress';
import { selectActiveWakeEvent } from '~/state/selectors';
import { buildAlarm } from '~test/builders/alarmBuilders';
import type { FakeServices } from '~test/fakes/fakeServices';

import type { Device } from './device';
import { pressControl } from '../scenarios/userActions';

/** Applies `change` with the app in the background, then returns the app to the foreground. */
export function applyInBackground(
  { services }: Device,
  change: (services: FakeServices) => void,
): void {
  services.appLifecycle.setState('background');
  change(services);
  services.appLifecycle.setState('active');
}

/** Moves the clock to the next alarm. Saves a sample alarm first if none is enabled. */
export async function ringNextAlarm(
  { services, context }: Device,
  { isLocked }: { isLocked: boolean },
): Promise<void> {
  const { clock } = services;
  const { alarms } = context.store.getState();
  if (!alarms.some((alarm) => alarm.enabled)) {
    const alarm = alarms[0] ?? buildAlarm();
    await saveAlarm(context, alarm.id, alarm);
  }
  if (isLocked) services.appLifecycle.setState('background');
  const nearest = findNearestOccurrence(context.store.getState().alarms, clock.getNow());
  if (nearest !== null) clock.jumpTo(nearest.fireAt);
}

/** Simulates the sensor input that completes the active wake event's mission. */
export async function performWakeMission({ context, scene }: Device): Promise<void> {
  const state = context.store.getState();
  const event = selectActiveWakeEvent(state);
  if (event === null) return;
  const { missionType, repsDone } = getMissionAttempt(event, state.missionProgress);
  if (missionType === 'waterPhoto') {
    scene.setSubject('glass');
    await pressControl('Take photo');
  } else {
    scene.setSubject('person');
    scene.startSet(missionType, event.repTarget - repsDone);
  }
}
