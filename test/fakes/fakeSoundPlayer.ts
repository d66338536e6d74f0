import type { AlarmSound } from '~/domain/alarm';
import type { SoundEffect, SoundPlayer } from '~/services/soundPlayer';

export interface FakeSoundPlayer extends SoundPlayer {
  activeLoops: { sound: AlarmSound; volume: number }[];
  playedEffects: SoundEffect[];
  outputVolume: number;
}

export function createFakeSoundPlayer(): FakeSoundPlayer {
  const player: FakeSoundPlayer = {
    activeLoops: [],
    playedEffects: [],
    outputVolume: 0.8,
    startLoop(sound) {
      const loop = { sound, volume: 1 };
      player.activeLoops = [...player.activeLoops, loop];
      return {
        setVolume(volume) {
          loop.volume = volume;
        },
        stop() {
          player.activeLoops = player.activeLoops.filter((activeLoop) => activeLoop !== loop);
        },
      };
    },
    playEffect: (effect) => void player.playedEffects.push(effect),
    getOutputVolume: () => player.outputVolume,
  };
  return player;
}
