import { shallow } from 'zustand/vanilla/shallow';

import type { PermissionStatuses } from '~/domain/permission';
import type { Services } from '~/services/services';
import type { AppContext } from '~/state/appContext';

async function readPermissions({
  permissions,
  blockEnforcer,
}: Services): Promise<PermissionStatuses> {
  const [camera, motion, notifications, alarms] = await Promise.all([
    permissions.getStatus('camera'),
    permissions.getStatus('motion'),
    permissions.getStatus('notifications'),
    permissions.getStatus('alarms'),
  ]);
  return { camera, motion, notifications, alarms, screenTime: blockEnforcer.getPermission() };
}

/** Copies into the store the values that the user can change in the system Settings app. */
export async function refreshDeviceSettings({ services, store }: AppContext): Promise<void> {
  const localeSettings = services.locale.getSettings();
  if (!shallow(localeSettings, store.getState().localeSettings)) store.setState({ localeSettings });

  const permissions = await readPermissions(services);
  if (!shallow(permissions, store.getState().permissions)) store.setState({ permissions });
}
