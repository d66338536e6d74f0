import { screen } from '@testing-library/react-native';

import { buildAlarm } from '~test/builders/alarmBuilders';
import { buildPermissionStatuses } from '~test/fakes/fakePermissions';

import {
  openTab,
  pickTime,
  pressControl,
  renderApp,
  setLifecycleState,
  typeText,
} from './renderApp';

async function openAlarmList(alarms, options = {}) {
  const app = await renderApp({ ...options, data: { alarms } });
  await openTab('Alarms');
  return app;
}

async function openNewAlarm(alarms = [], options = {}) {
  const app = await openAlarmList(alarms, options);
  await pressControl('Add alarm');
  return app;
}

describe('editor', () => {
  it('acceptance 1: shows a new 07:00 Mon–Fri alarm with 15 squats on Home and in the list', async () => {
    await renderApp({ permissions: buildPermissionStatuses('undetermined') });
    await pressControl('Add alarm');
    await pickTime('07:00');

    await pressControl('Save');

    expect(
      screen.getByLabelText('Next alarm: Today at 7:00 AM, 15 squats, in 1 h'),
    ).toBeOnTheScreen();
    await openTab('Alarms');
    expect(screen.getByLabelText('Alarm, 7:00 AM, Mon–Fri, 15 squats')).toBeOnTheScreen();
  });

  it('saves every input', async () => {
    const { store } = await openNewAlarm();
    await pickTime('06:45');
    await pressControl('Sunday', 'checkbox');
    await pressControl('Push-ups', 'radio');
    await pressControl('More reps');
    await pressControl(/^Sound/);
    await pressControl(/^Siren/, 'radio');
    await typeText('Label', '  Gym 🏋️‍♀️ ');

    await pressControl('Save');

    expect(store.getState().alarms).toMatchObject([
      {
        time: '06:45',
        weekdays: [0, 1, 2, 3, 4, 5],
        missionType: 'pushUp',
        repTarget: 16,
        sound: 'siren',
        label: 'Gym 🏋️‍♀️',
      },
    ]);
  });

  it('shows when the picked time rings', async () => {
    await openNewAlarm();

    await pickTime('15:20');

    expect(screen.getByText('Rings in 9 h 20 min')).toBeOnTheScreen();
  });

  it.each([
    ['Rep target', '51', 'Choose 5 to 50 reps.'],
    ['Label', 'a'.repeat(41), 'Use 40 characters or fewer. This label has 41.'],
  ])('refuses an invalid %s and keeps its text', async (label, text, expectedMessage) => {
    const { store } = await openNewAlarm();
    await typeText(label, text);

    await pressControl('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(store.getState().alarms).toEqual([]);
  });

  it('refuses a 21st alarm and keeps the draft', async () => {
    const { store } = await openNewAlarm(
      Array.from({ length: 20 }, (_, index) => buildAlarm({ id: `alarm-${index}` })),
    );
    await typeText('Label', 'Flight');

    await pressControl('Save');

    expect(
      screen.getByText('You can keep up to 20 alarms. Delete one to add another.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Flight');
    expect(store.getState().alarms).toHaveLength(20);
  });

  it('keeps a changed draft if the user declines to discard it', async () => {
    const { closeDialog } = await openNewAlarm();
    await typeText('Label', 'Flight');

    await pressControl('Cancel');
    await closeDialog(false);

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Flight');
  });

  it('previews the selected sound', async () => {
    const { services } = await openNewAlarm();
    await pressControl(/^Sound/);

    await pressControl(/^Marimba/, 'radio');

    expect(services.soundPlayer.activeLoops).toMatchObject([{ sound: 'marimba' }]);
  });

  it('stops the preview when the editor closes', async () => {
    const { services } = await openNewAlarm();
    await pressControl(/^Sound/);
    await pressControl(/^Marimba/, 'radio');

    await pressControl('Save');

    expect(services.soundPlayer.activeLoops).toEqual([]);
  });

  it('deletes the alarm after confirmation', async () => {
    const { closeDialog } = await openAlarmList([buildAlarm()]);
    await pressControl(/^Work/);

    await pressControl('Delete alarm');
    await closeDialog(true);

    expect(screen.getByText('No alarm set')).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('cancels the system alarm when its toggle is turned off', async () => {
    const { services } = await openAlarmList([buildAlarm()]);

    await pressControl('7:00 AM Work', 'switch');

    expect(services.alarmScheduler.entries.size).toBe(0);
    expect(screen.getByText('All alarms are off')).toBeOnTheScreen();
  });

  it.each([
    [true, 0],
    [false, 1],
  ])(
    'after the swipe action with confirmation %s, keeps %i alarms',
    async (isConfirmed, expectedCount) => {
      const { store, closeDialog } = await openAlarmList([buildAlarm()]);

      await pressControl('Delete 7:00 AM Work');
      await closeDialog(isConfirmed);

      expect(store.getState().alarms).toHaveLength(expectedCount);
    },
  );

  it('shows a refused alarm as not scheduled on its row and on Home', async () => {
    await openAlarmList([buildAlarm()], {
      permissions: { alarms: 'denied', notifications: 'denied' },
    });

    expect(screen.getByText('Not scheduled: needs permission')).toBeOnTheScreen();
    await openTab('Home');
    expect(screen.getByText('An alarm isn’t scheduled')).toBeOnTheScreen();
  });

  it('opens Settings from the row of an alarm that lacks permission', async () => {
    const { services } = await openAlarmList([buildAlarm()], {
      permissions: { alarms: 'denied', notifications: 'denied' },
    });

    await pressControl('Allow alarms');

    expect(services.permissions.openSettingsCount).toBe(1);
  });

  it('keeps each time and weekday when the locale changes to 24-hour time and a Sunday week', async () => {
    const { services } = await openAlarmList([
      buildAlarm({ time: '00:30', weekdays: [4] }),
      buildAlarm({ id: 'alarm-2', time: '12:30', weekdays: [4] }),
    ]);

    Object.assign(services.locale.settings, { is24HourClock: true, firstWeekday: 0 });
    await setLifecycleState(services, 'active');

    expect(screen.getByLabelText('Work, 00:30, Thu, 15 squats')).toBeOnTheScreen();
    expect(screen.getByLabelText('Work, 12:30, Thu, 15 squats')).toBeOnTheScreen();
  });
});

describe('an alarm that fires while the delete confirmation is open', () => {
  async function confirmDeletionAfterFiring() {
    const app = await openAlarmList([buildAlarm()]);
    await pressControl(/^Work/);
    await pressControl('Delete alarm');
    await app.jumpClockTo('2027-01-11T07:00:00');
    await app.closeDialog(true);
    return app;
  }

  it('shows its mission', async () => {
    await confirmDeletionAfterFiring();

    expect(screen.getByText('0 / 15')).toBeOnTheScreen();
  });

  it('stops its sound when the mission is completed', async () => {
    const { services, performReps } = await confirmDeletionAfterFiring();

    await performReps('squat', 15);

    expect(services.soundPlayer.activeLoops).toEqual([]);
  });
});
