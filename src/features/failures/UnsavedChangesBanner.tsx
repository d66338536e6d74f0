import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';

/** Shown on every screen from which the user saves, for as long as a write is failing. */
export function UnsavedChangesBanner(): ReactElement | null {
  const context = useAppContext();
  const hasUnsavedChanges = useAppStore((state) => state.hasUnsavedChanges);
  if (!hasUnsavedChanges) return null;
  return (
    <Banner
      tone="error"
      title="Changes not saved"
      message="Your iPhone may be out of space. Free some up before you close Daymark, or your latest changes will be lost."
      action={{ label: 'Try again', onPress: () => reconcileState(context) }}
    />
  );
}
