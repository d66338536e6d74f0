import { fireEvent, screen } from '@testing-library/react-native';

import { buildAlarm, buildWakeEvent } from '~test/builders/alarmBuilders';

import { pressControl, renderApp, renderAppOn, setLifecycleState } from './renderApp';
import { renderRingingAlarm } from './renderRingingAlarm';

const COMPLETED_FRIDAY = buildWakeEvent({ scheduledAt: '2027-01-08T07:00:00+01:00' });

describe('ringing', () => {
  it('acceptance 2: has no control, and keeps ringing after a tap on any text', async () => {
    const { services } = await renderRingingAlarm();

    screen.getAllByText(/./).forEach((element) => fireEvent.press(element));

    expect(screen.queryAllByRole('button', { includeHiddenElements: true })).toEqual([]);
    expect(services.soundPlayer.activeLoops).toEqual([{ sound: 'sunrise', volume: 1 }]);
  });

  it('keeps the screen awake', async () => {
    const { services } = await renderRingingAlarm();

    expect(services.keepAwake.lockCount).toBe(1);
  });

  it('keeps one sound and the progress when a second alarm fires', async () => {
    const alarms = [buildAlarm(), buildAlarm({ id: 'alarm-2', time: '07:01', sound: 'siren' })];
    const { services, performReps, jumpClockTo } = await renderRingingAlarm(
      {},
      { data: { alarms } },
    );
    await performReps('squat', 3);

    await jumpClockTo('2027-01-11T07:01:30');

    expect(services.soundPlayer.activeLoops).toMatchObject([{ sound: 'sunrise' }]);
    expect(screen.getByText('3 / 15')).toBeOnTheScreen();
  });

  it('reopens at 7 / 15 after the app is terminated', async () => {
    const { services, performReps } = await renderRingingAlarm();
    await performReps('squat', 7);
    screen.unmount();

    await renderAppOn(services);

    expect(screen.getByText('7 / 15')).toBeOnTheScreen();
    expect(services.soundPlayer.activeLoops).toHaveLength(1);
  });

  it('plays at half volume after a rep', async () => {
    const { services, performReps } = await renderRingingAlarm();

    await performReps('squat', 1);

    expect(services.soundPlayer.activeLoops).toMatchObject([{ volume: 0.5 }]);
  });

  it('returns to full volume after 10 seconds without a rep', async () => {
    const { services, performReps, advanceClock } = await renderRingingAlarm();
    await performReps('squat', 1);

    await advanceClock(10_000);

    expect(services.soundPlayer.activeLoops).toMatchObject([{ volume: 1 }]);
  });
});

describe('completion', () => {
  it('acceptance 3: stops the sound and increments the streak after 15 squats', async () => {
    const { services, performReps } = await renderRingingAlarm(
      {},
      { data: { wakeEvents: [COMPLETED_FRIDAY] } },
    );

    await performReps('squat', 15);

    expect(services.soundPlayer.activeLoops).toEqual([]);
    expect(screen.getByText('15 squats, done at 7:00 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('You’re up. 2 day streak')).toBeOnTheScreen();
  });

  it('keeps ringing at 14 of 15 squats', async () => {
    const { services, performReps } = await renderRingingAlarm();

    await performReps('squat', 14);

    expect(screen.getByText('14 / 15')).toBeOnTheScreen();
    expect(services.soundPlayer.activeLoops).toHaveLength(1);
  });

  it('releases the camera, the sensors and the keep-awake lock', async () => {
    const { services, performReps } = await renderRingingAlarm();

    await performReps('squat', 15);

    expect(screen.queryByTestId('CameraPreview')).toBeNull();
    expect(services.accelerometer.getListenerCount()).toBe(0);
    expect(services.poseStream.getListenerCount()).toBe(0);
    expect(services.keepAwake.lockCount).toBe(0);
  });

  it('leads from Success to Home', async () => {
    const { performReps } = await renderRingingAlarm();
    await performReps('squat', 15);

    await pressControl('Start the day');

    expect(screen.getByLabelText('Streak: 1 day. Best 1')).toBeOnTheScreen();
  });
});

describe('skipping', () => {
  it('acceptance 5: shows a skip and a streak of 0 when opened 61 minutes after a lock-screen Stop', async () => {
    const { services } = await renderApp({
      data: { alarms: [buildAlarm()], wakeEvents: [COMPLETED_FRIDAY] },
    });
    screen.unmount();
    services.clock.jumpTo('2027-01-11T07:00:05');
    services.alarmScheduler.pressStop();
    services.clock.jumpTo('2027-01-11T08:01:00');

    await renderAppOn(services);

    expect(
      screen.getByText(
        'The 7:00 AM mission on Monday 11 January wasn’t finished, so your streak is 0.',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak: 0 days. Best 1')).toBeOnTheScreen();
  });

  it('ends the sound after 60 minutes', async () => {
    const { services, jumpClockTo } = await renderRingingAlarm();

    await jumpClockTo('2027-01-11T08:00:00');

    expect(services.soundPlayer.activeLoops).toEqual([]);
  });
});

describe('without the camera', () => {
  it('keeps ringing while it shows the permission message', async () => {
    const { services } = await renderRingingAlarm({}, { permissions: { camera: 'denied' } });

    expect(screen.getByText('Enable camera in Settings')).toBeOnTheScreen();
    expect(services.soundPlayer.activeLoops).toHaveLength(1);
  });

  it('starts the mission on return from granting it in Settings', async () => {
    const { services, performReps } = await renderRingingAlarm(
      {},
      { permissions: { camera: 'denied' } },
    );
    await setLifecycleState(services, 'background');
    services.permissions.statuses.camera = 'granted';

    await setLifecycleState(services, 'active');
    await performReps('squat', 2);

    expect(screen.getByText('2 / 15')).toBeOnTheScreen();
  });

  it('keeps the counted reps when a failed camera is restarted', async () => {
    const { performReps } = await renderRingingAlarm();
    await performReps('squat', 4);
    fireEvent(screen.getByTestId('CameraPreview'), 'error');

    await pressControl('Try again');
    await performReps('squat', 1);

    expect(screen.getByText('5 / 15')).toBeOnTheScreen();
  });
});

it('removes the skip notice once a later mission is completed', async () => {
  const { performReps } = await renderRingingAlarm({}, { now: '2027-01-12T07:00:00' });
  await performReps('squat', 15);

  await pressControl('Start the day');

  expect(screen.queryByText('Mission skipped')).toBeNull();
});
