import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { spacing } from '~/theme/tokens';

import { ChartBar } from './ChartBar';
import { PLOT_HEIGHT } from './ChartGrid';
import { NO_DATA_TEXT } from './dayPresentation';
import { OutcomeMark } from './OutcomeMark';
import type { ChartColumn } from './weekPresentation';

interface WeekChartColumnProps {
  column: ChartColumn;
  axisMaxMinutes: number;
}

export function WeekChartColumn({ column, axisMaxMinutes }: WeekChartColumnProps): ReactElement {
  const pointsPerMinute = PLOT_HEIGHT / axisMaxMinutes;
  return (
    <View accessible aria-label={column.accessibilityLabel} style={styles.column}>
      {axisMaxMinutes > 0 && (
        <View style={styles.plot}>
          {column.minutes === null ? (
            <AppText color="textMuted">{NO_DATA_TEXT}</AppText>
          ) : (
            <>
              <ChartBar series="credit" height={column.earnedMinutes * pointsPerMinute} />
              <ChartBar series="debit" height={column.spentMinutes * pointsPerMinute} />
            </>
          )}
        </View>
      )}
      <AppText
        variant={column.isToday ? 'footnoteStrong' : 'footnote'}
        color={column.isToday ? 'text' : 'textMuted'}
      >
        {column.weekdayInitial}
      </AppText>
      <OutcomeMark dayPhase="morning" status={column.morning.status} />
      <OutcomeMark dayPhase="night" status={column.night.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  plot: { height: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
});
