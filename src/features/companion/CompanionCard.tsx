import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import type { WeekSummary } from '~/domain/weekSummary';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import type { RootNavigation } from '~/navigation/routeTypes';
import { spacing } from '~/theme/tokens';

import { CompanionFigure } from './CompanionFigure';
import { formatCompanionMessage, MOOD_LABELS } from './companionPresentation';

export function CompanionCard({ summary }: { summary: WeekSummary }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isLargeText = useIsLargeText();
  const moodLabel = MOOD_LABELS[summary.mood];
  const message = formatCompanionMessage(summary);
  return (
    <Card
      accessibilityLabel={`Future you: ${moodLabel}. ${message}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
      style={[styles.card, !isLargeText && styles.row]}
    >
      <CompanionFigure mood={summary.mood} size={88} />
      <View style={styles.text}>
        <AppText variant="overline" color="textMuted">
          Future you
        </AppText>
        <AppText variant="cardTitle">{moodLabel}</AppText>
        <AppText variant="secondary" color="textMuted">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: 2 },
});
