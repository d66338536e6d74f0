import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorRole, tones } from '~/theme/colors';
import { opacities, radii, sizes, spacing } from '~/theme/tokens';
import { useTheme } from '~/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const COLORS_BY_VARIANT = {
  primary: { text: 'onAccent', fill: 'accent' },
  secondary: tones.accent,
  destructive: tones.error,
  primaryOnSky: { text: 'onSkyInverse', fill: 'onSky' },
  secondaryOnSky: { text: 'onSky', fill: 'onSkyFill' },
} satisfies Record<string, { text: ColorRole; fill: ColorRole }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = COLORS_BY_VARIANT[variant];
  return (
    <PressableScale aria-label={label} disabled={isDisabled} onPress={() => onPress()}>
      <View
        style={[styles.button, { backgroundColor: colors[fill] }, isDisabled && styles.disabled]}
      >
        {icon && <Icon name={icon} color={text} />}
        <AppText variant="bodyStrong" color={text} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
});
