import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { chartColors, type ChartSeries } from '~/theme/chartColors';
import { radii, spacing } from '~/theme/tokens';
import { useTheme } from '~/theme/useTheme';

const LEGEND_ENTRIES: { series: ChartSeries; label: string }[] = [
  { series: 'credit', label: 'Minutes earned' },
  { series: 'debit', label: 'Minutes spent' },
];

export function ChartLegend(): ReactElement {
  const seriesColors = chartColors[useTheme().colorScheme];
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ENTRIES.map(({ series, label }) => (
        <View key={series} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: seriesColors[series] }]} />
          <AppText variant="footnote" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: radii.capsule },
});
