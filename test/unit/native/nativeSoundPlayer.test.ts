import { setImmediate as flushPromises } from 'node:timers/promises';

import { createNativeSoundPlayer } from '~/services/native/nativeSoundPlayer';
import { createFakeClock } from '~test/fakes/fakeClock';
import { createFakeAudio } from '~test/fakes/libraries/fakeAudio';

const device = {
  getBundleFileUri: (fileName) => `file:///Daymark.app/${fileName}`,
  getOutputVolume: () => 0.25,
};

let audio, clock, soundPlayer;

beforeEach(() => {
  audio = createFakeAudio();
  clock = createFakeClock('2027-01-11T07:00:00');
  soundPlayer = createNativeSoundPlayer(audio, device, clock);
});

afterEach(() => jest.restoreAllMocks());

async function startLoop() {
  const loop = soundPlayer.startLoop('pulse');
  await flushPromises();
  return loop;
}

async function playTick() {
  soundPlayer.playEffect('tick');
  await flushPromises();
}

describe('startLoop', () => {
  it('loops the file at the root of the bundle', async () => {
    await startLoop();

    expect(audio.players).toMatchObject([
      { uri: 'file:///Daymark.app/pulse.wav', loop: true, playing: true },
    ]);
  });

  it('plays on a muted phone and in the background, also after an effect', async () => {
    await startLoop();

    await playTick();

    expect(audio.mode).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
  });

  it('starts within 1 second of the end of a call', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    audio.isInterrupted = true;
    await startLoop();

    audio.isInterrupted = false;
    clock.advanceBy(1000);
    await flushPromises();

    expect(audio.players[0].playing).toBe(true);
  });

  it('sets the volume', async () => {
    const loop = await startLoop();

    loop.setVolume(0.5);

    expect(audio.players[0].volume).toBe(0.5);
  });

  it('releases the player and the timer when stopped', async () => {
    const loop = await startLoop();

    loop.stop();

    expect(audio.players).toMatchObject([{ playing: false, isReleased: true }]);
    expect(clock.getTimerCount()).toBe(0);
  });

  it('does not play a loop that is stopped before the audio mode is set', async () => {
    soundPlayer.startLoop('pulse').stop();
    await flushPromises();

    expect(audio.players[0].playing).toBe(false);
  });

  it('ignores calls on a stopped loop', async () => {
    const loop = await startLoop();
    loop.stop();

    loop.setVolume(0.5);
    loop.stop();

    expect(audio.players[0].volume).toBe(1);
  });
});

describe('playEffect', () => {
  it('mixes with the audio of other apps', async () => {
    await playTick();

    expect(audio.mode.interruptionMode).toBe('mixWithOthers');
  });

  it('restarts the same player for a repeated effect', async () => {
    await playTick();
    Object.assign(audio.players[0], { playing: false, currentTime: 0.1 });

    await playTick();

    expect(audio.players).toMatchObject([{ playing: true, currentTime: 0 }]);
  });
});

it('reports the system output volume', () => {
  expect(soundPlayer.getOutputVolume()).toBe(0.25);
});
