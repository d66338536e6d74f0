import type { ReactNode } from 'react';

import { FailureView } from '~/components/FailureView';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';

const FAILURE_TEXT = {
  unreadable: {
    title: 'Can’t open your data',
    message:
      'Nothing was erased, and alarms that you already set still ring. Unlock your iPhone, check that it has free space, and try again.',
  },
  newerFormat: {
    title: 'Update Daymark',
    message:
      'Your data was saved by a newer version. It’s untouched, and will open once you update the app.',
  },
};

/** Renders `children` only once the stored data is loaded and its wake events are up to date. */
export function StorageGuard({ children }: { children: ReactNode }): ReactNode {
  const context = useAppContext();
  const storageStatus = useAppStore((state) => state.storageStatus);
  const hasReconciled = useAppStore((state) => state.hasReconciled);
  if (storageStatus === 'ready') return hasReconciled ? children : null;
  return <FailureView {...FAILURE_TEXT[storageStatus]} onRetry={() => reconcileState(context)} />;
}
