import { DEFAULT_DATA } from '~/state/storageCatalog';
import { getEventKey, MINUTE_MS, recountBalanceMinutes } from '~test/unit/referenceRules';

/** Creates the record of the actual events, which the invariants compare with the app's state. */
export function createModel() {
  return {
    /** Real time since the start. No clock change or reboot affects it. */
    elapsedMs: 0,
    rungOccurrenceKeys: new Set(),
    firedOneTimeAlarmIds: new Set(),
    /**
     * The system's rings since the last reconciliation, unless a later event hid them from the app.
     */
    recentRings: [],
    /** The state at the last reconciliation, and at the last one whose writes succeeded. */
    previousState: DEFAULT_DATA,
    savedState: DEFAULT_DATA,
    /**
     * Time zone changes, clock changes and reboots since `savedState`. A second can hide the first.
     */
    timeChangeCount: 0,
    /** True if the process ended with unsaved changes since `savedState`. */
    hasLostWrites: false,
    balanceMinutes: 0,
    /** False from a fault that affects usage reports until Screen Time counts from 0 again. */
    isUsageExact: true,
    lastEscape: null,
  };
}

export function findOpenEscape({ lastEscape, elapsedMs }) {
  const isOpen = lastEscape !== null && elapsedMs < lastEscape.elapsedMs + 10 * MINUTE_MS;
  return isOpen ? lastEscape : null;
}

/**
 * Returns false if the stored records and the clocks no longer show which occurrences have passed.
 */
export function canDeriveRings({ hasLostWrites, timeChangeCount }) {
  return !hasLostWrites && timeChangeCount <= 1;
}

/** A one-time alarm has one occurrence, so it matches also if a time zone change moved its date. */
export function hasRung(model, event) {
  const alarm = model.previousState.alarms.find(({ id }) => id === event.alarmId);
  return (
    model.rungOccurrenceKeys.has(getEventKey(event)) ||
    model.firedOneTimeAlarmIds.has(alarm?.systemAlarmId)
  );
}

/** A pending event rings in the app, or through a retry alarm that fires within 30 seconds. */
function recordPendingRings({ services, model }, state) {
  const { alarmScheduler, clock } = services;
  const isRetryImminent = alarmScheduler.retryAlarm?.fireAt - clock.getNow() <= MINUTE_MS / 2;
  const canRing = state.foregroundedAt !== null || isRetryImminent || alarmScheduler.isFailing;
  state.wakeEvents
    .filter((event) => event.outcome === 'pending' && (canRing || hasRung(model, event)))
    .forEach((event) => model.rungOccurrenceKeys.add(getEventKey(event)));
}

function resynchronizeBalance({ services, model, hasBlockerFault }, { earnLedger, usageSession }) {
  const isSessionNew =
    usageSession?.faultCount === 0 &&
    Date.parse(usageSession.startedAt) === services.clock.getNow().getTime() &&
    usageSession.id !== model.previousState.usageSession?.id;
  model.balanceMinutes = recountBalanceMinutes(earnLedger);
  model.isUsageExact = !hasBlockerFault && (usageSession === null || isSessionNew);
}

export function recordReconciliation(simulation, state) {
  const { model } = simulation;
  recordPendingRings(simulation, state);
  if (!model.isUsageExact) resynchronizeBalance(simulation, state);
  model.previousState = state;
  model.recentRings = [];
  if (!state.hasUnsavedChanges) {
    Object.assign(model, { savedState: state, timeChangeCount: 0, hasLostWrites: false });
  }
}

/** The process ended with changes that storage had refused. */
export function recordLostWrites(model) {
  Object.assign(model, {
    previousState: model.savedState,
    hasLostWrites: true,
    isUsageExact: false,
  });
  markEscapeInterrupted(model);
}

/** An interrupted escape may end before its 10 minutes. It must still not last longer. */
export function markEscapeInterrupted({ lastEscape }) {
  if (lastEscape !== null) lastEscape.isInterrupted = true;
}

export function recordRing(model, ring) {
  model.rungOccurrenceKeys.add(ring.key);
  // While the scheduler fails, the system still rings alarms that were edited or deleted.
  const isCurrent = model.previousState.alarms.some(
    ({ systemAlarmId }) => systemAlarmId === ring.systemAlarmId,
  );
  if (isCurrent) model.recentRings.push(ring);
}

export function recordTimeChange(model) {
  model.timeChangeCount += 1;
  model.recentRings = [];
}

export function recordErase(model) {
  Object.assign(model, { previousState: DEFAULT_DATA, balanceMinutes: 0 });
  markEscapeInterrupted(model);
}
