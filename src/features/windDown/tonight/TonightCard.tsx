import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { ClockTime } from '~/components/ClockTime';
import { Icon, type IconName } from '~/components/Icon';
import { Sky } from '~/components/Sky';
import { spacing } from '~/theme/tokens';

import { TonightActions } from './TonightActions';
import type { TonightPhase, TonightPresentation } from './tonightPresentation';

const PHASE_ICONS: Record<TonightPhase, IconName> = {
  upcoming: 'time-outline',
  open: 'time-outline',
  inProgress: 'hourglass-outline',
  done: 'checkmark-circle',
};

export function TonightCard({ tonight }: { tonight: TonightPresentation }): ReactElement {
  const { day, phase, status, time, timeParts } = tonight;
  return (
    <Card style={styles.card}>
      <Sky dayPhase="night" horizonY={0.6} celestialBody={{ x: 0.85, y: 0.2, radius: 20 }} />
      <View accessible aria-label={`${day} at ${time}. ${status}`}>
        <AppText variant="overline" color="onSkyMuted">
          {phase === 'inProgress' ? `${day} · In progress` : day}
        </AppText>
        {phase === 'done' ? (
          <AppText variant="displaySmall" color="onSky" style={styles.doneTitle}>
            Sleep well
          </AppText>
        ) : (
          <ClockTime parts={timeParts} variant="display" color="onSky" />
        )}
        <View style={styles.status}>
          <Icon name={PHASE_ICONS[phase]} size={18} color="onSky" />
          <AppText variant="secondaryStrong" color="onSky">
            {status}
          </AppText>
        </View>
      </View>
      <TonightActions tonight={tonight} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 * spacing.xxl, padding: spacing.lg, overflow: 'hidden' },
  doneTitle: { paddingVertical: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
