import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorRole } from '~/theme/colors';
import { getMaxFontScale, type TextVariant, textVariants } from '~/theme/typography';
import { useTheme } from '~/theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  /** Gives every digit the same width, for numbers that change on screen. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a long unbroken word wrap inside a row.
  text: { minWidth: 0 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
