import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '~/theme/colors';
import { radii, spacing } from '~/theme/tokens';
import { useTheme } from '~/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** A custom symbol, for use instead of `icon`. */
  glyph?: ReactNode;
}

/** A state as a symbol plus a word. */
export function Badge({ label, tone, icon, glyph }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon ? <Icon name={icon} size={14} color={text} /> : glyph}
      <AppText variant="footnoteStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.capsule,
  },
  label: { flexShrink: 1 },
});
