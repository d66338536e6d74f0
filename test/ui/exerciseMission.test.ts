import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { EXERCISES } from '~/domain/mission';

import { fakeViews } from './fakeViews';
import { pressControl, renderAppOn, setLifecycleState } from './renderApp';
import { renderRingingAlarm } from './renderRingingAlarm';

describe('counting', () => {
  it.each(EXERCISES)('counts %s reps from a stationary phone', async (missionType) => {
    const { performReps } = await renderRingingAlarm({ missionType });

    await performReps(missionType, 6);

    expect(screen.getByText('6 / 15')).toBeOnTheScreen();
  });

  it('plays a haptic and a tick for each rep', async () => {
    const { services, performReps } = await renderRingingAlarm();

    await performReps('squat', 2);

    expect(services.haptics.playedFeedback).toEqual(['impact', 'impact']);
    expect(services.soundPlayer.playedEffects).toEqual(['tick', 'tick']);
  });

  it('shows the personAbsent hint with nobody in view', async () => {
    const { advanceClock } = await renderRingingAlarm();

    await advanceClock(2000);

    expect(screen.getByText('Step into view')).toBeOnTheScreen();
  });

  it('does not re-render the mission layout for frames without a rep', async () => {
    const CameraPreview = jest.fn(fakeViews.CameraPreview);
    const { scene, advanceClock } = await renderRingingAlarm(
      {},
      {},
      { ...fakeViews, CameraPreview },
    );
    scene.setSubject('person');
    await advanceClock(3000);
    CameraPreview.mockClear();

    await advanceClock(30_000);

    expect(CameraPreview).not.toHaveBeenCalled();
  });

  it('stops the sensors in the background', async () => {
    const { services } = await renderRingingAlarm();

    await setLifecycleState(services, 'background');

    expect(services.accelerometer.getListenerCount()).toBe(0);
    expect(services.poseStream.getListenerCount()).toBe(0);
  });

  it('completes after 60 seconds in view when motion is denied', async () => {
    const { scene, advanceClock } = await renderRingingAlarm(
      {},
      { permissions: { motion: 'denied' } },
    );
    scene.setSubject('person');

    await advanceClock(60_000);

    expect(screen.getByText('60 seconds in view, done at 7:01 AM')).toBeOnTheScreen();
  });
});

describe('switching missions', () => {
  async function openSwitcherAfterFourSquats() {
    const app = await renderRingingAlarm();
    await app.performReps('squat', 4);
    await app.advanceClock(120_000);
    await pressControl('Try another mission');
    return app;
  }

  it('is not offered within 2 minutes of the last rep', async () => {
    const { advanceClock, performReps } = await renderRingingAlarm();
    await advanceClock(100_000);
    await performReps('squat', 1);

    await advanceClock(119_000);

    expect(screen.queryByText('Try another mission')).toBeNull();
  });

  it('starts the other mission from 0 while the alarm sound continues', async () => {
    const { services } = await openSwitcherAfterFourSquats();

    await pressControl('15 push-ups');

    expect(screen.getByLabelText('0 of 15 push-ups')).toBeOnTheScreen();
    expect(services.soundPlayer.activeLoops).toEqual([{ sound: 'sunrise', volume: 1 }]);
  });

  it('keeps the progress if the user keeps the mission', async () => {
    await openSwitcherAfterFourSquats();

    await pressControl('Keep this mission');

    expect(screen.getByText('4 / 15')).toBeOnTheScreen();
  });

  it('reopens the other mission after a relaunch', async () => {
    const { services } = await openSwitcherAfterFourSquats();
    await pressControl('Glass of water');
    screen.unmount();

    await renderAppOn(services);

    expect(screen.getByText('Show a glass of water')).toBeOnTheScreen();
  });
});

it('queues each rep count for VoiceOver', async () => {
  const { performReps } = await renderRingingAlarm();
  const announceSpy = jest
    .spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
    .mockClear();

  await performReps('squat', 1);

  expect(announceSpy).toHaveBeenCalledWith('1', { queue: true });
});
