import { z } from 'zod';

import { missionTypeSchema, repTargetSchema } from './mission';
import { dateTimeSchema, timeOfDaySchema, weekdaysSchema } from './time';

export const MAX_ALARM_COUNT = 20;
export const MAX_LABEL_LENGTH = 40;

/** Ordered from gentle to harsh. Each is the base name of a WAV file in assets/sounds. */
export const ALARM_SOUNDS = ['sunrise', 'marimba', 'pulse', 'siren'] as const;
export const alarmSoundSchema = z.enum(ALARM_SOUNDS);
export type AlarmSound = z.infer<typeof alarmSoundSchema>;

const refusalReasonSchema = z.enum(['permissionMissing', 'limitReached', 'systemError']);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

export const alarmSchema = z.object({
  id: z.string().min(1),
  time: timeOfDaySchema,
  /** Empty for a one-time alarm. */
  weekdays: weekdaysSchema,
  missionType: missionTypeSchema,
  repTarget: repTargetSchema,
  sound: alarmSoundSchema,
  label: z.string(),
  enabled: z.boolean(),
  /** Null while the current settings are not scheduled with the system. */
  systemAlarmId: z.string().nullable(),
  /** Why the last scheduling attempt failed, or null if it did not. */
  refusalReason: refusalReasonSchema.nullable(),
  /** When the alarm was last saved or enabled. No wake event is created for an earlier time. */
  activeSince: dateTimeSchema,
});
export type Alarm = z.infer<typeof alarmSchema>;
