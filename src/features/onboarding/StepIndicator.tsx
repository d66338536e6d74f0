import type { ReactElement } from 'react';
import { View } from 'react-native';

import { opacities, radii } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { ONBOARDING_STEPS } from './onboardingSteps';

export function StepIndicator({ stepIndex }: { stepIndex: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`Step ${stepIndex + 1} of ${ONBOARDING_STEPS.length}`}
      style={styles.row}
    >
      {ONBOARDING_STEPS.map(({ title }, index) => (
        <View key={title} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radii.capsule,
    backgroundColor: colors.onSky,
    opacity: opacities.disabled,
  },
  currentDot: { width: 26, opacity: 1 },
}));
