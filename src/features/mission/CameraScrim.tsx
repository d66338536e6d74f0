import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { palettes } from '~/theme/colors';

const STOPS = [
  { offset: 0, stopOpacity: 0.92 },
  { offset: 0.42, stopOpacity: 0.6 },
  { offset: 0.55, stopOpacity: 0.25 },
  { offset: 0.75, stopOpacity: 0.35 },
  { offset: 0.88, stopOpacity: 0.75 },
  { offset: 1, stopOpacity: 0.95 },
];

/** Darkens the preview behind the counter and the hint, so both stay readable in a bright room. */
export function CameraScrim(): ReactElement {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {STOPS.map((stop) => (
            <Stop key={stop.offset} stopColor={palettes.dark.background} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
