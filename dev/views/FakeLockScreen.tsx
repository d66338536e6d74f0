import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { FullScreenLayout } from '~/components/FullScreenLayout';
import { Icon } from '~/components/Icon';
import { toTimeOfDay } from '~/domain/time';
import { getClockTimeParts } from '~/domain/timeFormat';
import { formatAlarmLabel } from '~/features/alarms/alarmPresentation';
import { spacing } from '~/theme/tokens';

import { usePolledDevice } from '../device/device';

/** Covers the app while it is in the background, and shows a ringing system alarm. */
export function FakeLockScreen(): ReactElement | null {
  const { alarmScheduler, appLifecycle, clock, locale } = usePolledDevice().services;
  if (appLifecycle.getState() !== 'background') return null;
  const ringingAlarm = alarmScheduler.getRingingAlarm();
  const now = clock.getNow();

  return (
    <View style={StyleSheet.absoluteFill}>
      <FullScreenLayout>
        <View style={styles.clock}>
          <Icon
            name={ringingAlarm ? 'alarm' : 'lock-closed'}
            size={28}
            color={ringingAlarm ? 'morning' : 'textMuted'}
          />
          <AppText variant="cardTitle" color="textMuted" isCentered>
            {ringingAlarm ? formatAlarmLabel(ringingAlarm.label) : format(now, 'EEEE d MMMM')}
          </AppText>
          <AppText variant="displayLarge">
            {getClockTimeParts(toTimeOfDay(now), locale.settings.is24HourClock).digits}
          </AppText>
        </View>
        <View style={styles.actions}>
          <Button
            label={ringingAlarm ? 'Start mission' : 'Unlock and open Daymark'}
            variant="primaryOnSky"
            onPress={() => appLifecycle.setState('active')}
          />
          {ringingAlarm && (
            <Button label="Stop" variant="secondaryOnSky" onPress={alarmScheduler.pressStop} />
          )}
        </View>
      </FullScreenLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxl },
  actions: { gap: spacing.sm },
});
