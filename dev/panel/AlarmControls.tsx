import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { MS_PER_SECOND } from '~/domain/time';
import { selectActiveWakeEvent } from '~/state/selectors';
import type { FakeServices } from '~test/fakes/fakeServices';

import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';
import { usePolledDevice } from '../device/device';
import { performWakeMission, ringNextAlarm } from '../device/deviceActions';

function getSystemAlarmStatus({ alarmScheduler, clock }: FakeServices): string {
  const { retryAlarm, entries } = alarmScheduler;
  if (alarmScheduler.getRingingAlarm() !== null) return 'Ringing';
  if (retryAlarm === null || new Date(retryAlarm.scheduledAt) > clock.getNow()) {
    return `${entries.size} scheduled`;
  }
  const remainingMs = retryAlarm.fireAt.getTime() - clock.getNow().getTime();
  return `Rings again in ${Math.max(0, Math.ceil(remainingMs / MS_PER_SECOND))} s`;
}

export function AlarmControls(): ReactElement {
  const device = usePolledDevice();
  const { alarmScheduler, appLifecycle } = device.services;
  const isMissionPending = selectActiveWakeEvent(device.context.store.getState()) !== null;
  const isLocked = appLifecycle.getState() === 'background';
  const isSystemAlarmRinging = alarmScheduler.getRingingAlarm() !== null;

  return (
    <>
      {isMissionPending ? (
        <Button
          label="Do the mission"
          icon="walk"
          isDisabled={isLocked}
          onPress={() => performWakeMission(device)}
        />
      ) : (
        <Button
          label="Ring the next alarm"
          icon="alarm"
          isDisabled={isSystemAlarmRinging}
          onPress={() => ringNextAlarm(device, { isLocked })}
        />
      )}
      <PanelSection title="System alarm" status={getSystemAlarmStatus(device.services)}>
        <PanelButton
          label={isLocked ? 'Unlock phone' : 'Lock phone'}
          onPress={() => appLifecycle.setState(isLocked ? 'active' : 'background')}
        />
        <PanelButton
          label="Ring while locked"
          isDisabled={isMissionPending || isSystemAlarmRinging}
          onPress={() => ringNextAlarm(device, { isLocked: true })}
        />
        <PanelButton
          label="Press Stop"
          isDisabled={!isSystemAlarmRinging}
          onPress={alarmScheduler.pressStop}
        />
        <PanelButton label="Relaunch app" onPress={() => window.location.reload()} />
      </PanelSection>
    </>
  );
}
