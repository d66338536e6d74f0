import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon, type IconName } from '~/components/Icon';
import { getWeekdayInitial, getWeekdayName } from '~/domain/weekdays';
import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import type { RecentMorning } from './wakePresentation';

const OUTCOME_SYMBOLS: Record<RecentMorning['outcome'], { icon: IconName; label: string }> = {
  completed: { icon: 'checkmark', label: 'done' },
  skipped: { icon: 'close', label: 'skipped' },
  none: { icon: 'remove', label: 'no alarm' },
};

export function RecentMornings({ mornings }: { mornings: readonly RecentMorning[] }): ReactElement {
  const styles = useStyles();
  const summary = mornings
    .map(({ weekday, outcome }) => `${getWeekdayName(weekday)} ${OUTCOME_SYMBOLS[outcome].label}`)
    .join(', ');
  return (
    <View accessible aria-label={`Last 7 mornings: ${summary}`} style={styles.row}>
      {mornings.map(({ weekday, outcome }) => (
        <View key={weekday} style={styles.day}>
          <View style={[styles.dot, outcome === 'completed' && styles.completedDot]}>
            <Icon
              name={OUTCOME_SYMBOLS[outcome].icon}
              color={outcome === 'completed' ? 'onSkyInverse' : 'onSkyMuted'}
            />
          </View>
          <AppText variant="footnote" color="onSkyMuted">
            {getWeekdayInitial(weekday)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xxs },
  dot: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.onSkyFill,
  },
  completedDot: { backgroundColor: colors.sunlight },
}));
