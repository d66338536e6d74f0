import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import type { CompanionMood } from '~/domain/companion';
import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { CompanionFigure } from './CompanionFigure';
import { MOOD_LABELS } from './companionPresentation';

export function MoodBadge({ mood }: { mood: CompanionMood }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`Future you: ${MOOD_LABELS[mood]}`} style={styles.badge}>
      <CompanionFigure mood={mood} size={36} />
      <AppText variant="secondaryStrong">{MOOD_LABELS[mood]}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xxs,
    paddingRight: spacing.md,
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceMuted,
  },
}));
