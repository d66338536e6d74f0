import { Asset } from 'expo-asset';
import { type ReactElement, useEffect, useRef } from 'react';
import type { AlarmSound } from '~/domain/alarm';

import { usePolledDevice } from '../device/device';

/** Attenuates the alarm sounds, which peak near full scale. */
const MAX_VOLUME = 0.3;

const SOUND_MODULES: Record<AlarmSound, number> = {
  sunrise: require('../../assets/sounds/sunrise.wav'),
  marimba: require('../../assets/sounds/marimba.wav'),
  pulse: require('../../assets/sounds/pulse.wav'),
  siren: require('../../assets/sounds/siren.wav'),
};

/** Plays the fake sound player's loop through the browser. */
export function FakeSpeaker(): ReactElement | null {
  const { activeLoops, outputVolume } = usePolledDevice().services.soundPlayer;
  const audioRef = useRef<HTMLAudioElement>(null);
  const loop = activeLoops.at(-1);
  useEffect(() => {
    if (audioRef.current && loop) audioRef.current.volume = loop.volume * outputVolume * MAX_VOLUME;
  });
  return loop ? (
    <audio ref={audioRef} src={Asset.fromModule(SOUND_MODULES[loop.sound]).uri} autoPlay loop />
  ) : null;
}
