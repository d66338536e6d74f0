import type { Alarm } from '~/domain/alarm';
import { getRecordedTime } from '~/domain/time';
import { createWakeEvent, type WakeEvent } from '~/domain/wakeEvent';

/** Defaults to a scheduled alarm at 07:00, Monday to Friday, saved on Sunday 10 January 2027. */
export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  const id = overrides.id ?? 'alarm-1';
  return {
    id,
    time: '07:00',
    weekdays: [1, 2, 3, 4, 5],
    missionType: 'squat',
    repTarget: 15,
    sound: 'sunrise',
    label: 'Work',
    enabled: true,
    systemAlarmId: `system:${id}`,
    refusalReason: null,
    activeSince: '2027-01-10T20:00:00+01:00',
    ...overrides,
  };
}

/** Defaults to a completed event of buildAlarm() on Monday 11 January 2027. */
export function buildWakeEvent(overrides: Partial<WakeEvent> = {}): WakeEvent {
  const {
    alarmId = 'alarm-1',
    scheduledAt = '2027-01-11T07:00:00+01:00',
    outcome = 'completed',
  } = overrides;
  const alarm = buildAlarm({ id: alarmId, time: getRecordedTime(scheduledAt) });
  const event = { ...createWakeEvent(alarm, scheduledAt), ...overrides, outcome };
  if (outcome !== 'completed') return event;
  return {
    ...event,
    completedAt: scheduledAt,
    completedMissionType: event.missionType,
    repsDone: event.repTarget,
    ...overrides,
  };
}
