import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, runAndFlush, setLifecycleState } from './renderApp';
import { openRun, renderWindDown, scanCode } from './renderWindDown';

const RECORDED_TEXT = 'Monday night recorded';

function openProof(proofMethod, options = {}) {
  return openRun({ steps: [], proofMethod, codePayload: 'bedside' }, options);
}

async function layFaceDownFor(durationMs) {
  const app = await openProof('faceDown');
  app.scene.layFaceDown();
  await app.advanceClock(durationMs);
  return app;
}

describe('charger', () => {
  it('completes the night when the phone is plugged in', async () => {
    const { services } = await openProof('charger');

    await runAndFlush(() => services.battery.setPluggedIn(true));

    expect(screen.getByText(RECORDED_TEXT)).toBeOnTheScreen();
  });

  it('unsubscribes from the battery after completion', async () => {
    const { services } = await openProof('charger');

    await runAndFlush(() => services.battery.setPluggedIn(true));

    expect(services.battery.getListenerCount()).toBe(0);
  });

  it('passes if the phone is already charging', async () => {
    const { services } = await renderWindDown({ steps: [] });
    services.battery.hasCharger = true;

    await pressControl('Start wind-down');

    expect(screen.getByText(RECORDED_TEXT)).toBeOnTheScreen();
  });

  it('passes on unlock if the phone was plugged in while locked', async () => {
    const { services } = await openProof('charger');
    await setLifecycleState(services, 'background');
    services.battery.hasCharger = true;

    await setLifecycleState(services, 'active');

    expect(screen.getByText(RECORDED_TEXT)).toBeOnTheScreen();
  });

  it('offers face down after a minute', async () => {
    const { advanceClock } = await openProof('charger');
    await advanceClock(59_000);
    expect(screen.queryByLabelText('Face down')).toBeNull();

    await advanceClock(1000);
    await pressControl('Face down');

    expect(screen.getByLabelText('10 seconds left')).toBeOnTheScreen();
  });

  it('offers face down at once if the battery cannot be read', async () => {
    const { services } = await renderWindDown({ steps: [] });
    services.battery.isPluggedIn = () => Promise.reject(new Error('unavailable'));

    await pressControl('Start wind-down');

    expect(screen.getByLabelText('Face down')).toBeOnTheScreen();
  });

  it('releases the keep-awake lock after 10 minutes', async () => {
    const { advanceClock, services } = await openProof('charger');
    expect(services.keepAwake.lockCount).toBe(1);

    await advanceClock(600_000);

    expect(services.keepAwake.lockCount).toBe(0);
  });
});

describe('face down', () => {
  it.each(['liftPhone', 'liftPhoneLevel'])(
    'acceptance 9: resets the countdown to 10 on %s at second 6',
    async (liftMethod) => {
      const { advanceClock, scene } = await layFaceDownFor(6100);
      expect(screen.getByLabelText('4 seconds left')).toBeOnTheScreen();

      scene[liftMethod]();
      await advanceClock(500);

      expect(screen.getByLabelText('10 seconds left')).toBeOnTheScreen();
      expect(screen.getByText('Your phone moved')).toBeOnTheScreen();
    },
  );

  it('completes the night after 10 seconds', async () => {
    await layFaceDownFor(10_100);

    expect(screen.getByText(RECORDED_TEXT)).toBeOnTheScreen();
  });

  it('stops the sensor after completion', async () => {
    const { services } = await layFaceDownFor(10_100);

    expect(services.accelerometer.getListenerCount()).toBe(0);
  });

  it('marks start, reset and success with a sound and a haptic', async () => {
    const { advanceClock, scene, services } = await layFaceDownFor(2000);
    scene.liftPhone();
    await advanceClock(1000);

    scene.layFaceDown();
    await advanceClock(11_000);

    expect(services.soundPlayer.playedEffects).toEqual(['tick', 'reset', 'tick', 'success']);
    expect(services.haptics.playedFeedback).toEqual(['impact', 'warning', 'impact', 'success']);
  });

  it('stops the sensor in the background', async () => {
    const { services } = await layFaceDownFor(2000);

    await setLifecycleState(services, 'background');

    expect(services.accelerometer.getListenerCount()).toBe(0);
  });

  it('offers the other proofs if no sample arrives', async () => {
    const { advanceClock, services } = await openProof('faceDown');
    services.accelerometer.setSource(() => null);

    await advanceClock(3000);

    expect(screen.getByText('No motion sensor')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^(Charger|Code)$/)).toHaveLength(2);
  });

  it('does not read the sensor if motion is denied', async () => {
    const { services } = await openProof('faceDown', { permissions: { motion: 'denied' } });

    expect(screen.getByText('Motion access is off')).toBeOnTheScreen();
    expect(services.accelerometer.getListenerCount()).toBe(0);
  });
});

describe('code', () => {
  it('acceptance 10: rejects a different code, and completes the night with the registered one', async () => {
    const { store } = await openProof('code');

    await scanCode('kitchen');
    expect(screen.getByText('That’s a different code')).toBeOnTheScreen();
    expect(store.getState().nightEvents).toEqual([]);

    await scanCode('bedside');
    expect(screen.getByText(RECORDED_TEXT)).toBeOnTheScreen();
    expect(store.getState().nightEvents).toMatchObject([
      { date: '2027-01-11', outcome: 'completed' },
    ]);
  });

  it('plays one warning for a wrong code that stays in view', async () => {
    const { services } = await openProof('code');

    await scanCode('kitchen');
    await scanCode('kitchen');

    expect(services.haptics.playedFeedback).toEqual(['warning']);
  });

  it.each(['bedside', ''])('rejects %j if no code is registered', async (payload) => {
    await openRun({ steps: [], proofMethod: 'code', codePayload: null });

    await scanCode(payload);

    expect(screen.getByText('That’s a different code')).toBeOnTheScreen();
  });

  it('offers the other two proofs on "Code not here?"', async () => {
    await openProof('code');

    await pressControl('Code not here?');

    expect(screen.getByLabelText('Charger')).toBeOnTheScreen();
    expect(screen.getByLabelText('Face down')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await openProof('code');

    await pressControl('Turn torch on');

    expect(screen.getByTestId('CodeScanner')).toHaveProp('isTorchOn', true);
  });

  it('completes the night with another proof if the camera is denied', async () => {
    const { services } = await openProof('code', { permissions: { camera: 'denied' } });
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();

    await pressControl('Charger');
    await runAndFlush(() => services.battery.setPluggedIn(true));

    expect(screen.getByText(RECORDED_TEXT)).toBeOnTheScreen();
  });

  it('restarts a camera that failed', async () => {
    await openProof('code');
    await runAndFlush(() => fireEvent(screen.getByTestId('CodeScanner'), 'error'));

    await pressControl('Try again');

    expect(screen.getByTestId('CodeScanner')).toBeOnTheScreen();
  });
});
