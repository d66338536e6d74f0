import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Ellipse, G, Rect, Svg } from 'react-native-svg';

import { artworkColors } from '~/theme/artworkColors';

import type { PermissionArtworkName } from './onboardingSteps';
import { PERMISSION_DRAWINGS } from './permissionDrawings';

/** A phone that shows a permission in use. Positioned above its parent, over the horizon. */
export function PermissionArtwork({ name }: { name: PermissionArtworkName }): ReactElement {
  const { tiltDegrees, content } = PERMISSION_DRAWINGS[name];
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width="100%" height="100%" viewBox="-120 -114 240 248">
        <Ellipse cy={110} rx={66} ry={7} fill={artworkColors.shadow} />
        <G
          transform={`rotate(${tiltDegrees})`}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Rect
            x={-56}
            y={-104}
            width={112}
            height={208}
            rx={22}
            fill={artworkColors.phoneBody}
            stroke={artworkColors.phoneEdge}
            strokeWidth={3}
          />
          <Rect x={-15} y={-95} width={30} height={9} rx={4.5} fill={artworkColors.panel} />
          {content}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    height: 260,
    pointerEvents: 'none',
  },
});
