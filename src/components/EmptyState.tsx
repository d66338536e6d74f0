import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayPhase } from '~/theme/skies';
import { spacing } from '~/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { Sky } from './Sky';

interface EmptyStateProps {
  dayPhase: DayPhase;
  title: string;
  message: string;
  /** The action that creates the first record. */
  children?: ReactNode;
}

export function EmptyState({ dayPhase, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.artwork}>
        <Sky
          dayPhase={dayPhase}
          horizonY={0.74}
          celestialBody={{ x: 0.5, y: dayPhase === 'morning' ? 0.68 : 0.38, radius: 34 }}
        />
      </View>
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="cardTitle" role="heading" isCentered>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted" isCentered>
            {message}
          </AppText>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  artwork: { height: 184 },
  content: { gap: spacing.lg, padding: spacing.lg },
  text: { gap: spacing.xs },
});
