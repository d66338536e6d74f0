import { type ReactElement, useEffect, useMemo } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import { FIGURE_ASPECT_RATIO, getFigureJoints } from '~/domain/exerciseFigure';
import type { Exercise } from '~/domain/mission';
import { buildSilhouettePath, type ProjectedJoints, projectJoints } from '~/domain/skeleton';
import { useTheme } from '~/theme/useTheme';

const KEYFRAME_COUNT = 48;
const HALF_REP_TIMING = { duration: 900, easing: Easing.inOut(Easing.sin) };
const FIGURE_FRAME = { width: 360 * FIGURE_ASPECT_RATIO, height: 360 };
const LIMB_WIDTH = 8;
const HEAD_RADIUS = 6.5;
const VIEW_HEIGHT = 172;
const AnimatedPath = Animated.createAnimatedComponent(Path);

function projectFigure(exercise: Exercise, depth: number): ProjectedJoints {
  return projectJoints(
    { joints: getFigureJoints(exercise, depth), aspectRatio: FIGURE_ASPECT_RATIO },
    FIGURE_FRAME,
  );
}

/**
 * A figure that repeats `exercise` in the view of a propped-up phone. Animates on the UI thread.
 */
export function CoachFigure({ exercise }: { exercise: Exercise }): ReactElement {
  const { colors } = useTheme();
  const keyframes = useMemo(
    () =>
      Array.from({ length: KEYFRAME_COUNT }, (_, index) =>
        buildSilhouettePath(projectFigure(exercise, index / (KEYFRAME_COUNT - 1)), HEAD_RADIUS),
      ),
    [exercise],
  );
  const floorY =
    Math.max(...Object.values(projectFigure(exercise, 0)).map(({ y }) => y)) + LIMB_WIDTH / 2 + 1;

  const keyframeIndex = useSharedValue(0);
  const figureProps = useAnimatedProps(() => ({ d: keyframes[Math.round(keyframeIndex.get())] }));
  useEffect(() => {
    keyframeIndex.set(withRepeat(withTiming(KEYFRAME_COUNT - 1, HALF_REP_TIMING), -1, true));
    return () => cancelAnimation(keyframeIndex);
  }, [keyframeIndex]);

  const fieldOfViewPath = `M-84 ${floorY - 26}L50 ${floorY - 166}H176q12 0 12 12V${floorY}H-50Z`;
  const standPath = `M-112 ${floorY}v-9h22v9zM-109 ${floorY - 10}v-9h18v9z`;
  const phonePath = `M-79 ${floorY - 3}l-9-30`;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`-120 ${floorY + 2 - VIEW_HEIGHT} 312 ${VIEW_HEIGHT}`}
      aria-hidden
    >
      <Path d={fieldOfViewPath} fill={colors.morning} fillOpacity={0.1} />
      <Path d={standPath} fill={colors.inputBorder} />
      <Path
        d={`M-118 ${floorY}H190`}
        stroke={colors.inputBorder}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Path d={phonePath} stroke={colors.text} strokeWidth={5} strokeLinecap="round" />
      <AnimatedPath
        animatedProps={figureProps}
        fill={colors.morning}
        stroke={colors.morning}
        strokeWidth={LIMB_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
