import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TimeOfDay } from '~/domain/time';
import { useDeviceViews } from '~/hooks/useDeviceViews';
import { spacing } from '~/theme/tokens';
import { useTheme } from '~/theme/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';

interface TimePickerCardProps {
  /** The accessible name of the wheel. */
  label: string;
  time: TimeOfDay;
  onChange: (time: TimeOfDay) => void;
  caption: string;
}

export function TimePickerCard({
  label,
  time,
  onChange,
  caption,
}: TimePickerCardProps): ReactElement {
  const { TimePicker } = useDeviceViews();
  const { colorScheme } = useTheme();
  return (
    <Card style={styles.card}>
      <TimePicker
        accessibilityLabel={label}
        value={time}
        onChange={onChange}
        colorScheme={colorScheme}
      />
      <AppText variant="footnote" color="textMuted" isCentered style={styles.caption}>
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  caption: { paddingBottom: spacing.xxs },
});
