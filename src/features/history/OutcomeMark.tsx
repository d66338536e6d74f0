import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { tones } from '~/theme/colors';
import { radii } from '~/theme/tokens';
import { useTheme } from '~/theme/useTheme';

import type { OutcomeStatus } from './dayPresentation';
import { getOutcomeTone, type OutcomePhase } from './getOutcomeTone';

export const OUTCOME_MARK_SIZE = 28;

const STATUS_ICONS: Record<OutcomeStatus, IconName> = {
  completed: 'checkmark',
  failed: 'close',
  none: 'remove',
};

interface OutcomeMarkProps {
  dayPhase: OutcomePhase;
  status: OutcomeStatus;
}

export function OutcomeMark({ dayPhase, status }: OutcomeMarkProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = tones[getOutcomeTone(dayPhase, status)];
  return (
    <View style={[styles.mark, { backgroundColor: colors[fill] }]}>
      <Icon name={STATUS_ICONS[status]} size={16} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: OUTCOME_MARK_SIZE,
    height: OUTCOME_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
});
