import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import type { ColorRole } from '~/theme/colors';
import { durationsMs } from '~/theme/tokens';
import { useTheme } from '~/theme/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  color: ColorRole;
  trackColor?: ColorRole;
  /** Spoken instead of `children`. */
  accessibilityLabel: string;
  children: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  trackColor = 'surfaceMuted',
  accessibilityLabel,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const easedProgress = useDerivedValue(() => withTiming(progress, { duration: durationsMs.long }));
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - easedProgress.get()),
    // A zero-length arc would still draw its round cap.
    strokeOpacity: easedProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
