import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { Toggle } from '~/components/Toggle';
import { PERMISSION_KINDS, type PermissionKind } from '~/domain/permission';
import { PERMISSION_DETAILS } from '~/features/permissions/permissionPresentation';
import { AppContextProvider } from '~/hooks/useAppContext';

import { usePolledDevice } from '../device/device';
import { applyInBackground } from '../device/deviceActions';

/** Daymark's page in the system Settings app. It opens on each `openSettings` call. */
export function FakeSystemSettings(): ReactElement | null {
  const device = usePolledDevice();
  const { openSettingsCount, statuses } = device.services.permissions;
  const [closeCount, setCloseCount] = useState(0);
  if (openSettingsCount === closeCount) return null;

  function setPermission(kind: PermissionKind, isGranted: boolean): void {
    applyInBackground(device, ({ permissions }) => {
      permissions.statuses[kind] = isGranted ? 'granted' : 'denied';
    });
  }

  return (
    <AppContextProvider value={device.context}>
      <View style={StyleSheet.absoluteFill}>
        <Screen
          title="Daymark"
          subtitle="Simulated iOS Settings"
          onBack={() => setCloseCount(openSettingsCount)}
        >
          <ListGroup>
            {PERMISSION_KINDS.map((kind) => (
              <ListRow
                key={kind}
                title={PERMISSION_DETAILS[kind].name}
                accessory={
                  <Toggle
                    label={PERMISSION_DETAILS[kind].name}
                    isOn={statuses[kind] === 'granted'}
                    onChange={(isOn) => setPermission(kind, isOn)}
                  />
                }
              />
            ))}
          </ListGroup>
        </Screen>
      </View>
    </AppContextProvider>
  );
}
