import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '~/theme/colors';
import { radii, sizes } from '~/theme/tokens';
import { useTheme } from '~/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  size?: number;
  color?: ColorRole;
  fill?: ColorRole;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = sizes.touchTarget,
  color = 'text',
  fill = 'surfaceMuted',
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={22} color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.capsule },
});
