import type { PermissionKind, PermissionStatus, PermissionStatuses } from '~/domain/permission';
import type { Permissions } from '~/services/permissions';

export interface FakePermissions extends Permissions {
  statuses: PermissionStatuses;
  /** The status that each prompt results in. */
  promptResult: 'granted' | 'denied';
  promptedKinds: PermissionKind[];
  openSettingsCount: number;
  request(kind: PermissionKind): Promise<PermissionStatus>;
}

export function buildPermissionStatuses(status: PermissionStatus): PermissionStatuses {
  return {
    camera: status,
    motion: status,
    notifications: status,
    alarms: status,
    screenTime: status,
  };
}

/** Every permission that `overrides` omits is granted. */
export function createFakePermissions(
  overrides: Partial<PermissionStatuses> = {},
): FakePermissions {
  const permissions: FakePermissions = {
    statuses: { ...buildPermissionStatuses('granted'), ...overrides },
    promptResult: 'granted',
    promptedKinds: [],
    openSettingsCount: 0,
    getStatus: async (kind) => permissions.statuses[kind],
    async request(kind) {
      if (permissions.statuses[kind] === 'undetermined') {
        permissions.promptedKinds.push(kind);
        permissions.statuses[kind] = permissions.promptResult;
      }
      return permissions.statuses[kind];
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
