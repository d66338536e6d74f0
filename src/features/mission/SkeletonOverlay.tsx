import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { PoseFrame } from '~/domain/pose';
import { buildBonePath, buildJointPath, projectJoints, type ViewSize } from '~/domain/skeleton';
import { useServices } from '~/hooks/useServices';
import { useTheme } from '~/theme/useTheme';

/** The only component that renders on every camera frame. */
export function SkeletonOverlay(): ReactElement {
  const { colors } = useTheme();
  const { poseStream } = useServices();
  const [frame, setFrame] = useState<PoseFrame | null>(null);
  const [size, setSize] = useState<ViewSize | null>(null);
  useEffect(() => poseStream.subscribe(setFrame), [poseStream]);

  const points = frame !== null && size !== null ? projectJoints(frame, size) : {};
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width="100%" height="100%">
        <Path
          d={buildBonePath(points)}
          stroke={colors.morning}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d={buildJointPath(points)}
          stroke={colors.onSky}
          strokeWidth={11}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
