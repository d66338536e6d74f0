import type { Alarm } from '~/domain/alarm';
import { toDateTime } from '~/domain/time';
import { buildAlarm } from '~test/builders/alarmBuilders';

import { SAMPLE_NOW } from './sampleTime';

/** Exactly MAX_LABEL_LENGTH characters. */
export const LONGEST_LABEL = 'Wednesday morning swim with the Wombats!';

export function buildSampleAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return buildAlarm({ activeSince: toDateTime(SAMPLE_NOW), ...overrides });
}

export const SAMPLE_ALARMS: Alarm[] = [
  buildSampleAlarm(),
  buildSampleAlarm({
    id: 'alarm-2',
    label: 'Long run',
    time: '08:30',
    weekdays: [6],
    missionType: 'jumpingJack',
    repTarget: 30,
    sound: 'pulse',
  }),
  buildSampleAlarm({
    id: 'alarm-3',
    label: 'Slow Sunday',
    time: '09:15',
    weekdays: [0],
    missionType: 'waterPhoto',
    enabled: false,
    systemAlarmId: null,
  }),
];
