import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import type { Exercise } from '~/domain/mission';
import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { CoachFigure } from './CoachFigure';

const PLACEMENT_TEXT: Record<Exercise, string> = {
  squat: 'Prop the phone up three steps away, or hold it facing you.',
  jumpingJack: 'Prop the phone up three steps away, with room for your arms.',
  pushUp: 'Prop the phone up on the floor, three steps to your side.',
};

/** Shows how to do `exercise` and where to put the phone. */
export function CoachCard({ exercise }: { exercise: Exercise }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.figure}>
        <View style={StyleSheet.absoluteFill}>
          <CoachFigure exercise={exercise} />
        </View>
      </View>
      <AppText isCentered>{PLACEMENT_TEXT[exercise]}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    maxHeight: 290,
    gap: spacing.xs,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  figure: { flexGrow: 1, minHeight: 64 },
}));
