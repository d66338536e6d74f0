import { memoizeOne } from 'memoize-one';

import { createSessionMonitors } from '~/domain/blockPlan';
import { getBlockState } from '~/domain/blockState';
import { compactLedger, getCompactionCutoff } from '~/domain/earnLedger';
import {
  debitSession,
  getBackupSession,
  listValidReports,
  planNextSession,
} from '~/domain/usageSession';
import type { AppContext } from '~/state/appContext';

import { selectBalanceSeconds, selectBlockRecords } from '../blockerSelectors';
import { startMissingMonitors } from './reconcileMonitors';

const compactLedgerMemoized = memoizeOne(compactLedger);

function isSessionRequired({ services, store }: AppContext): boolean {
  const records = selectBlockRecords(store.getState());
  return getBlockState(records, services.clock.getNow()).kind === 'earnOpen';
}

export function compactStoredLedger({ services, store }: AppContext): void {
  const { earnLedger } = store.getState();
  const compactedLedger = compactLedgerMemoized(
    earnLedger,
    getCompactionCutoff(services.clock.getNow()),
  );
  if (compactedLedger !== earnLedger) store.setState({ earnLedger: compactedLedger });
}

export function debitUsage({ services, store }: AppContext): void {
  const { usageSession, earnLedger } = store.getState();
  if (usageSession === null) return;
  const { blockEnforcer, clock } = services;
  const validReports = [usageSession, getBackupSession(usageSession)].flatMap((session) =>
    listValidReports(session, blockEnforcer.listUsageReports(session.id), clock.getNow()),
  );
  const changes = debitSession(usageSession, validReports, earnLedger);
  if (changes !== null) store.setState(changes);
}

/** Ends the stored session if it has no balance to count, or if its monitor is gone. */
export function endObsoleteSession(context: AppContext): void {
  const { usageSession } = context.store.getState();
  if (usageSession === null) return;
  const isMonitored = context.services.blockEnforcer.listMonitorIds().includes(usageSession.id);
  if (!isMonitored || !isSessionRequired(context)) context.store.setState({ usageSession: null });
}

/**
 * Starts a new session if the stored one does not count the balance. The stored session keeps
 * counting until the new monitors run, so a failure leaves no usage uncounted.
 */
export async function renewSession(context: AppContext): Promise<void> {
  if (!isSessionRequired(context)) return;
  const { services, store } = context;
  const state = store.getState();
  const reports = state.usageSession
    ? services.blockEnforcer.listUsageReports(state.usageSession.id)
    : [];
  const plannedSession = planNextSession(
    state.usageSession,
    reports,
    selectBalanceSeconds(state),
    services.clock.getNow(),
  );
  if (plannedSession === null) return;

  const usageSession = { ...plannedSession, id: services.createId() };
  await startMissingMonitors(services.blockEnforcer, createSessionMonitors(usageSession));
  debitUsage(context);
  // After a timeout the queue starts its next task, which can have replaced the session by now.
  const isSuperseded = store.getState().usageSession?.id !== state.usageSession?.id;
  if (!isSuperseded && isSessionRequired(context)) store.setState({ usageSession });
}
