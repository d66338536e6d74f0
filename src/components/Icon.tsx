import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import type { ColorRole } from '~/theme/colors';
import { useTheme } from '~/theme/useTheme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the text or control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
