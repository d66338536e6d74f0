import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { skies } from '~/theme/skies';
import { useTheme } from '~/theme/useTheme';

/** A phone above the plug of its cable. */
export function ChargerArtwork(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={260} height={260} viewBox="0 0 260 260" aria-hidden>
      <G fill={colors.night} fillOpacity={0.06}>
        <Circle cx={130} cy={130} r={130} />
        <Circle cx={130} cy={130} r={98} />
      </G>
      <G fill="none" stroke={colors.night} strokeWidth={4} strokeLinecap="round">
        <Rect x={92} y={30} width={76} height={144} rx={17} fill={skies.night.nearHill} />
        <Path d="M122 43h16M130 214v6c0 26 34 22 44 6s24-18 36-12" />
      </G>
      <Path
        d="M135 78l-21 30h14l-3 22 21-30h-14z"
        fill={colors.sunlight}
        stroke={colors.sunlight}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Rect x={124} y={185} width={12} height={12} rx={3} fill={colors.onSky} />
      <Rect x={120} y={194} width={20} height={22} rx={5} fill={colors.night} />
    </Svg>
  );
}
