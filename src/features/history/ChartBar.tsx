import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { chartColors, type ChartSeries } from '~/theme/chartColors';
import { durationsMs } from '~/theme/tokens';
import { useTheme } from '~/theme/useTheme';

interface ChartBarProps {
  series: ChartSeries;
  height: number;
}

export function ChartBar({ series, height }: ChartBarProps): ReactElement {
  const backgroundColor = chartColors[useTheme().colorScheme][series];
  const easedHeight = useSharedValue(0);
  useEffect(
    () => easedHeight.set(withTiming(height, { duration: durationsMs.long })),
    [easedHeight, height],
  );
  const heightStyle = useAnimatedStyle(() => ({ height: easedHeight.get() }));
  return <Animated.View style={[styles.bar, { backgroundColor }, heightStyle]} />;
}

const styles = StyleSheet.create({
  bar: { width: 12, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
