import { getBlockPlan } from '~/domain/blockPlan';
import { getBlockState } from '~/domain/blockState';
import { type EscapeUse, findReasonIssue } from '~/domain/escapeUse';
import { normalizeText } from '~/domain/text';
import { toDateTime, toLocalDate } from '~/domain/time';
import { readCheckpoint } from '~/features/reconcile/readCheckpoint';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { runStep } from '~/features/reconcile/runStep';
import type { AppContext } from '~/state/appContext';

import { isWindowEnforced } from '../blockerActions';
import { selectBlockRecords } from '../blockerSelectors';
import { startMissingMonitors } from '../enforcement/reconcileMonitors';

/** ESCAPE_MINUTES includes the time that the monitors take to start, so a slower start fails. */
const MONITOR_START_TIMEOUT_MS = 10_000;

export type EscapeResult = 'opened' | 'refused' | 'failed';

async function attemptEscape(context: AppContext, reason: string): Promise<EscapeResult> {
  const { services, store } = context;
  const { blockEnforcer, clock } = services;
  const now = clock.getNow();
  const records = selectBlockRecords(store.getState());
  const state = getBlockState(records, now);
  if (state.kind !== 'windowActive' || state.escapeUse !== null) return 'refused';
  if (!isWindowEnforced(context) || findReasonIssue(reason) !== null) return 'refused';

  const escapeUse: EscapeUse = {
    id: services.createId(),
    windowDate: toLocalDate(state.window.start),
    at: toDateTime(now),
    reason: normalizeText(reason),
    timerStart: readCheckpoint(clock),
  };
  const escapeUses = [...records.escapeUses, escapeUse];
  const deadlineMs = clock.getMonotonicMs() + MONITOR_START_TIMEOUT_MS;
  await startMissingMonitors(
    blockEnforcer,
    getBlockPlan({ ...records, escapeUses }, null, now).monitors,
  );
  if (clock.getMonotonicMs() >= deadlineMs) return 'failed';
  // The window can end, or be erased, during each native call.
  if (!isWindowEnforced(context)) return 'refused';

  await blockEnforcer.unshield();
  if (blockEnforcer.isShieldActive()) return 'failed';
  if (!isWindowEnforced(context)) return 'refused';
  store.setState({ escapeUses: [...store.getState().escapeUses, escapeUse] });
  return 'opened';
}

/**
 * Opens the apps for ESCAPE_MINUTES, once per window. The use is stored only after the shield has
 * lifted, so after `failed` the hatch is still available. Never rejects.
 */
export async function openEscapeHatch(context: AppContext, reason: string): Promise<EscapeResult> {
  let result: EscapeResult = 'failed';
  await runStep(context, 'blocker', async () => {
    result = await attemptEscape(context, reason);
  });
  // Stops the window monitor that the escape replaced, or the monitors of a failed attempt.
  void reconcileState(context);
  return result;
}
