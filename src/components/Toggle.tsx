import type { ReactElement } from 'react';
import Animated, {
  interpolateColor,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '~/hooks/useServices';
import { durationsMs, radii, sizes } from '~/theme/tokens';
import { createThemedStyles, useTheme } from '~/theme/useTheme';

import { PressableScale } from './PressableScale';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ToggleProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const progress = useDerivedValue(() => withTiming(isOn ? 1 : 0, { duration: durationsMs.short }));
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [colors.switchTrack, colors.accent]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));

  function handlePress(): void {
    haptics.playFeedback('selection');
    onChange(!isOn);
  }

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={handlePress}
      style={styles.target}
    >
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.capsule,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.onSky,
    boxShadow: '0 1px 3px #00000040',
  },
}));
