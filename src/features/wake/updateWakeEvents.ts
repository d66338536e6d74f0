import { shallow } from 'zustand/vanilla/shallow';

import {
  appendWakeEvents,
  clampActiveSince,
  disableFiredAlarms,
  listDueWakeEvents,
} from '~/domain/dueWakeEvents';
import { isWakeEventExpired, type WakeEvent } from '~/domain/wakeEvent';
import { readCheckpoint } from '~/features/reconcile/readCheckpoint';
import type { AppContext } from '~/state/appContext';

import { reportLatestSkip, skipWakeEvents } from './skipWakeEvents';

/** Creates the wake events that came due since `wakeCheckpoint`, and skips the expired ones. */
export function updateWakeEvents({ services, store }: AppContext): void {
  const { alarms, wakeEvents, wakeCheckpoint, foregroundedAt } = store.getState();
  const checkpoint = readCheckpoint(services.clock);
  const now = new Date(checkpoint.epochMs);

  /** An alarm that is not scheduled with the system rings only while the app is open. */
  function hasRung(event: WakeEvent): boolean {
    const isScheduled = alarms.some(
      (alarm) => alarm.id === event.alarmId && alarm.systemAlarmId !== null,
    );
    return (
      isScheduled || (foregroundedAt !== null && new Date(event.scheduledAt) >= foregroundedAt)
    );
  }

  const dueEvents = alarms.flatMap((alarm) => listDueWakeEvents(alarm, wakeCheckpoint, checkpoint));
  const clampedAlarms = alarms.map((alarm) => clampActiveSince(alarm, wakeCheckpoint, checkpoint));
  store.setState({
    wakeEvents: appendWakeEvents(wakeEvents, dueEvents.filter(hasRung)),
    alarms: disableFiredAlarms(shallow(clampedAlarms, alarms) ? alarms : clampedAlarms, dueEvents),
    wakeCheckpoint: checkpoint,
  });
  skipWakeEvents(store, (event) => isWakeEventExpired(event, now));
  reportLatestSkip(store);
}
