import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { createThemedStyles } from '~/theme/useTheme';

export const PLOT_HEIGHT = 96;

/** Labelled gridlines at `axisMaxMinutes` and at half of it, behind the bars. */
export function ChartGrid({ axisMaxMinutes }: { axisMaxMinutes: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.grid}>
      {[axisMaxMinutes, axisMaxMinutes / 2].map((minutes) => (
        <View key={minutes} style={styles.gridline}>
          <AppText variant="footnote" color="textMuted" allowFontScaling={false}>
            {minutes}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: PLOT_HEIGHT,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  gridline: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
}));
