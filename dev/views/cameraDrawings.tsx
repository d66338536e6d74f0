import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

export const IMAGE_SIZE = { width: 360, height: 640 };

const WINDOW = (
  <G>
    <Rect x={252} y={286} width={84} height={104} rx={4} fill="#C98A62" />
    <Circle cx={300} cy={372} r={13} fill="#FFE0A8" />
    <Path d="M252 376q30-8 84 4v10h-84z" fill="#6A4A66" />
    <Path
      d="M252 286h84v104h-84zM294 286v104M252 336h84"
      fill="none"
      stroke="#453F3C"
      strokeWidth={4}
    />
  </G>
);

const BED = (
  <G>
    <Rect x={-20} y={392} width={116} height={70} rx={10} fill="#463A33" />
    <Rect x={24} y={416} width={58} height={26} rx={11} fill="#948C82" />
    <Rect x={-20} y={436} width={126} height={52} rx={12} fill="#4C6663" />
  </G>
);

const PLANT = (
  <G>
    <Path
      d="M296 450q-26-14-22-42q20 12 22 42q-6-34 8-50q8 26-8 50q10-26 28-28q-4 24-28 28z"
      fill="#46604E"
    />
    <Path d="M281 448h30l-4 32h-22z" fill="#7A5643" />
  </G>
);

export const BEDROOM = (
  <G>
    <Rect {...IMAGE_SIZE} fill="#5E574F" />
    <Rect y={468} width={360} height={172} fill="#4A4038" />
    <Ellipse cx={180} cy={540} rx={150} ry={44} fill="#5C5149" />
    {WINDOW}
    {BED}
    {PLANT}
  </G>
);

export const TABLE = (
  <G>
    <Rect {...IMAGE_SIZE} fill="#7C8785" />
    <Path
      d="M0 120h360M0 190h360M0 260h360M75 0v330M145 0v330M215 0v330M285 0v330"
      stroke="#727D7B"
      strokeWidth={2}
    />
    <Rect y={322} width={360} height={318} fill="#8A6748" />
    <Path d="M0 358h360M0 410h360M0 484h360" stroke="#7C5B3F" strokeWidth={2} />
  </G>
);

export const GLASS = (
  <G>
    <Ellipse cx={186} cy={360} rx={54} ry={9} fill="#000000" fillOpacity={0.2} />
    <Path d="M133 232h94l-9 116q-1 8-9 8h-58q-8 0-9-8z" fill="#B5E2F5" fillOpacity={0.8} />
    <Path
      d="M127 192h106l-12 158q-1 10-11 10h-60q-10 0-11-10z"
      fill="#FFFFFF"
      fillOpacity={0.2}
      stroke="#F2FAFD"
      strokeWidth={2.5}
      strokeLinejoin="round"
    />
    <Path
      d="M144 208l9 126"
      stroke="#FFFFFF"
      strokeOpacity={0.6}
      strokeWidth={5}
      strokeLinecap="round"
    />
  </G>
);
