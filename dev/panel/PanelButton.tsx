import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText } from '~/components/AppText';
import { opacities, radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

interface PanelButtonProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function PanelButton({
  label,
  onPress,
  isSelected,
  isDisabled,
}: PanelButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isSelected && styles.selected,
        (pressed || isDisabled) && styles.dimmed,
      ]}
    >
      <AppText variant="footnoteStrong" color={isSelected ? 'onAccent' : 'text'}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.accent },
  dimmed: { opacity: opacities.disabled },
}));
