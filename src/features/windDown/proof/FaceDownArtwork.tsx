import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '~/theme/useTheme';

/** Projects the phone's back onto a table top. */
const PROJECTION = 'matrix(0.94 0.2 -0.72 0.46 60 26)';

/** A phone with its back up, under an arrow that turns it over. */
export function FaceDownArtwork(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={160} height={88} viewBox="8 0 160 88" aria-hidden>
      <Ellipse cx={88} cy={62} rx={76} ry={22} fill={colors.night} fillOpacity={0.1} />
      <G transform="translate(0 6)">
        <Rect
          transform={PROJECTION}
          width={100}
          height={52}
          rx={11}
          fill={colors.night}
          stroke={colors.night}
          strokeWidth={3}
        />
      </G>
      <G transform={PROJECTION} stroke={colors.night} strokeWidth={3}>
        <Rect width={100} height={52} rx={11} fill={colors.nightMuted} />
        <Circle cx={14} cy={38} r={5} fill={colors.sunlight} stroke="none" />
        <Circle cx={27} cy={38} r={5} fill={colors.sunlight} stroke="none" />
      </G>
      <Path
        d="M98 16c14-14 38-10 44 12m-9-5l9 6 5-10"
        fill="none"
        stroke={colors.onSkyMuted}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
