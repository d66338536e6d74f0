import { useNavigation } from '@react-navigation/native';
import { addMinutes } from 'date-fns/addMinutes';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Badge } from '~/components/Badge';
import { Button } from '~/components/Button';
import { HorizonLayout } from '~/components/HorizonLayout';
import { AlarmIssueBanners } from '~/features/alarms/AlarmIssueBanners';
import { presentNextAlarm } from '~/features/alarms/alarmPresentation';
import { NotificationDeliveryNotice } from '~/features/alarms/NotificationDeliveryNotice';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useAppStore } from '~/hooks/useAppStore';
import { useNow } from '~/hooks/useNow';
import type { RootNavigation } from '~/navigation/routeTypes';
import { spacing } from '~/theme/tokens';

import { formatRunOutcome, presentSleep } from './goodNightPresentation';
import { ResearchNote } from '../ResearchNote';
import type { RunResult } from './runActions';

/** The device is usually locked on this view, which must not be shown at the next unlock. */
const CLOSE_TIMEOUT_MINUTES = 60;

export function GoodNightView({ nightDate, completedAt }: RunResult): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const alarms = useAppStore((state) => state.alarms);
  const localeSettings = useAppStore((state) => state.localeSettings);
  const nextAlarm = presentNextAlarm(alarms, now, localeSettings);
  const sleep = presentSleep(alarms, now);
  const outcome = formatRunOutcome(nightDate);
  useAnnouncement(`Good night. ${outcome}`);

  const hasTimedOut = now >= addMinutes(completedAt, CLOSE_TIMEOUT_MINUTES);
  useEffect(() => {
    if (hasTimedOut) navigation.goBack();
  }, [hasTimedOut, navigation]);

  return (
    <HorizonLayout
      dayPhase="night"
      celestialBody={{ x: 0.5, y: 0.74, radius: 32, isRising: true }}
      skyContent={
        <View style={styles.headline}>
          <AppText variant="title" role="heading" isCentered>
            Good night
          </AppText>
          <Badge
            label={outcome}
            tone="night"
            icon={nightDate === null ? 'school' : 'checkmark-circle'}
          />
          <View accessible style={styles.sleep}>
            {sleep.duration !== null && (
              <AppText variant="displaySmall" isCentered>
                {sleep.duration}
              </AppText>
            )}
            <AppText color="onSkyMuted" isCentered>
              {sleep.caption}
            </AppText>
          </View>
        </View>
      }
    >
      <View style={styles.details}>
        {nextAlarm !== null && (
          <>
            <View accessible style={styles.alarm}>
              <AppText
                variant="overline"
                color="morning"
                isCentered
              >{`Next alarm · ${nextAlarm.day}`}</AppText>
              <AppText
                variant="cardTitle"
                isCentered
              >{`${nextAlarm.time} · ${nextAlarm.mission}`}</AppText>
            </View>
            <AlarmIssueBanners alarms={[nextAlarm.alarm]} />
            <NotificationDeliveryNotice />
          </>
        )}
        {sleep.alarmStatus === 'scheduled' && <ResearchNote sourceId="watson-2015" isCentered />}
        {sleep.alarmStatus === 'missing' && (
          <Button
            label="Add alarm"
            icon="add"
            variant="primaryOnSky"
            onPress={() => navigation.navigate('AlarmEditor', { alarmId: null })}
          />
        )}
        <Button label="Done" variant="secondaryOnSky" onPress={navigation.goBack} />
      </View>
    </HorizonLayout>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl },
  sleep: { marginTop: spacing.xs },
  details: { gap: spacing.sm },
  alarm: { gap: spacing.xxs },
});
