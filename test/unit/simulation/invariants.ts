import assert from 'node:assert/strict';

import { selectBalanceSeconds } from '~/features/blocker/blockerSelectors';
import { selectStreak } from '~/state/selectors';
import {
  getEventKey,
  isShieldExpected,
  MINUTE_MS,
  recountBalanceMinutes,
  recountStreak,
} from '~test/unit/referenceRules';

import { canDeriveRings, findOpenEscape, hasRung } from './model';

function assertUnique(keys, message) {
  assert.equal(new Set(keys).size, keys.length, message);
}

function checkStepErrors({ services }, { stepErrors }) {
  if (!services.alarmScheduler.isFailing) assert.ifError(stepErrors.alarms);
  if (!services.blockEnforcer.isFailing) assert.ifError(stepErrors.blocker);
  assert.ifError(stepErrors.windDown ?? stepErrors.permissions);
}

function checkScheduledAlarms({ services }, { alarms, stepErrors }) {
  if (stepErrors.alarms !== undefined) return;
  const describeAlarm = ({ id, time, weekdays }) => `${id} ${time} [${weekdays}]`;
  const shownAlarms = alarms.filter((alarm) => alarm.enabled && alarm.refusalReason === null);
  const systemAlarms = services.alarmScheduler.listPermittedEntries().map(({ alarm }) => alarm);
  assert.equal(
    systemAlarms.map(describeAlarm).sort().join(),
    shownAlarms.map(describeAlarm).sort().join(),
    'The system alarms differ from the alarms shown as scheduled',
  );
}

function checkUniqueEvents({ model }, { wakeEvents, nightEvents, escapeUses }) {
  if (wakeEvents !== model.previousState.wakeEvents) {
    assertUnique(wakeEvents.map(getEventKey), 'An occurrence has two wake events');
  }
  if (nightEvents !== model.previousState.nightEvents) {
    assertUnique(
      nightEvents.map(({ date }) => date),
      'A date has two night events',
    );
  }
  assertUnique(
    escapeUses.map(({ windowDate }) => windowDate),
    'A window has two escapes',
  );
}

function checkFinalOutcomes({ model }, state) {
  for (const key of ['wakeEvents', 'nightEvents']) {
    if (state[key] === model.previousState[key]) continue;
    const outcomeById = new Map(state[key].map(({ id, outcome }) => [id, outcome]));
    const changedEvent = model.previousState[key].find(
      ({ id, outcome }) => outcome !== 'pending' && outcomeById.get(id) !== outcome,
    );
    assert.ok(!changedEvent, `The outcome of ${changedEvent?.id} changed`);
  }
}

function checkSkips({ services, model }, { wakeEvents }) {
  if (!canDeriveRings(model) || services.alarmScheduler.isFailing) return;
  const falseSkip = wakeEvents.find(
    (event, index) =>
      event.outcome === 'skipped' &&
      model.previousState.wakeEvents[index]?.outcome !== 'skipped' &&
      !hasRung(model, event),
  );
  assert.ok(!falseSkip, `${falseSkip?.id} is skipped but never rang`);
}

function checkWakeTimeout({ services }, { wakeEvents }) {
  const cutoffMs = services.clock.getNow() - 60 * MINUTE_MS;
  const expiredEvent = wakeEvents.find(
    ({ outcome, scheduledAt }) => outcome === 'pending' && Date.parse(scheduledAt) <= cutoffMs,
  );
  assert.ok(!expiredEvent, `${expiredEvent?.id} is pending after 60 minutes`);
}

function checkMissions({ model }, { wakeEvents }) {
  if (!canDeriveRings(model)) return;
  const missingKey = model.recentRings
    .filter(({ elapsedMs }) => model.elapsedMs - elapsedMs < 60 * MINUTE_MS)
    .map(({ key }) => key)
    .find((key) => !wakeEvents.findLast((event) => getEventKey(event) === key));
  assert.ok(!missingKey, `${missingKey} rang but has no wake event`);
}

function checkShield({ services, model }, state) {
  const { blockEnforcer, clock } = services;
  const escape = findOpenEscape(model);
  if (state.stepErrors.blocker !== undefined || escape?.isInterrupted) return;
  const isExpected =
    blockEnforcer.getPermission() === 'granted' && isShieldExpected(state, escape, clock.getNow());
  assert.equal(blockEnforcer.isShieldActive(), isExpected, 'The shield differs from the rules');
}

function checkStreak({ model }, state) {
  if (state.wakeEvents === model.previousState.wakeEvents) return;
  const { current, best } = selectStreak(state);
  assert.deepEqual(
    { current, best },
    recountStreak(state.wakeEvents),
    'The streak differs from the recount',
  );
}

function checkBalance({ model }, state) {
  const minutes = selectBalanceSeconds(state) / 60;
  assert.equal(
    minutes,
    recountBalanceMinutes(state.earnLedger),
    'The balance differs from the ledger',
  );
  if (model.isUsageExact) {
    assert.equal(minutes, model.balanceMinutes, 'The balance differs from check-ins minus usage');
  }
}

export const INVARIANTS = [
  checkStepErrors,
  checkScheduledAlarms,
  checkUniqueEvents,
  checkFinalOutcomes,
  checkSkips,
  checkWakeTimeout,
  checkMissions,
  checkShield,
  checkStreak,
  checkBalance,
];
