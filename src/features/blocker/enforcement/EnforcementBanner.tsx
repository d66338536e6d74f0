import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { enablePermissions } from '~/features/permissions/requestPermissions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';
import type { AppState } from '~/state/appStore';

import { selectEnforcement } from '../blockerSelectors';

function selectPermissionMessage({ permissions, stepErrors }: AppState): string {
  if (stepErrors.permissions !== undefined) {
    return 'iOS didn’t grant Screen Time access. Check that this iPhone has a passcode, then try again.';
  }
  return permissions?.screenTime === 'undetermined'
    ? 'Daymark needs Screen Time access to shield apps. It never learns which ones you choose.'
    : 'Screen Time access is off. Your settings are saved, and apply once you allow it.';
}

/** Shows why the stored settings are not enforced, with the recovery action. */
export function EnforcementBanner(): ReactElement | null {
  const context = useAppContext();
  const enforcement = useAppStore(selectEnforcement);
  const permissionMessage = useAppStore(selectPermissionMessage);

  if (enforcement === 'enforced') return null;
  return enforcement === 'failed' ? (
    <Banner
      title="Couldn’t update the blocker"
      message="Everything is saved, and Daymark tries again each time you open it. If this continues, choose your apps again."
      action={{ label: 'Try again', onPress: () => reconcileState(context) }}
    />
  ) : (
    <Banner
      title="Not enforced"
      message={permissionMessage}
      action={{
        label: 'Allow Screen Time',
        onPress: () => enablePermissions(context, ['screenTime']),
      }}
    />
  );
}
