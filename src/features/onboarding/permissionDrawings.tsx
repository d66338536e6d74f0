import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { artworkColors } from '~/theme/artworkColors';

import type { PermissionArtworkName } from './onboardingSteps';

const { appIcons, line, panel, phoneBody, sunlight, teal } = artworkColors;
const APP_ICON_COUNT = 18;
const APP_COLUMN_COUNT = 3;

interface PermissionDrawing {
  tiltDegrees: number;
  /** Drawn over the phone, whose centre is the origin and whose size is 112 by 208. */
  content: ReactElement;
}

export const PERMISSION_DRAWINGS: Record<PermissionArtworkName, PermissionDrawing> = {
  camera: {
    tiltDegrees: 0,
    content: (
      <G>
        <Path
          d="M-42-58v-8q0-6 6-6h8M42-58v-8q0-6-6-6h-8M-42 48v8q0 6 6 6h8M42 48v8q0 6-6 6h-8"
          stroke={line}
          strokeWidth={3}
        />
        <Circle cy={-43} r={10} fill={sunlight} />
        <Path
          d="M-29-50l9 20L0-22l20-8 9-20M0-22V8M-21 48l6-22L0 8l15 18 6 22"
          stroke={sunlight}
          strokeWidth={8}
        />
        <Path d="M-38 82h76" stroke={panel} strokeWidth={7} />
        <Path d="M-38 82h46" stroke={teal} strokeWidth={7} />
      </G>
    ),
  },
  motion: {
    tiltDegrees: -8,
    content: (
      <G>
        <Circle cy={-32} r={32} stroke={panel} strokeWidth={8} />
        <Path d="M0-64a32 32 0 1 1-32 32" stroke={teal} strokeWidth={8} />
        <Path d="M-15-32h14M-8-39v14M6-38l7-5v22" stroke={line} strokeWidth={4} />
        <Path
          d="M-42 52h8c6 0 5 20 11 20s6-44 12-44 6 44 12 44 6-44 12-44 6 24 13 24h16"
          stroke={sunlight}
          strokeWidth={4}
        />
        <Path
          d="M-80 22v-56m-11 11 11-11 11 11M80-34v56m-11-11 11 11 11-11"
          stroke={line}
          strokeWidth={4}
        />
      </G>
    ),
  },
  notifications: {
    tiltDegrees: 6,
    content: (
      <G>
        <Path
          d="M0-62c-15 0-22 12-22 25 0 17-8 20-8 25h60c0-5-8-8-8-25 0-13-7-25-22-25zM-9-6a9 9 0 0 0 18 0z"
          fill={sunlight}
        />
        <Rect x={-46} y={24} width={92} height={28} rx={9} fill={line} />
        <Circle cx={-32} cy={38} r={7} fill={appIcons[0]} />
        <Path d="M-17 33h30M-17 43h50" stroke={panel} strokeWidth={4} />
        <Rect x={-46} y={58} width={92} height={28} rx={9} fill={panel} />
        <Circle cx={-32} cy={72} r={7} fill={appIcons[1]} />
        <Path d="M-17 67h38M-17 77h24" stroke={line} strokeWidth={4} strokeOpacity={0.6} />
        <Path
          d="M-72-50q-10 20 0 40M-88-62q-16 32 0 64M72-50q10 20 0 40M88-62q16 32 0 64"
          stroke={sunlight}
          strokeWidth={4}
        />
      </G>
    ),
  },
  screenTime: {
    tiltDegrees: 0,
    content: (
      <G>
        {Array.from({ length: APP_ICON_COUNT }, (_, index) => (
          <Rect
            key={index}
            x={-41 + (index % APP_COLUMN_COUNT) * 30}
            y={-76 + Math.floor(index / APP_COLUMN_COUNT) * 29}
            width={22}
            height={22}
            rx={6}
            fill={appIcons[index % appIcons.length]}
            opacity={0.45}
          />
        ))}
        <Path
          d="M0-42c12 8 24 11 38 12 2 40-12 66-38 80-26-14-40-40-38-80 14-1 26-4 38-12z"
          fill={teal}
          stroke={phoneBody}
          strokeWidth={6}
        />
        <Rect x={-13} y={-4} width={26} height={21} rx={5} fill={phoneBody} />
        <Path d="M-7-4v-6a7 7 0 0 1 14 0v6" stroke={phoneBody} strokeWidth={4} />
      </G>
    ),
  },
};
