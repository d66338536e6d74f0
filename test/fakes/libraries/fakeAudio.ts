import type { AudioMode, AudioPlayer } from 'expo-audio';

interface FakeAudioPlayer extends Pick<
  AudioPlayer,
  'loop' | 'volume' | 'playing' | 'currentTime' | 'play' | 'pause' | 'seekTo' | 'release'
> {
  uri: string;
  isReleased: boolean;
}

export interface FakeAudio {
  mode: Partial<AudioMode>;
  players: FakeAudioPlayer[];
  /** If true, `play` throws, as it does during a call. */
  isInterrupted: boolean;
  setAudioModeAsync(mode: Partial<AudioMode>): Promise<void>;
  createAudioPlayer(uri: string): FakeAudioPlayer;
}

export function createFakeAudio(): FakeAudio {
  const audio: FakeAudio = {
    mode: {},
    players: [],
    isInterrupted: false,
    async setAudioModeAsync(mode) {
      audio.mode = mode;
    },
    createAudioPlayer(uri) {
      const player: FakeAudioPlayer = {
        uri,
        isReleased: false,
        loop: false,
        volume: 1,
        playing: false,
        currentTime: 0,
        play() {
          if (audio.isInterrupted) throw new Error('Session activation failed');
          player.playing = true;
        },
        pause() {
          if (player.isReleased) throw new Error(`The player of ${uri} is released`);
          player.playing = false;
        },
        async seekTo(seconds) {
          player.currentTime = seconds;
        },
        release() {
          player.isReleased = true;
        },
      };
      audio.players.push(player);
      return player;
    },
  };
  return audio;
}
