import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import type { CompanionMood } from '~/domain/companion';
import { faceColors } from '~/theme/companionColors';

export const COMPANION_VIEW_BOX = '0 0 120 120';

const RAY_ANGLES = [-72, -48, -24, 0, 24, 48, 72];
const UPRIGHT_TORSO_PATH = 'M16 124c0-26 18-36 44-36s44 10 44 36z';
const LINE_PROPS = {
  fill: 'none',
  stroke: faceColors.line,
  strokeWidth: 2.6,
  strokeLinecap: 'round',
} as const;
const CHEEKS = (
  <G fill={faceColors.cheek}>
    <Circle cx={42} cy={64} r={4.5} />
    <Circle cx={78} cy={64} r={4.5} />
  </G>
);

export const CLOSED_EYES = <Path d="M45 56q5 4 10 0M65 56q5 4 10 0" {...LINE_PROPS} />;

interface CompanionDrawing {
  torsoPath: string;
  headTransform?: string;
  rays: ReactElement;
  face: ReactElement;
  /** Replaced by CLOSED_EYES during a blink. */
  eyes: ReactElement;
}

function drawRays(shortLength: number, longLength: number): ReactElement {
  return (
    <G>
      {RAY_ANGLES.map((angle, index) => (
        <Path
          key={angle}
          d={`M60 23v-${index % 2 === 0 ? shortLength : longLength}`}
          transform={`rotate(${angle} 60 57)`}
        />
      ))}
    </G>
  );
}

export const COMPANION_DRAWINGS: Record<CompanionMood, CompanionDrawing> = {
  sharp: {
    torsoPath: UPRIGHT_TORSO_PATH,
    rays: drawRays(9, 12),
    face: (
      <G>
        {CHEEKS}
        <Path d="M45 46q4-3 9-1M66 45q5-2 9 1" {...LINE_PROPS} />
        <Path d="M51 65h18a9 9 0 0 1-18 0z" fill={faceColors.line} />
        <Path d="M53 65.8h14v2.4h-14z" fill={faceColors.highlight} />
      </G>
    ),
    eyes: (
      <G fill={faceColors.line}>
        <Ellipse cx={50} cy={55} rx={3.2} ry={4.3} />
        <Ellipse cx={70} cy={55} rx={3.2} ry={4.3} />
        <Circle cx={51.2} cy={53.3} r={1.2} fill={faceColors.highlight} />
        <Circle cx={71.2} cy={53.3} r={1.2} fill={faceColors.highlight} />
      </G>
    ),
  },
  steady: {
    torsoPath: UPRIGHT_TORSO_PATH,
    rays: drawRays(4, 7),
    face: <Path d="M46 48h8M66 48h8M53 68q7 4 14 0" {...LINE_PROPS} />,
    eyes: (
      <G fill={faceColors.line}>
        <Circle cx={50} cy={56} r={3} />
        <Circle cx={70} cy={56} r={3} />
      </G>
    ),
  },
  worn: {
    torsoPath: 'M20 126c4-24 20-34 40-34s36 10 40 34z',
    headTransform: 'translate(1 6) rotate(9 60 60)',
    rays: <Path d="M60 24q2-8 10-5M44 28q-6-6-12 0M77 29q8-4 11 4M33 41q-7-1-8 6" />,
    face: (
      <G {...LINE_PROPS}>
        <Path d="M44.5 57h11M64.5 57h11M45 51l8-3M75 51l-8-3M54 73q6-3 12 0" />
        <Path
          d="M46 63.5q4 2.5 8 0M66 63.5q4 2.5 8 0"
          stroke={faceColors.eyeShadow}
          strokeWidth={2}
        />
      </G>
    ),
    eyes: <Path d="M46 57a4 3.4 0 0 0 8 0zM66 57a4 3.4 0 0 0 8 0z" fill={faceColors.line} />,
  },
  new: {
    torsoPath: UPRIGHT_TORSO_PATH,
    rays: drawRays(3, 3),
    face: (
      <G>
        {CHEEKS}
        <Path d="M56 68q4 2.5 8 0" {...LINE_PROPS} />
      </G>
    ),
    eyes: CLOSED_EYES,
  },
};
