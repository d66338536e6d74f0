import type { Alarm } from '~/domain/alarm';
import { buildAlarm } from '~test/builders/alarmBuilders';
import type { FakeDeviceOptions } from '~test/fakes/fakeServices';

import { fakeViews } from './fakeViews';
import { renderApp } from './renderApp';

/** Launches the app at 07:00 on Monday 11 January 2027, as buildAlarm(`alarm`) fires. */
export function renderRingingAlarm(
  alarm: Partial<Alarm> = {},
  options: FakeDeviceOptions = {},
  views = fakeViews,
) {
  return renderApp(
    {
      now: '2027-01-11T07:00:00',
      ...options,
      data: { alarms: [buildAlarm(alarm)], ...options.data },
    },
    views,
  );
}
