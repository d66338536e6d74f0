import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '~/components/AppText';
import { ProgressRing } from '~/components/ProgressRing';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { durationsMs } from '~/theme/tokens';
import { fonts } from '~/theme/typography';

const PULSE_SCALE = 1.08;

interface CounterRingProps {
  count: number;
  target: number;
  unit: string;
}

export function CounterRing({ count, target, unit }: CounterRingProps): ReactElement {
  useAnnouncement(count > 0 ? String(count) : null);

  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    if (count === 0) return;
    scale.set(
      withSequence(
        withTiming(PULSE_SCALE, { duration: durationsMs.short }),
        withTiming(1, { duration: durationsMs.medium }),
      ),
    );
  }, [count, scale]);

  return (
    <ProgressRing
      progress={count / target}
      size={280}
      strokeWidth={16}
      color="morning"
      trackColor="onSkyFill"
      accessibilityLabel={`${count} of ${target} ${unit.toLowerCase()}`}
    >
      <Animated.View style={pulseStyle}>
        <AppText allowFontScaling={false} isTabular style={styles.count}>
          {count}
          <AppText
            allowFontScaling={false}
            color="onSkyMuted"
            style={styles.target}
          >{` / ${target}`}</AppText>
        </AppText>
      </Animated.View>
      <AppText variant="overline" allowFontScaling={false} style={styles.unit}>
        {unit}
      </AppText>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  count: { fontFamily: fonts.bold, fontSize: 120, letterSpacing: -6 },
  target: { fontSize: 34, letterSpacing: -1.5 },
  unit: { fontSize: 15 },
});
