import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  /** If set, the card is one accessibility element that speaks this sentence. */
  accessibilityLabel?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, accessibilityLabel, onPress, style }: CardProps): ReactElement {
  const styles = useStyles();
  if (onPress) {
    return (
      <PressableScale
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        style={[styles.card, style]}
      >
        {children}
      </PressableScale>
    );
  }
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={[styles.card, style]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
