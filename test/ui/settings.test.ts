import { screen } from '@testing-library/react-native';

import { buildAlarm, buildWakeEvent } from '~test/builders/alarmBuilders';
import { buildBlockConfig } from '~test/builders/blockerBuilders';
import { buildWindDown } from '~test/builders/windDownBuilders';

import { pressControl, renderApp, renderAppOn } from './renderApp';

async function renderSettings(options = {}) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

describe('permissions', () => {
  it('prompts for a permission that was never requested', async () => {
    await renderSettings({ permissions: { camera: 'undetermined' } });

    await pressControl('Camera: Not asked yet. Missions can’t start. Allow');

    expect(screen.getByLabelText('Camera: Allowed. Sees your missions.')).toBeOnTheScreen();
  });

  it('opens the system Settings app for a denied permission', async () => {
    const { services } = await renderSettings({ permissions: { motion: 'denied' } });

    await pressControl('Motion: Not allowed. Exercises become a 60-second hold. Open Settings');

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  it('prompts again for a denied Screen Time permission', async () => {
    await renderSettings({ permissions: { screenTime: 'denied' } });

    await pressControl('Screen Time: Not allowed. Blocks aren’t enforced. Ask again');

    expect(screen.getByLabelText(/^Screen Time: Allowed/)).toBeOnTheScreen();
  });

  it('shows a changed status after a re-check', async () => {
    const { services } = await renderSettings({ permissions: { camera: 'denied' } });
    services.permissions.statuses.camera = 'granted';

    await pressControl('Re-check permissions');

    expect(screen.getByLabelText(/^Camera: Allowed/)).toBeOnTheScreen();
    expect(screen.getByText('Checked at 6:00 AM.')).toBeOnTheScreen();
  });
});

it.each([
  [{}, 'As system alarms'],
  [{ alarms: 'unavailable' }, 'A muted phone silences them, so keep silent mode off overnight.'],
  [{ alarms: 'denied', notifications: 'denied' }, 'Only while Daymark is open'],
])('describes the alarm delivery for permissions %j', async (permissions, expectedText) => {
  await renderSettings({ permissions });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows an alarm that is not scheduled', async () => {
  await renderSettings({
    permissions: { alarms: 'denied', notifications: 'denied' },
    data: { alarms: [buildAlarm()] },
  });

  expect(screen.getByText('An alarm isn’t scheduled')).toBeOnTheScreen();
});

it('shows the version', async () => {
  await renderSettings();

  expect(screen.getByText('1.0.0')).toBeOnTheScreen();
});

describe('Erase all', () => {
  async function renderEraseConfirmation() {
    const app = await renderSettings({
      now: '2027-01-12T06:00:00',
      data: {
        alarms: [buildAlarm()],
        wakeEvents: [buildWakeEvent()],
        blockConfig: buildBlockConfig({ mode: 'hard' }),
        windDown: buildWindDown(),
      },
    });
    await pressControl('Erase all data');
    return app;
  }

  it('acceptance 12: Home shows its empty states', async () => {
    const { closeDialog } = await renderEraseConfirmation();

    await closeDialog(true);

    expect(screen.getByText('No alarm set')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Future you: New/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 0 days. Starts with a mission')).toBeOnTheScreen();
    expect(screen.getByLabelText('Blocker: Off. No apps chosen')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Wind-down: Not set/)).toBeOnTheScreen();
  });

  it('acceptance 12: no alarm fires', async () => {
    const { services, closeDialog, jumpClockTo } = await renderEraseConfirmation();
    await closeDialog(true);

    await jumpClockTo('2027-01-12T07:00:00');

    expect(services.alarmScheduler.entries.size).toBe(0);
    expect(services.soundPlayer.activeLoops).toEqual([]);
    expect(screen.getByText('No alarm set')).toBeOnTheScreen();
  });

  it('shows no second onboarding after a relaunch', async () => {
    const { services, closeDialog } = await renderEraseConfirmation();
    await closeDialog(true);
    screen.unmount();

    await renderAppOn(services);

    expect(screen.getByText('No alarm set')).toBeOnTheScreen();
  });

  it('warns that it ends an active Hard Block', async () => {
    const { services } = await renderEraseConfirmation();

    expect(services.confirmDialog.openRequest.message).toContain(
      'It also ends the Hard Block that is running now.',
    );
  });

  it('erases nothing when it is cancelled', async () => {
    const { services, store, closeDialog } = await renderEraseConfirmation();

    await closeDialog(false);

    expect(store.getState().alarms).toHaveLength(1);
    expect(services.blockEnforcer.isShieldActive()).toBe(true);
  });

  it('does not stop an alarm that fires during the confirmation', async () => {
    const { services, closeDialog, jumpClockTo } = await renderEraseConfirmation();
    await jumpClockTo('2027-01-12T07:00:00');

    await closeDialog(true);

    expect(screen.getByText('0 / 15')).toBeOnTheScreen();
    expect(services.soundPlayer.activeLoops).toHaveLength(1);
  });

  it('reports a failure until a retry succeeds', async () => {
    const { services, closeDialog } = await renderEraseConfirmation();
    services.alarmScheduler.isFailing = true;
    await closeDialog(true);
    expect(screen.getByText('Erase all hasn’t finished')).toBeOnTheScreen();
    services.alarmScheduler.isFailing = false;

    await pressControl('Try again');

    expect(screen.queryByText('Erase all hasn’t finished')).toBeNull();
  });
});
