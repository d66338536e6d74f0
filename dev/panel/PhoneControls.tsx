import type { ReactElement } from 'react';
import { PERMISSION_KINDS, type PermissionStatus } from '~/domain/permission';
import { PERMISSION_DETAILS } from '~/features/permissions/permissionPresentation';
import type { ColorScheme } from '~/theme/colors';
import { useTheme } from '~/theme/useTheme';

import { PanelChoice } from './PanelChoice';
import { usePolledDevice } from '../device/device';
import { applyInBackground } from '../device/deviceActions';

const STATUSES: Record<string, PermissionStatus> = {
  'Not asked': 'undetermined',
  Allowed: 'granted',
  Denied: 'denied',
  Missing: 'unavailable',
};
const COLOR_SCHEMES: Record<string, ColorScheme> = { Light: 'light', Dark: 'dark' };

export function PhoneControls({
  onChangeColorScheme,
}: {
  onChangeColorScheme: (colorScheme: ColorScheme) => void;
}): ReactElement {
  const device = usePolledDevice();
  const { locale, permissions, soundPlayer, storage } = device.services;

  function updateFake<Fake extends object>(fake: Fake, changes: Partial<Fake>): void {
    applyInBackground(device, () => Object.assign(fake, changes));
  }

  return (
    <>
      {PERMISSION_KINDS.map((kind) => (
        <PanelChoice
          key={kind}
          title={PERMISSION_DETAILS[kind].name}
          options={STATUSES}
          value={permissions.statuses[kind]}
          onChange={(status) => updateFake(permissions.statuses, { [kind]: status })}
        />
      ))}
      <PanelChoice
        title="Appearance"
        options={COLOR_SCHEMES}
        value={useTheme().colorScheme}
        onChange={onChangeColorScheme}
      />
      <PanelChoice
        title="Time format"
        options={{ '12-hour': false, '24-hour': true }}
        value={locale.settings.is24HourClock}
        onChange={(is24HourClock) => updateFake(locale.settings, { is24HourClock })}
      />
      <PanelChoice
        title="Week starts on"
        options={{ Monday: 1, Sunday: 0 }}
        value={locale.settings.firstWeekday}
        onChange={(firstWeekday) => updateFake(locale.settings, { firstWeekday })}
      />
      <PanelChoice
        title="Volume"
        options={{ Up: 0.8, Down: 0 }}
        value={soundPlayer.outputVolume}
        onChange={(outputVolume) => updateFake(soundPlayer, { outputVolume })}
      />
      <PanelChoice
        title="Storage"
        options={{ Free: true, Full: false }}
        value={storage.isWritable}
        onChange={(isWritable) => updateFake(storage, { isWritable })}
      />
    </>
  );
}
