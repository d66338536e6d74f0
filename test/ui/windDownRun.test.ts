import { screen } from '@testing-library/react-native';

import { buildAlarm } from '~test/builders/alarmBuilders';

import { pressControl, renderAppOn, runAndFlush, setLifecycleState } from './renderApp';
import { openRun, renderWindDown } from './renderWindDown';

async function openGoodNight(alarms, options = {}) {
  const app = await openRun({ steps: [] }, { ...options, data: { alarms } });
  await runAndFlush(() => app.services.battery.setPluggedIn(true));
  return app;
}

async function openPracticeRun() {
  const app = await renderWindDown({ steps: [] }, { now: '2027-01-11T12:00:00' });
  await pressControl('Try a practice run');
  return app;
}

function buildEveningAlarm(overrides = {}) {
  return buildAlarm({ activeSince: '2027-01-11T21:00:00+01:00', ...overrides });
}

describe('steps', () => {
  it('counts the step down', async () => {
    const { advanceClock } = await openRun();

    await advanceClock(36_000);

    expect(screen.getByRole('heading', { name: 'Stretch' })).toBeOnTheScreen();
    expect(screen.getByLabelText('1:24 left')).toBeOnTheScreen();
  });

  it('plays the chime and shows the next step when the timer ends', async () => {
    const { advanceClock, services } = await openRun();

    await advanceClock(120_000);

    expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
    expect(services.soundPlayer.playedEffects).toEqual(['chime']);
  });

  it('ends only one step on a double tap', async () => {
    await openRun();

    await pressControl('Next step');
    await pressControl('Next step');

    expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
  });

  it('reaches the proof, which cannot be skipped, when each step is ended early', async () => {
    const { advanceClock } = await openRun();

    await pressControl('Next step');
    await advanceClock(500);
    await pressControl('Next step');

    expect(screen.getByText('Plug in')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Next step')).toBeNull();
  });

  it('keeps the screen awake until the run is closed', async () => {
    const { services } = await openRun();
    expect(services.keepAwake.lockCount).toBe(1);

    await pressControl('Close');

    expect(services.keepAwake.lockCount).toBe(0);
  });

  it('keeps the timers running while the phone is locked', async () => {
    const { jumpClockTo, services } = await openRun();
    await setLifecycleState(services, 'background');
    await jumpClockTo('2027-01-11T22:03:30');

    await setLifecycleState(services, 'active');

    expect(screen.getByLabelText('3:30 left')).toBeOnTheScreen();
  });

  it('labels a practice run', async () => {
    await openPracticeRun();

    expect(screen.getByText('Practice')).toBeOnTheScreen();
  });

  it('records nothing for a practice run', async () => {
    const { services, store } = await openPracticeRun();

    await runAndFlush(() => services.battery.setPluggedIn(true));

    expect(screen.getByText('Practice · nothing recorded')).toBeOnTheScreen();
    expect(store.getState().nightEvents).toEqual([]);
  });

  it('is replaced by a ringing alarm', async () => {
    const alarms = [buildEveningAlarm({ time: '22:01' })];
    const { advanceClock, services } = await openRun({}, { data: { alarms } });

    await advanceClock(60_000);

    expect(screen.queryByText('Stretch')).toBeNull();
    expect(screen.getByTestId('CameraPreview')).toBeOnTheScreen();
    expect(services.soundPlayer.activeLoops).toHaveLength(1);
  });

  it('shows a run as ended after its night closes', async () => {
    const { jumpClockTo } = await openRun();

    await jumpClockTo('2027-01-12T08:00:00');

    expect(screen.getByText('This wind-down has ended')).toBeOnTheScreen();
  });
});

describe('reminder tap', () => {
  it('opens the run', async () => {
    const { services } = await renderWindDown();

    await runAndFlush(services.reminders.tapReminder);

    expect(screen.getByLabelText('2:00 left')).toBeOnTheScreen();
  });

  it('resumes mid-step when it relaunches the app', async () => {
    const { services } = await openRun();
    screen.unmount();
    services.clock.jumpTo('2027-01-11T22:00:45');
    services.reminders.tapReminder();

    await renderAppOn(services);

    expect(screen.getByLabelText('1:15 left')).toBeOnTheScreen();
  });

  it('opens the tab if the night is already completed', async () => {
    const { services } = await openGoodNight([]);

    await runAndFlush(services.reminders.tapReminder);

    expect(screen.getByLabelText('Tonight at 10:30 PM. Done at 10:00 PM')).toBeOnTheScreen();
  });
});

describe('good night', () => {
  it('shows the recorded night, the next alarm and the time left to sleep', async () => {
    await openGoodNight([buildEveningAlarm({ time: '06:45' })]);

    expect(screen.getByText('Monday night recorded')).toBeOnTheScreen();
    expect(screen.getByText('6:45 AM · 15 squats')).toBeOnTheScreen();
    expect(screen.getByText('8 h 45 min')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: /^Source: Watson/ })).toBeOnTheScreen();
  });

  it('offers to add an alarm if none rings in the morning', async () => {
    await openGoodNight([buildEveningAlarm({ weekdays: [5] })]);
    expect(screen.getByText('No alarm is set for the morning')).toBeOnTheScreen();

    await pressControl('Add alarm');
    await pressControl('Save');

    expect(screen.getByText('9 h')).toBeOnTheScreen();
  });

  it.each([
    [{ alarms: 'denied', notifications: 'denied' }, 'An alarm isn’t scheduled', 'Allow alarms'],
    [{ camera: 'denied' }, 'Missions need the camera', 'Allow camera'],
  ])(
    'with permissions %j, shows "%s" and its recovery action',
    async (permissions, title, actionLabel) => {
      const { services } = await openGoodNight([buildEveningAlarm()], { permissions });

      await pressControl(actionLabel);

      expect(screen.getByText(title)).toBeOnTheScreen();
      expect(services.permissions.openSettingsCount).toBe(1);
    },
  );

  it('warns about silent mode if alarms ring as notifications', async () => {
    await openGoodNight([buildEveningAlarm()], { permissions: { alarms: 'unavailable' } });

    expect(screen.getByText('Keep silent mode off')).toBeOnTheScreen();
  });

  it('closes after an hour', async () => {
    const { jumpClockTo } = await openGoodNight([]);

    await jumpClockTo('2027-01-11T23:00:00');

    expect(screen.queryByText('Good night')).toBeNull();
  });
});
