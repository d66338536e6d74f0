import type { BlockMonitor } from '~/domain/blockMonitor';
import type { BlockEnforcer } from '~/services/blockEnforcer';

export async function startMissingMonitors(
  blockEnforcer: BlockEnforcer,
  expectedMonitors: readonly BlockMonitor[],
): Promise<void> {
  const monitorIds = blockEnforcer.listMonitorIds();
  for (const monitor of expectedMonitors) {
    if (!monitorIds.includes(monitor.id)) await blockEnforcer.startMonitor(monitor);
  }
}

export async function stopUnexpectedMonitors(
  blockEnforcer: BlockEnforcer,
  expectedMonitors: readonly BlockMonitor[],
): Promise<void> {
  for (const monitorId of blockEnforcer.listMonitorIds()) {
    if (!expectedMonitors.some(({ id }) => id === monitorId)) {
      await blockEnforcer.stopMonitor(monitorId);
    }
  }
}
