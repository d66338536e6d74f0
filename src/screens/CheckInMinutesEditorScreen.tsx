import type { ReactElement } from 'react';

import { FormSheet } from '~/components/FormSheet';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionLabel } from '~/components/SectionLabel';
import { Stepper } from '~/components/Stepper';
import { MAX_MINUTES_PER_CHECK_IN, MIN_MINUTES_PER_CHECK_IN } from '~/domain/blockConfig';
import { CHECK_IN_REP_TARGET, MAX_BALANCE_MINUTES } from '~/domain/earnLedger';
import { useCheckInMinutesEditor } from '~/features/blocker/earn/useCheckInMinutesEditor';
import type { RootScreenProps } from '~/navigation/routeTypes';

export function CheckInMinutesEditorScreen({
  navigation,
}: RootScreenProps<'CheckInMinutesEditor'>): ReactElement {
  const { text, error, setText, submitMinutes } = useCheckInMinutesEditor();

  return (
    <FormSheet title="Per check-in" onCancel={navigation.goBack} onSave={submitMinutes}>
      <Stepper
        label="Minutes per check-in"
        unit="minutes"
        min={MIN_MINUTES_PER_CHECK_IN}
        max={MAX_MINUTES_PER_CHECK_IN}
        step={5}
        text={text}
        error={error}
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
