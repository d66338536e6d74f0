import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Banner } from '~/components/Banner';
import { Button } from '~/components/Button';
import { ListGroup } from '~/components/ListGroup';
import { toLocalDate, toWholeMinutes } from '~/domain/time';
import { useAppStore } from '~/hooks/useAppStore';
import type { RootNavigation } from '~/navigation/routeTypes';
import { spacing } from '~/theme/tokens';

import { selectCreditSeconds } from '../blockerSelectors';
import { BlockStatusCard } from '../BlockStatusCard';
import { CheckInMinutesRow } from './CheckInMinutesRow';
import { formatTodayTotals, isCountingByWallClock } from './earnPresentation';
import type { BlockerSectionProps } from '../blockerSectionProps';
import { ChooseAppsRow } from '../selection/ChooseAppsRow';

export function EarnSection({ status, onChooseApps }: BlockerSectionProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const earnLedger = useAppStore((state) => state.earnLedger);
  const creditMinutes = toWholeMinutes(useAppStore(selectCreditSeconds));
  return (
    <>
      {isCountingByWallClock(status) && (
        <Banner
          icon="time"
          title="Counting by the clock"
          message="iOS is misreporting app use, so these minutes run down even while your apps are closed. Your next check-in resets this."
        />
      )}
      <BlockStatusCard status={status}>
        <Button
          label={creditMinutes > 0 ? `Check in for ${creditMinutes} min` : 'Balance is full'}
          isDisabled={creditMinutes === 0}
          onPress={() => navigation.navigate('CheckIn')}
        />
      </BlockStatusCard>
      <ListGroup>
        <ChooseAppsRow onPress={onChooseApps} />
        <CheckInMinutesRow />
      </ListGroup>
      <AppText variant="footnote" color="textMuted" style={styles.totals}>
        {formatTodayTotals(earnLedger, toLocalDate(status.now))}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.md },
});
