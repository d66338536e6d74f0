import type { TimeOfDay } from './time';

export interface ShieldAction {
  type: 'shield' | 'unshield';
  /** The action is skipped if its callback arrives before this time. */
  notBefore?: Date;
}

/** A local time that recurs each week. Weekday 0 is Sunday. */
export interface WeeklyTime {
  weekday: number;
  time: TimeOfDay;
}

export type MonitorSchedule =
  | { kind: 'dated'; start: Date; end: Date }
  | { kind: 'weekly'; start: WeeklyTime; end: WeeklyTime };

/** An interval that the system observes, and the actions that it runs while the app is closed. */
export interface BlockMonitor {
  /** Letters, digits, hyphens and colons. Monitors with equal ids are equal in every field. */
  id: string;
  schedule: MonitorSchedule;
  startActions: ShieldAction[];
  endActions: ShieldAction[];
  /** Each fires once per interval, when usage of the selected apps reaches `minute` minutes. */
  thresholds: { minute: number; actions: ShieldAction[] }[];
}
