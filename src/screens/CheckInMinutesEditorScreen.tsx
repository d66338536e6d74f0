import { type ReactElement, useState } from 'react';

import { FormSheet } from '~/components/FormSheet';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionLabel } from '~/components/SectionLabel';
import { Stepper } from '~/components/Stepper';
import {
  MAX_MINUTES_PER_CHECK_IN,
  MIN_MINUTES_PER_CHECK_IN,
  minutesPerCheckInSchema,
} from '~/domain/blockConfig';
import { CHECK_IN_REP_TARGET, MAX_BALANCE_MINUTES } from '~/domain/earnLedger';
import { parseWholeNumber } from '~/domain/text';
import { saveBlockConfig } from '~/features/blocker/blockerActions';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';
import { useDiscardConfirmation } from '~/hooks/useDiscardConfirmation';
import type { RootScreenProps } from '~/navigation/routeTypes';

const RANGE_ERROR = `Choose ${MIN_MINUTES_PER_CHECK_IN} to ${MAX_MINUTES_PER_CHECK_IN} minutes.`;

export function CheckInMinutesEditorScreen({
  navigation,
}: RootScreenProps<'CheckInMinutesEditor'>): ReactElement {
  const context = useAppContext();
  const savedMinutes = useAppStore((state) => state.blockConfig.minutesPerCheckIn);
  const [text, setText] = useState(String(savedMinutes));
  const minutes = minutesPerCheckInSchema.safeParse(parseWholeNumber(text));
  const saveAndClose = useDiscardConfirmation(minutes.data !== savedMinutes);

  function submitMinutes(): void {
    context.services.haptics.playFeedback(minutes.success ? 'success' : 'warning');
    if (minutes.success) {
      saveAndClose(() => saveBlockConfig(context, { minutesPerCheckIn: minutes.data }));
    }
  }

  return (
    <FormSheet title="Per check-in" onCancel={navigation.goBack} onSave={submitMinutes}>
      <Stepper
        label="Minutes per check-in"
        unit="minutes"
        min={MIN_MINUTES_PER_CHECK_IN}
        max={MAX_MINUTES_PER_CHECK_IN}
        step={5}
        text={text}
        error={minutes.success ? null : RANGE_ERROR}
        onChangeText={setText}
      />
      <SectionLabel>How Earn works</SectionLabel>
      <ListGroup>
        <ListRow
          icon="walk"
          title="Check in"
          subtitle={`Do ${CHECK_IN_REP_TARGET} reps, or photograph a glass of water.`}
        />
        <ListRow
          icon="hourglass"
          title="Spend it when you like"
          subtitle={`Unused minutes keep, up to ${MAX_BALANCE_MINUTES}.`}
        />
        <ListRow
          icon="shield"
          title="The shield returns at zero"
          subtitle="Even with Daymark closed."
        />
      </ListGroup>
    </FormSheet>
  );
}
