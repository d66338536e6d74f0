import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Circle, G, Path, Svg } from 'react-native-svg';

import type { CompanionMood } from '~/domain/companion';
import { useIsScreenVisible } from '~/hooks/useIsScreenVisible';
import { companionColors } from '~/theme/companionColors';
import { radii } from '~/theme/tokens';

import { CLOSED_EYES, COMPANION_DRAWINGS, COMPANION_VIEW_BOX } from './companionDrawings';

const CYCLE_TIMING = { duration: 4800, easing: Easing.linear };
/** The interval of the cycle, as fractions, in which the eyes are closed. */
const BLINK_INTERVAL = { start: 0.5, end: 0.53 };
const MAX_TILT_DEGREES = 3;
const AnimatedGroup = Animated.createAnimatedComponent(G);

function isBlinking(cycleProgress: number): boolean {
  'worklet';
  return cycleProgress > BLINK_INTERVAL.start && cycleProgress < BLINK_INTERVAL.end;
}

interface CompanionFigureProps {
  mood: CompanionMood;
  size: number;
}

/** Tilts its head and blinks while its screen is visible, unless Reduce Motion is on. */
export function CompanionFigure({ mood, size }: CompanionFigureProps): ReactElement {
  const colors = companionColors[mood];
  const { torsoPath, headTransform, rays, face, eyes } = COMPANION_DRAWINGS[mood];
  const isScreenVisible = useIsScreenVisible();

  const cycleProgress = useSharedValue(0);
  useEffect(() => {
    cycleProgress.set(0);
    if (isScreenVisible) cycleProgress.set(withRepeat(withTiming(1, CYCLE_TIMING), -1));
    return () => cancelAnimation(cycleProgress);
  }, [cycleProgress, isScreenVisible]);
  const tiltStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: `${(MAX_TILT_DEGREES * Math.sin(2 * Math.PI * cycleProgress.get())).toFixed(2)}deg`,
      },
    ],
  }));
  const openEyesProps = useAnimatedProps(() => ({
    opacity: isBlinking(cycleProgress.get()) ? 0 : 1,
  }));
  const closedEyesProps = useAnimatedProps(() => ({
    opacity: isBlinking(cycleProgress.get()) ? 1 : 0,
  }));

  return (
    <View
      aria-hidden
      style={[styles.figure, { width: size, height: size, backgroundColor: colors.backdrop }]}
    >
      <Svg width={size} height={size} viewBox={COMPANION_VIEW_BOX}>
        <Path d={torsoPath} fill={colors.torso} />
        <Path d="M51 80h18v9a9 8 0 0 1-18 0z" fill={colors.rays} />
      </Svg>
      <Animated.View style={[styles.head, tiltStyle]}>
        <Svg width={size} height={size} viewBox={COMPANION_VIEW_BOX}>
          <G transform={headTransform}>
            <G fill="none" stroke={colors.rays} strokeWidth={5} strokeLinecap="round">
              {rays}
            </G>
            <Circle cx={60} cy={57} r={28} fill={colors.head} />
            {face}
            <AnimatedGroup animatedProps={openEyesProps}>{eyes}</AnimatedGroup>
            <AnimatedGroup animatedProps={closedEyesProps}>{CLOSED_EYES}</AnimatedGroup>
          </G>
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { overflow: 'hidden', borderRadius: radii.capsule },
  head: { position: 'absolute', inset: 0, transformOrigin: '50% 70%' },
});
