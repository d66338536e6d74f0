import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '~/hooks/useIsLargeText';
import type { ColorRole } from '~/theme/colors';
import { sizes, spacing } from '~/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorRole;
  /** Shown at the trailing edge. A pressable row defaults to a chevron. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor = 'accent',
  accessory,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText variant="secondary" color="textMuted">
      {value}
    </AppText>
  );
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.titles}>
        <AppText>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {accessory ?? (onPress && <Icon name="chevron-forward" size={17} color="textMuted" />)}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  const label = [title, value, subtitle].filter((part) => part !== undefined).join(', ');
  return (
    <PressableScale
      aria-label={label}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  titles: { flex: 1, gap: 2, paddingVertical: spacing.sm },
});
