import { type BlockConfig, blockConfigSchema } from '~/domain/blockConfig';
import { getActiveBlockWindow } from '~/domain/blockWindow';
import type { LedgerEntry } from '~/domain/earnLedger';
import { ESCAPE_MINUTES } from '~/domain/escapeUse';
import { toDateTime } from '~/domain/time';
import { formatClockTime } from '~/domain/timeFormat';
import { reconcileState } from '~/features/reconcile/reconcileState';
import type { AppContext } from '~/state/appContext';

import { selectCreditSeconds } from './blockerSelectors';

/** Returns true if the stored settings, with `changes` applied, enforce a window at this moment. */
export function isWindowEnforced(
  { services, store }: AppContext,
  changes: Partial<BlockConfig> = {},
): boolean {
  const config = { ...store.getState().blockConfig, ...changes };
  return (
    config.selectionToken !== null &&
    services.blockEnforcer.getPermission() === 'granted' &&
    getActiveBlockWindow(config, services.clock.getNow()) !== null
  );
}

/**
 * Asks for confirmation if `changes` would lock the settings at once. Resolves to true otherwise.
 */
export async function confirmBlockChanges(
  context: AppContext,
  changes: Partial<BlockConfig>,
): Promise<boolean> {
  if (isWindowEnforced(context) || !isWindowEnforced(context, changes)) return true;
  const { blockConfig, localeSettings } = context.store.getState();
  const endTime = formatClockTime(
    changes.windowEnd ?? blockConfig.windowEnd,
    localeSettings.is24HourClock,
  );
  return context.services.confirmDialog.requestConfirmation({
    title: 'Start blocking now?',
    message: `Your apps and these settings lock until ${endTime}. The escape hatch opens the apps once, for ${ESCAPE_MINUTES} minutes.`,
    confirmLabel: 'Block now',
    cancelLabel: 'Cancel',
    isDestructive: false,
  });
}

/**
 * Stores `changes` and starts enforcing them. Returns false, and stores nothing, while a window is
 * enforced. Throws if the resulting settings are invalid.
 */
export function saveBlockConfig(context: AppContext, changes: Partial<BlockConfig>): boolean {
  if (isWindowEnforced(context)) return false;
  const blockConfig = blockConfigSchema.parse({
    ...context.store.getState().blockConfig,
    ...changes,
  });
  context.store.setState({ blockConfig });
  void reconcileState(context);
  return true;
}

/** Stores the credit of one check-in before any native call, and returns it in seconds. */
export function completeCheckIn(context: AppContext): number {
  const { services, store } = context;
  const credit: LedgerEntry = {
    id: services.createId(),
    at: toDateTime(services.clock.getNow()),
    deltaSeconds: selectCreditSeconds(store.getState()),
    source: 'checkIn',
  };
  if (credit.deltaSeconds > 0) {
    store.setState(({ earnLedger }) => ({ earnLedger: [...earnLedger, credit] }));
    void reconcileState(context);
  }
  return credit.deltaSeconds;
}
