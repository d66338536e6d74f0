import type * as Audio from 'expo-audio';

import type { AlarmSound } from '~/domain/alarm';
import type { Clock } from '~/services/clock';
import type { SoundEffect, SoundLoop, SoundPlayer } from '~/services/soundPlayer';

import type { DeviceModule } from '../../../modules/daymark-device';

/** A call, a system alarm or unplugged headphones can leave a player paused. */
const RESUME_INTERVAL_MS = 1000;

const LOOP_AUDIO_MODE: Partial<Audio.AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

/** An effect does not interrupt another app's audio. */
const EFFECT_AUDIO_MODE: Partial<Audio.AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: false,
  interruptionMode: 'mixWithOthers',
};

/** iOS refuses to activate the audio session while a call holds it. */
function logPlaybackError(error: unknown): void {
  console.warn('Audio playback failed:', error);
}

export function createNativeSoundPlayer(
  audio: typeof Audio,
  device: DeviceModule,
  clock: Clock,
): SoundPlayer {
  const loopPlayers = new Set<Audio.AudioPlayer>();
  const effectPlayers = new Map<SoundEffect, Audio.AudioPlayer>();

  function createPlayer(sound: AlarmSound | SoundEffect): Audio.AudioPlayer {
    return audio.createAudioPlayer(device.getBundleFileUri(`${sound}.wav`));
  }

  async function resumeLoop(player: Audio.AudioPlayer): Promise<void> {
    if (player.playing) return;
    await audio.setAudioModeAsync(LOOP_AUDIO_MODE);
    if (loopPlayers.has(player)) player.play();
  }

  function startLoop(sound: AlarmSound): SoundLoop {
    const player = createPlayer(sound);
    player.loop = true;
    loopPlayers.add(player);
    const resumePlayback = (): void => void resumeLoop(player).catch(logPlaybackError);
    const cancelResumeTimer = clock.setInterval(resumePlayback, RESUME_INTERVAL_MS);
    resumePlayback();

    // Any access to a released player throws.
    return {
      setVolume(volume) {
        if (loopPlayers.has(player)) player.volume = volume;
      },
      stop() {
        if (!loopPlayers.delete(player)) return;
        cancelResumeTimer();
        player.pause();
        player.release();
      },
    };
  }

  async function playEffect(effect: SoundEffect): Promise<void> {
    const player = effectPlayers.get(effect) ?? createPlayer(effect);
    effectPlayers.set(effect, player);
    if (loopPlayers.size === 0) await audio.setAudioModeAsync(EFFECT_AUDIO_MODE);
    await player.seekTo(0);
    player.play();
  }

  return {
    startLoop,
    playEffect: (effect) => void playEffect(effect).catch(logPlaybackError),
    getOutputVolume: () => device.getOutputVolume(),
  };
}
