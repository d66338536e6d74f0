import type { ReactElement } from 'react';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { HorizonLayout } from '~/components/HorizonLayout';
import { ResultHeadline } from '~/components/ResultHeadline';
import { toWholeMinutes } from '~/domain/time';

import { formatCreditOutcome } from './earnPresentation';
import { useBlockStatus } from '../useBlockStatus';

interface CheckInCreditProps {
  creditSeconds: number;
  onClose: () => void;
}

export function CheckInCredit({ creditSeconds, onClose }: CheckInCreditProps): ReactElement {
  const status = useBlockStatus();
  const creditMinutes = toWholeMinutes(creditSeconds);
  return (
    <HorizonLayout
      dayPhase="day"
      celestialBody={{ x: 0.5, y: 0.72, radius: 52, isRising: true }}
      skyContent={
        <ResultHeadline
          title="You earned it"
          value={`+${creditMinutes}`}
          unit={creditMinutes === 1 ? 'minute' : 'minutes'}
        />
      }
    >
      <AppText color="onSky" isCentered>
        {formatCreditOutcome(status)}
      </AppText>
      <Button label="Done" variant="primaryOnSky" onPress={onClose} />
    </HorizonLayout>
  );
}
