import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { spacing } from '~/theme/tokens';
import { useTheme } from '~/theme/useTheme';

const CORNERS_PATH =
  'M4 56V28Q4 4 28 4h28M224 4h28q24 0 24 24v28M276 284v28q0 24-24 24h-28M56 336H28Q4 336 4 312v-28';
const GLASS_PATH = 'M62 48h156l-18 232q-1 12-13 12H93q-12 0-13-12z';

export function FramingGuide(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.area}>
      <Svg width="100%" height="100%" viewBox="0 0 280 340" style={StyleSheet.absoluteFill}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.morning}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path
          d={GLASS_PATH}
          fill="none"
          stroke={colors.onSkyMuted}
          strokeWidth={2}
          strokeDasharray="2 9"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: 200,
    marginHorizontal: 40,
    marginTop: spacing.xxl,
    marginBottom: spacing.xs,
  },
});
