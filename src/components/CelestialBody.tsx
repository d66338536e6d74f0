import { type ReactElement, useEffect, useId } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Defs, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { celestialColors } from '~/theme/skies';

const GLOW_RADIUS_RATIO = 3;
const RISE_TIMING = { duration: 1400, easing: Easing.out(Easing.cubic) };

interface CelestialBodyProps {
  kind: 'sun' | 'moon';
  radius: number;
  /** If true, rises into position on mount. */
  isRising?: boolean;
}

/** A sun or moon with its glow, centred on the top-left corner of its parent. */
export function CelestialBody({ kind, radius, isRising }: CelestialBodyProps): ReactElement {
  const glowId = useId();
  const glowRadius = radius * GLOW_RADIUS_RATIO;
  const glowColor = kind === 'sun' ? celestialColors.sunGlow : celestialColors.moon;

  const riseOffset = useSharedValue(isRising ? radius * 1.5 : 0);
  useEffect(() => riseOffset.set(withTiming(0, RISE_TIMING)), [riseOffset]);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -glowRadius }, { translateY: riseOffset.get() - glowRadius }],
  }));

  return (
    <Animated.View style={[{ width: glowRadius * 2, height: glowRadius * 2 }, positionStyle]}>
      <Svg width="100%" height="100%" viewBox="-30 -30 60 60">
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={glowColor} stopOpacity={kind === 'sun' ? 0.8 : 0.12} />
            <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={30} fill={`url(#${glowId})`} />
        {kind === 'sun' ? (
          <Circle r={10} fill={celestialColors.sun} />
        ) : (
          <Path d="M0-10A10 10 0 1 0 9.2 4A8.4 8.4 0 0 1 0-10Z" fill={celestialColors.moon} />
        )}
      </Svg>
    </Animated.View>
  );
}
