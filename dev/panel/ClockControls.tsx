import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { PanelButton } from './PanelButton';
import { PanelSection } from './PanelSection';
import { usePolledDevice } from '../device/device';

const JUMP_MINUTES = { '+1 min': 1, '+10 min': 10, '+1 hour': 60, '+1 day': 1440 };

export function ClockControls(): ReactElement {
  const { clock } = usePolledDevice().services;
  return (
    <PanelSection title="Clock" status={format(clock.getNow(), 'EEE d MMM, HH:mm:ss')}>
      {Object.entries(JUMP_MINUTES).map(([label, minutes]) => (
        <PanelButton
          key={label}
          label={label}
          onPress={() => clock.jumpTo(addMinutes(clock.getNow(), minutes))}
        />
      ))}
    </PanelSection>
  );
}
