import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { spacing } from '~/theme/tokens';

import { ChartGrid } from './ChartGrid';
import { ChartLegend } from './ChartLegend';
import { NO_DATA_TEXT } from './dayPresentation';
import { OUTCOME_MARK_SIZE } from './OutcomeMark';
import { WeekChartColumn } from './WeekChartColumn';
import type { WeekPresentation } from './weekPresentation';

export function WeekSummaryCard({
  statistics,
  columns,
  axisMaxMinutes,
}: WeekPresentation): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.statistics}>
        {statistics.map(({ label, value }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value ?? 'no data'}`}
            style={styles.statistic}
          >
            <AppText variant="value">{value ?? NO_DATA_TEXT}</AppText>
            <AppText variant="footnote" color="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.chart}>
        {axisMaxMinutes > 0 && <ChartGrid axisMaxMinutes={axisMaxMinutes} />}
        <View style={styles.rowHeaders}>
          <View style={styles.rowHeader}>
            <Icon name="sunny" size={17} color="morning" />
          </View>
          <View style={styles.rowHeader}>
            <Icon name="moon" size={17} color="night" />
          </View>
        </View>
        {columns.map((column) => (
          <WeekChartColumn key={column.title} column={column} axisMaxMinutes={axisMaxMinutes} />
        ))}
      </View>
      {axisMaxMinutes > 0 && <ChartLegend />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statistic: { flexGrow: 1 },
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  rowHeaders: { width: spacing.xl, gap: spacing.xs },
  rowHeader: { height: OUTCOME_MARK_SIZE, justifyContent: 'center' },
});
