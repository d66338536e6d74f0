import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { celestialColors, type DayPhase, skies } from '~/theme/skies';

import { CelestialBody } from './CelestialBody';
import { VerticalGradient } from './VerticalGradient';

const GRADIENT_OFFSETS = [0, 0.53, 0.86, 1];
const HILL_HEIGHT = 48;
const STAR_COUNTS: Record<DayPhase, number> = { morning: 14, day: 0, night: 30 };

/** A low-discrepancy sequence: evenly spread, and the same on every render. */
const STARS = Array.from({ length: STAR_COUNTS.night }, (_, index) => ({
  cx: `${(7 + index * index * 61.8) % 100}%`,
  cy: `${(3 + index * 17.2) % 45}%`,
  r: index % 4 === 0 ? 1.2 : 0.8,
  opacity: 0.25 + (index % 3) * 0.18,
}));

interface SkyProps {
  dayPhase: DayPhase;
  /** The hill line, as a fraction of the parent's height. */
  horizonY: number;
  /** The sun or moon. `x` and `y` are fractions of the parent's size; `radius` is in points. */
  celestialBody: { x: number; y: number; radius: number; isRising?: boolean };
  /** False for a small sky, where a star beside text reads as punctuation. */
  hasStars?: boolean;
}

/** Fills its parent with the landscape of `dayPhase`. */
export function Sky({
  dayPhase,
  horizonY,
  celestialBody,
  hasStars = true,
}: SkyProps): ReactElement {
  const { gradient, farHill, nearHill } = skies[dayPhase];
  const stops = GRADIENT_OFFSETS.map((offset, index) => ({
    offset,
    stopColor: gradient[index] ?? nearHill,
  }));
  return (
    <View aria-hidden style={[styles.sky, { backgroundColor: nearHill }]}>
      <View style={{ height: `${horizonY * 100}%` }}>
        <View style={styles.gradient}>
          <VerticalGradient stops={stops} />
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            {hasStars &&
              STARS.slice(0, STAR_COUNTS[dayPhase]).map((star) => (
                <Circle key={star.cy} fill={celestialColors.star} {...star} />
              ))}
          </Svg>
        </View>
      </View>
      <View
        style={[
          styles.bodyAnchor,
          { left: `${celestialBody.x * 100}%`, top: `${celestialBody.y * 100}%` },
        ]}
      >
        <CelestialBody
          kind={dayPhase === 'night' ? 'moon' : 'sun'}
          radius={celestialBody.radius}
          isRising={celestialBody.isRising}
        />
      </View>
      <View style={[styles.land, { top: `${horizonY * 100}%` }]}>
        <Svg
          width="100%"
          height={HILL_HEIGHT}
          viewBox={`0 0 360 ${HILL_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Path d="M0 10C72-10 144 30 223 26S324 14 360 8V48H0Z" fill={farHill} />
          <Path d="M0 30C90 16 180 36 252 44S331 38 360 32V48H0Z" fill={nearHill} />
        </Svg>
        <View style={[styles.ground, { backgroundColor: nearHill }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -HILL_HEIGHT / 2 },
  bodyAnchor: { position: 'absolute' },
  land: { position: 'absolute', left: 0, right: 0, bottom: 0, marginTop: -HILL_HEIGHT / 3 },
  ground: { flex: 1, marginTop: -1 },
});
