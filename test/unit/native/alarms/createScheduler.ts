import { createNativeAlarmScheduler } from '~/services/native/alarms/nativeAlarmScheduler';
import { createFakeClock } from '~test/fakes/fakeClock';
import { createFakeAlarmKit } from '~test/fakes/libraries/fakeAlarmKit';
import { createFakeNotifications } from '~test/fakes/libraries/fakeNotifications';

export function createScheduler(alarmKitStatus, clock = createFakeClock('2027-01-11T06:00:00')) {
  const alarmKit = createFakeAlarmKit(alarmKitStatus);
  const notifications = createFakeNotifications(clock);
  const scheduler = createNativeAlarmScheduler(alarmKit, notifications, clock);
  return { scheduler, alarmKit, notifications, clock };
}

/** Returns a retry alarm at `fireTime` for the occurrence at 07:00 on Monday 11 January 2027. */
export function buildRetryAlarm(fireTime = '07:00:30') {
  return {
    alarmId: 'alarm-1',
    scheduledAt: '2027-01-11T07:00:00+01:00',
    label: 'Work',
    sound: 'sunrise',
    fireAt: new Date(`2027-01-11T${fireTime}+01:00`),
  };
}
