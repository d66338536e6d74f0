import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { formatLocalTime } from '~/domain/timeFormat';
import { radii, spacing } from '~/theme/tokens';

import { usePolledDevice } from '../device/device';

interface StatusIslandProps {
  topInset: number;
  /** Toggles the control panel at phone size. */
  onPress?: () => void;
}

/** Shows the simulated time, and whether a sound is looping, inside the top inset. */
export function StatusIsland({ topInset, onPress }: StatusIslandProps): ReactElement {
  const { clock, locale, soundPlayer } = usePolledDevice().services;
  const height = Math.min(34, topInset - 2);
  return (
    <Pressable
      role={onPress && 'button'}
      aria-label={onPress && 'Simulator controls'}
      disabled={!onPress}
      onPress={onPress}
      style={[styles.island, { height, top: (topInset - height) / 2 }]}
    >
      {soundPlayer.activeLoops.length > 0 && <Icon name="volume-high" size={14} color="sunlight" />}
      <AppText variant="footnoteStrong" color="onSky">
        {formatLocalTime(clock.getNow(), locale.settings.is24HourClock)}
      </AppText>
      {onPress && (
        <AppText variant="footnote" color="onSkyMuted">
          Controls
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  island: {
    position: 'absolute',
    minWidth: 124,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: '#000000',
  },
});
