import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { getNextFireTime } from '~/domain/alarmSchedule';
import { saveWindDown } from '~/features/windDown/setup/saveWindDown';

import { PanelButton } from './PanelButton';
import { PanelChoice } from './PanelChoice';
import { PanelSection } from './PanelSection';
import { type Device, usePolledDevice } from '../device/device';
import { BEDSIDE_CODE, OTHER_CODE } from '../sampleData/sampleCodes';
import { SAMPLE_WIND_DOWN } from '../sampleData/sampleDevice';

const CODES = { 'No code': null, 'Bedside code': BEDSIDE_CODE, 'Another code': OTHER_CODE };

/** Moves the clock to the next start. Saves and enables a wind-down first if none is enabled. */
async function jumpToNextStart({ context, services }: Device): Promise<void> {
  const { windDown } = context.store.getState();
  const settings = windDown ?? SAMPLE_WIND_DOWN;
  if (!windDown?.enabled) await saveWindDown(context, { ...settings, enabled: true });
  services.clock.jumpTo(
    getNextFireTime({ time: settings.startTime, weekdays: [] }, services.clock.getNow()),
  );
}

export function WindDownControls(): ReactElement {
  const device = usePolledDevice();
  const { scene } = device;
  const { appLifecycle, battery, reminders } = device.services;

  function tapReminder(): void {
    appLifecycle.setState('active');
    reminders.tapReminder();
  }

  return (
    <>
      <Button label="Go to tonight’s start" icon="moon" onPress={() => jumpToNextStart(device)} />
      <PanelSection title="Reminder" status={reminders.scheduledTime ?? 'Not scheduled'}>
        <PanelButton
          label="Tap the reminder"
          isDisabled={reminders.scheduledTime === null}
          onPress={tapReminder}
        />
      </PanelSection>
      <PanelChoice
        title="Charger"
        options={{ Unplugged: false, 'Plugged in': true }}
        value={battery.hasCharger}
        onChange={battery.setPluggedIn}
      />
      <PanelSection title="Phone" status={scene.isFaceDown() ? 'Face down' : 'Upright'}>
        <PanelButton
          label="Lay face down"
          isDisabled={scene.isFaceDown()}
          onPress={scene.layFaceDown}
        />
        <PanelButton label="Lift" isDisabled={!scene.isFaceDown()} onPress={scene.liftPhone} />
        <PanelButton
          label="Lift, keeping it level"
          isDisabled={!scene.isFaceDown()}
          onPress={scene.liftPhoneLevel}
        />
      </PanelSection>
      <PanelChoice
        title="Code in view"
        options={CODES}
        value={scene.getCodeInView()}
        onChange={scene.setCodeInView}
      />
    </>
  );
}
