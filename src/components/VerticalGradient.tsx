import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

interface VerticalGradientProps {
  /** Top to bottom; `offset` is 0 to 1. */
  stops: readonly { offset: number; stopColor: string; stopOpacity?: number }[];
}

/** Fills its parent. */
export function VerticalGradient({ stops }: VerticalGradientProps): ReactElement {
  const gradientId = useId();
  return (
    // On iOS a Rect sized in percent keeps its first size when the parent resizes; a viewBox
    // scales.
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {stops.map((stop) => (
            <Stop key={stop.offset} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
