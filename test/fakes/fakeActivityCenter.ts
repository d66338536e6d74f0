import { addDays } from 'date-fns/addDays';
import { setDay } from 'date-fns/setDay';

import type { MonitorSchedule } from '~/domain/blockMonitor';
import { MS_PER_MINUTE, setTimeOfDay } from '~/domain/time';
import { DAYS_PER_WEEK } from '~/domain/weekdays';

import type { FakeClock } from './fakeClock';

const DELIVERY_COUNTS = { lost: 0, once: 1, repeated: 2 };

export type CallbackDelivery = keyof typeof DELIVERY_COUNTS;

interface Activity {
  schedule: MonitorSchedule;
  onStart: () => void;
  onEnd: () => void;
  thresholds: { minute: number; onReach: () => void }[];
}

interface MonitoredActivity extends Activity {
  usageMinutes: number;
  pendingThresholds: Activity['thresholds'];
}

/** What a test or the dev panel does to Screen Time. */
export interface ScreenTimeControls {
  /** Uses a selected app for one minute of the clock. Returns false at once if it is shielded. */
  simulateUsageMinute(): boolean;
  /** Sets what happens to each callback that comes due from now on. */
  setCallbackDelivery(delivery: CallbackDelivery): void;
  /** Fires every pending threshold without any usage. They do not fire again in that interval. */
  fireThresholdsEarly(): void;
  /** Removes every monitor without a callback. */
  dropMonitors(): void;
  /** Makes each start of a monitor hang until the returned function is called. */
  suspendMonitorStarts(): () => void;
}

interface FakeActivityCenter {
  controls: ScreenTimeControls;
  listNames(): string[];
  startActivity(name: string, activity: Activity): Promise<void>;
  /** Returns true if the activity was inside an interval. */
  stopActivity(name: string): boolean;
  /** Delivers the interval callbacks that came due, as iOS does once the phone is in use. */
  deliverDueCallbacks(): void;
}

/** Returns the first interval of `schedule` that ends after `time`. */
function findInterval(
  schedule: MonitorSchedule,
  time: Date,
): { start: Date; end: Date } | undefined {
  if (schedule.kind === 'dated') return schedule.end > time ? schedule : undefined;
  const { start, end } = schedule;
  const dayCount = (end.weekday - start.weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return [-DAYS_PER_WEEK, 0, DAYS_PER_WEEK]
    .map((dayOffset) => addDays(setDay(setTimeOfDay(time, '12:00'), start.weekday), dayOffset))
    .map((day) => ({
      start: setTimeOfDay(day, start.time),
      end: setTimeOfDay(addDays(day, dayCount), end.time),
    }))
    .find((interval) => interval.end > time && interval.end > interval.start);
}

/**
 * Simulates the scheduling and usage counting of iOS. It uses no timer, so it needs no running app.
 */
export function createFakeActivityCenter(
  clock: FakeClock,
  isShieldActive: () => boolean,
): FakeActivityCenter {
  const activities = new Map<string, MonitoredActivity>();
  let delivery: CallbackDelivery = 'once';
  let deliveredUntil = clock.getNow();
  let suspension: Promise<void> | null = null;

  function deliverCallback(callback: () => void): void {
    for (let count = 0; count < DELIVERY_COUNTS[delivery]; count += 1) callback();
  }

  function isRunning({ schedule }: Activity): boolean {
    const interval = findInterval(schedule, clock.getNow());
    return interval !== undefined && interval.start <= clock.getNow();
  }

  function startInterval(activity: MonitoredActivity): void {
    activity.usageMinutes = 0;
    activity.pendingThresholds = activity.thresholds;
    deliverCallback(activity.onStart);
  }

  function fireThresholds(activity: MonitoredActivity, maxMinute: number): void {
    const dueThresholds = activity.pendingThresholds.filter(({ minute }) => minute <= maxMinute);
    activity.pendingThresholds = activity.pendingThresholds.filter(
      ({ minute }) => minute > maxMinute,
    );
    dueThresholds.forEach(({ onReach }) => deliverCallback(onReach));
  }

  function listBoundaries(activity: MonitoredActivity, after: Date, until: Date) {
    const boundaries = [];
    let interval = findInterval(activity.schedule, after);
    while (interval !== undefined && interval.start <= until) {
      boundaries.push(
        { time: interval.start, deliver: () => startInterval(activity) },
        { time: interval.end, deliver: () => deliverCallback(activity.onEnd) },
      );
      interval = findInterval(activity.schedule, interval.end);
    }
    return boundaries.filter(({ time }) => time > after && time <= until);
  }

  function deliverDueCallbacks(): void {
    const after = deliveredUntil;
    deliveredUntil = clock.getNow();
    if (deliveredUntil <= after) return;
    [...activities.values()]
      .flatMap((activity) => listBoundaries(activity, after, deliveredUntil))
      .sort((first, second) => first.time.getTime() - second.time.getTime())
      .forEach(({ deliver }) => deliver());
  }

  function listRunningActivities(): MonitoredActivity[] {
    deliverDueCallbacks();
    return [...activities.values()].filter(isRunning);
  }

  return {
    deliverDueCallbacks,
    listNames: () => [...activities.keys()],
    async startActivity(name, activity) {
      if (suspension !== null) await suspension;
      deliverDueCallbacks();
      const monitoredActivity = {
        ...activity,
        usageMinutes: 0,
        pendingThresholds: activity.thresholds,
      };
      activities.set(name, monitoredActivity);
      if (isRunning(activity)) startInterval(monitoredActivity);
    },
    stopActivity(name) {
      deliverDueCallbacks();
      const activity = activities.get(name);
      activities.delete(name);
      return activity !== undefined && isRunning(activity);
    },
    controls: {
      simulateUsageMinute() {
        if (isShieldActive()) return false;
        clock.advanceBy(MS_PER_MINUTE);
        for (const activity of listRunningActivities()) {
          activity.usageMinutes += 1;
          fireThresholds(activity, activity.usageMinutes);
        }
        return true;
      },
      setCallbackDelivery(nextDelivery) {
        deliverDueCallbacks();
        delivery = nextDelivery;
      },
      fireThresholdsEarly: () =>
        listRunningActivities().forEach((activity) => fireThresholds(activity, Infinity)),
      dropMonitors: () => activities.clear(),
      suspendMonitorStarts() {
        let resolveSuspension: () => void;
        suspension = new Promise((resolve) => {
          resolveSuspension = resolve;
        });
        return () => {
          suspension = null;
          resolveSuspension();
        };
      },
    },
  };
}
