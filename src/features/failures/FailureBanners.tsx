import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { formatCount } from '~/domain/text';
import { AlarmIssueBanners } from '~/features/alarms/AlarmIssueBanners';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';
import type { ReconcileStep } from '~/state/appStore';

import { UnsavedChangesBanner } from './UnsavedChangesBanner';

const STEP_FAILURES: { step: ReconcileStep; title: string }[] = [
  { step: 'alarms', title: 'Couldn’t check your alarms' },
  { step: 'blocker', title: 'Couldn’t update the blocker' },
  { step: 'windDown', title: 'Couldn’t set the wind-down reminder' },
  { step: 'permissions', title: 'Couldn’t check permissions' },
];

/**
 * One banner per current storage, scheduling or reconciliation failure. Shown on Home and Settings.
 */
export function FailureBanners(): ReactElement {
  const context = useAppContext();
  const alarms = useAppStore((state) => state.alarms);
  const stepErrors = useAppStore((state) => state.stepErrors);
  const unreportedCount = useAppStore(
    (state) => state.quarantine.length - state.reportedQuarantineCount,
  );
  const retryAction = { label: 'Try again', onPress: () => reconcileState(context) };

  function dismissQuarantineNotice(): void {
    context.store.setState(({ quarantine }) => ({ reportedQuarantineCount: quarantine.length }));
  }

  return (
    <>
      <UnsavedChangesBanner />
      {unreportedCount > 0 && (
        <Banner
          title={`${formatCount(unreportedCount, 'saved item')} couldn’t be read`}
          message="Everything else opened normally. Check that your alarms and settings are as you left them."
          action={{ label: 'Dismiss', onPress: dismissQuarantineNotice }}
        />
      )}
      <AlarmIssueBanners alarms={alarms} />
      {STEP_FAILURES.filter(({ step }) => stepErrors[step] !== undefined).map(({ step, title }) => (
        <Banner
          key={step}
          title={title}
          message="iOS didn’t respond as expected. Daymark tries again each time you open it."
          action={retryAction}
        />
      ))}
    </>
  );
}
