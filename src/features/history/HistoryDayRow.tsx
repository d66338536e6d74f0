import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Badge } from '~/components/Badge';
import { Icon } from '~/components/Icon';
import { PressableScale } from '~/components/PressableScale';
import type { HistoryDay } from '~/domain/history';
import type { LocalDate } from '~/domain/time';
import type { RootNavigation } from '~/navigation/routeTypes';
import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { presentDay } from './dayPresentation';
import { OutcomeBadge } from './OutcomeBadge';

interface HistoryDayRowProps {
  day: HistoryDay;
  today: LocalDate;
  is24HourClock: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export const HistoryDayRow = memo(function HistoryDayRow({
  day,
  today,
  is24HourClock,
  isFirst,
  isLast,
}: HistoryDayRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation<RootNavigation>();
  const { title, morning, night, minutes, escapes, accessibilityLabel } = presentDay(
    day,
    today,
    is24HourClock,
  );
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      <PressableScale
        aria-label={accessibilityLabel}
        onPress={() => navigation.navigate('HistoryDay', { date: day.date })}
        style={styles.row}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText variant="secondaryStrong">{title}</AppText>
            <AppText variant="footnote" color="textMuted">
              {minutes}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={15} color="textMuted" />
        </View>
        <View style={styles.badges}>
          <OutcomeBadge dayPhase="morning" {...morning} />
          <OutcomeBadge dayPhase="night" {...night} />
          {escapes !== null && <Badge icon="lock-open" tone="neutral" label={escapes} />}
        </View>
      </PressableScale>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.list,
    borderTopRightRadius: radii.list,
  },
  lastCell: { borderBottomLeftRadius: radii.list, borderBottomRightRadius: radii.list },
  row: { gap: spacing.xs, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
