import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, opacities } from '~/theme/tokens';

const PRESSED_SCALE = 0.98;
const PRESS_TIMING = { duration: durationsMs.short, reduceMotion: ReduceMotion.Never };
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: fades while pressed, and scales unless Reduce Motion is on. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, opacities.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
