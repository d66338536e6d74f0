import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { ClockTime } from '~/components/ClockTime';
import { Icon } from '~/components/Icon';
import { MissionGlyph } from '~/components/MissionGlyph';
import { PressableScale } from '~/components/PressableScale';
import { Sky } from '~/components/Sky';
import { useAppStore } from '~/hooks/useAppStore';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { useNow } from '~/hooks/useNow';
import type { RootNavigation } from '~/navigation/routeTypes';
import { radii, spacing } from '~/theme/tokens';

import { presentNextAlarm } from './alarmPresentation';

const MORNING_SKY = (
  <Sky dayPhase="morning" horizonY={0.7} celestialBody={{ x: 0.8, y: 0.68, radius: 30 }} />
);

export function NextAlarmCard(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const alarms = useAppStore((state) => state.alarms);
  const localeSettings = useAppStore((state) => state.localeSettings);
  const cardStyle = [styles.card, useIsLargeText() && styles.tallCard];
  const nextAlarm = presentNextAlarm(alarms, useNow(), localeSettings);

  if (nextAlarm === null) {
    return (
      <View style={[cardStyle, styles.emptyCard]}>
        {MORNING_SKY}
        <View style={styles.emptyText}>
          <AppText variant="heading" color="onSky" role="heading">
            No alarm set
          </AppText>
          <AppText variant="secondary" color="onSky">
            {alarms.length === 0
              ? 'Choose a time, and a mission to stop it.'
              : 'All your alarms are off.'}
          </AppText>
        </View>
        <Button
          label="Add alarm"
          icon="add"
          variant="primaryOnSky"
          onPress={() => navigation.navigate('AlarmEditor', { alarmId: null })}
        />
      </View>
    );
  }

  return (
    <PressableScale
      aria-label={`Next alarm: ${nextAlarm.day} at ${nextAlarm.time}, ${nextAlarm.mission}, ${nextAlarm.status}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Alarms' })}
      style={cardStyle}
    >
      {MORNING_SKY}
      <View>
        <AppText variant="overline" color="onSkyMuted">{`Next alarm · ${nextAlarm.day}`}</AppText>
        <ClockTime parts={nextAlarm.timeParts} variant="display" color="onSky" />
      </View>
      <View style={styles.footer}>
        <View style={styles.detail}>
          <MissionGlyph missionType={nextAlarm.alarm.missionType} size={20} color="onSky" />
          <AppText variant="secondaryStrong" color="onSky">
            {nextAlarm.mission}
          </AppText>
        </View>
        <View style={styles.detail}>
          {nextAlarm.alarm.refusalReason !== null && (
            <Icon name="warning" size={16} color="sunlight" />
          )}
          <AppText variant="secondary" color="onSky">
            {nextAlarm.status}
          </AppText>
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 200,
    justifyContent: 'space-between',
    gap: spacing.xxl,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  // Keeps large text clear of the bright horizon.
  tallCard: { minHeight: 320 },
  emptyCard: { alignItems: 'flex-start', paddingBottom: spacing.lg },
  emptyText: { alignSelf: 'stretch', gap: spacing.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
