import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { useAppStore } from '~/hooks/useAppStore';
import type { AppState } from '~/state/appStore';

function selectHasEraseFailed({
  isErasePending,
  hasUnsavedChanges,
  stepErrors,
}: AppState): boolean {
  const hasStepError = Object.values(stepErrors).some((message) => message !== undefined);
  return isErasePending && (hasUnsavedChanges || hasStepError);
}

/** Shown above FailureBanners, which names the cause and offers the retry. */
export function EraseFailureBanner(): ReactElement | null {
  const hasEraseFailed = useAppStore(selectHasEraseFailed);
  if (!hasEraseFailed) return null;
  return (
    <Banner
      tone="error"
      title="Erase all hasn’t finished"
      message="Some data, alarms or shields may remain until the problem below is fixed."
    />
  );
}
