import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import type { MissionType } from '~/domain/mission';
import type { ColorRole } from '~/theme/colors';
import { useTheme } from '~/theme/useTheme';

const GLYPHS: Record<MissionType, { path: string; head?: { cx: number; cy: number } }> = {
  squat: { path: 'M37 19H21l-7 12 13 1-5 11h6', head: { cx: 24, cy: 9 } },
  jumpingJack: {
    path: 'M9 7l8 10 7 2 7-2 8-10M24 19v10L14 43M24 29l10 14',
    head: { cx: 24, cy: 10 },
  },
  pushUp: { path: 'M4 35l29-13v13h4', head: { cx: 41, cy: 17 } },
  waterPhoto: { path: 'M12 7h24l-3 34H15zM14 21q5-3 10 0t10 0' },
};

interface MissionGlyphProps {
  missionType: MissionType;
  size: number;
  color: ColorRole;
}

export function MissionGlyph({ missionType, size, color }: MissionGlyphProps): ReactElement {
  const { colors } = useTheme();
  const { path, head } = GLYPHS[missionType];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      {head && <Circle {...head} r={4.5} fill={colors[color]} />}
      <Path
        d={path}
        fill="none"
        stroke={colors[color]}
        strokeWidth={3.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
