import { buildPermissionStatuses } from '~test/fakes/fakePermissions';

import { leaveApp, openApp } from './lifecycleHandlers';

function startBlockerFault(simulation) {
  simulation.hasBlockerFault = true;
  simulation.model.isUsageExact = false;
}

export const faultHandlers = {
  async revokePermissions(simulation, { kinds }) {
    await leaveApp(simulation);
    for (const kind of kinds) simulation.services.permissions.statuses[kind] = 'denied';
    simulation.model.recentRings = [];
    if (kinds.includes('screenTime')) startBlockerFault(simulation);
  },
  failWrites({ services }) {
    services.storage.isWritable = false;
  },
  refuseScheduling({ services }, { reason }) {
    services.alarmScheduler.refusalReason = reason;
  },
  failScheduler({ services }) {
    services.alarmScheduler.isFailing = true;
  },
  failEnforcer(simulation) {
    simulation.services.blockEnforcer.isFailing = true;
    startBlockerFault(simulation);
  },
  /** Loses only weekly alarms: a lost one-time alarm is indistinguishable from one that fired. */
  async loseSystemAlarms(simulation) {
    const { entries } = simulation.services.alarmScheduler;
    await leaveApp(simulation);
    for (const { alarm } of entries.values()) {
      if (alarm.weekdays.length > 0) entries.delete(alarm.id);
    }
    simulation.model.recentRings = [];
  },
  loseMonitors({ services, model }) {
    services.blockEnforcer.dropMonitors();
    model.isUsageExact = false;
  },
  setCallbackDelivery(simulation, { delivery }) {
    simulation.services.blockEnforcer.setCallbackDelivery(delivery);
    if (delivery === 'lost') startBlockerFault(simulation);
  },
  fireThresholdsEarly({ services, model }) {
    services.blockEnforcer.fireThresholdsEarly();
    model.isUsageExact = false;
  },
  /** The user sees the faults in the app, resolves them outside it, and returns. */
  async clearFaults(simulation) {
    const { alarmScheduler, blockEnforcer, permissions, storage } = simulation.services;
    await openApp(simulation);
    await leaveApp(simulation);
    permissions.statuses = buildPermissionStatuses('granted');
    storage.isWritable = true;
    alarmScheduler.refusalReason = null;
    alarmScheduler.isFailing = false;
    blockEnforcer.isFailing = false;
    blockEnforcer.setCallbackDelivery('once');
    simulation.hasBlockerFault = false;
    await openApp(simulation);
  },
};
