import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { EqualColumns } from '~/components/EqualColumns';
import { Icon } from '~/components/Icon';
import { formatClockTime } from '~/domain/timeFormat';
import { formatWeekdays, getWeekdayInitial, listWeekdays } from '~/domain/weekdays';
import { useAppStore } from '~/hooks/useAppStore';
import type { RootNavigation } from '~/navigation/routeTypes';
import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

const DAY_SIZE = 38;
const LOCK_NOTICE = 'Settings unlock when this block ends.';

/** The saved Hard Block window. Opens its editor unless `isLocked`. */
export function WindowCard({ isLocked }: { isLocked: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { windowStart, windowEnd, weekdays } = useAppStore((state) => state.blockConfig);
  const { is24HourClock, firstWeekday } = useAppStore((state) => state.localeSettings);
  const times = {
    From: formatClockTime(windowStart, is24HourClock),
    To: formatClockTime(windowEnd, is24HourClock),
  };
  const summary = `Block hours: ${times.From} to ${times.To}, ${formatWeekdays(weekdays, firstWeekday)}`;

  return (
    <Card
      accessibilityLabel={isLocked ? `${summary}. ${LOCK_NOTICE}` : summary}
      onPress={isLocked ? undefined : () => navigation.navigate('BlockWindowEditor')}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.flexible}>
          <EqualColumns>
            {Object.entries(times).map(([label, time]) => (
              <View key={label}>
                <AppText variant="footnote" color="textMuted">
                  {label}
                </AppText>
                <AppText variant="value">{time}</AppText>
              </View>
            ))}
          </EqualColumns>
        </View>
        {!isLocked && <Icon name="chevron-forward" size={17} color="textMuted" />}
      </View>
      <View style={styles.week}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <View key={weekday} style={[styles.day, weekdays.includes(weekday) && styles.blockedDay]}>
            <AppText
              variant="secondaryStrong"
              color={weekdays.includes(weekday) ? 'onAccent' : 'textMuted'}
            >
              {getWeekdayInitial(weekday)}
            </AppText>
          </View>
        ))}
      </View>
      {isLocked && (
        <View style={styles.row}>
          <Icon name="lock-closed" size={13} color="textMuted" />
          <AppText variant="footnote" color="textMuted" style={styles.flexible}>
            {LOCK_NOTICE}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  flexible: { flex: 1 },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    width: DAY_SIZE,
    aspectRatio: 1,
    borderRadius: radii.capsule,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  blockedDay: { backgroundColor: colors.accent },
}));
