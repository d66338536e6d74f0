import type { BlockEnforcer } from '~/services/blockEnforcer';
import type { Clock } from '~/services/clock';

import { createEmitter } from './emitter';
import type { FakePermissions } from './fakePermissions';

export interface FakeBlockEnforcer extends BlockEnforcer {
  selectionToken: string | null;
  isShieldActive(): boolean;
}

export function createFakeBlockEnforcer(
  _clock: Clock,
  permissions: FakePermissions,
): FakeBlockEnforcer {
  const usageEmitter = createEmitter();
  let isShieldActive = false;
  const enforcer: FakeBlockEnforcer = {
    selectionToken: null,
    isShieldActive: () => isShieldActive,
    getPermission: () => permissions.statuses.screenTime,
    requestPermission: () => permissions.request('screenTime'),
    async applySelection(token) {
      enforcer.selectionToken = token;
    },
    async shield() {
      isShieldActive = true;
    },
    async unshield() {
      isShieldActive = false;
    },
    subscribeToUsage: usageEmitter.subscribe,
    async clearAll() {
      enforcer.selectionToken = null;
      isShieldActive = false;
    },
  };
  return enforcer;
}
