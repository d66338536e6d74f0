import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '~/theme/colors';
import { spacing } from '~/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface MetricCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  value: string;
  caption: string;
  onPress: () => void;
}

/** One figure with one destination. Lay a pair out with EqualColumns. */
export function MetricCard({
  icon,
  tone,
  title,
  value,
  caption,
  onPress,
}: MetricCardProps): ReactElement {
  return (
    <Card
      accessibilityLabel={`${title}: ${value}. ${caption}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.header}>
        <Icon name={icon} size={17} color={tones[tone].text} />
        <AppText variant="secondaryStrong" color={tones[tone].text} style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-forward" size={15} color="textMuted" />
      </View>
      <AppText variant="value">{value}</AppText>
      <AppText variant="footnote" color="textMuted">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xxs },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: spacing.xxs },
  title: { flex: 1 },
});
