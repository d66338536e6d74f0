import type { Alarm, RefusalReason } from '~/domain/alarm';
import type { PermissionKind, PermissionStatuses } from '~/domain/permission';

export interface AlarmIssue {
  title: string;
  message: string;
  actionLabel: string;
  /** The permissions that resolve the issue. If empty, the action retries scheduling. */
  permissionKinds: PermissionKind[];
}

const REFUSAL_ISSUES: Record<RefusalReason, Omit<AlarmIssue, 'title'>> = {
  permissionMissing: {
    message: 'Daymark can’t ring while it’s closed until you allow alarms or notifications.',
    actionLabel: 'Allow alarms',
    permissionKinds: ['alarms', 'notifications'],
  },
  limitReached: {
    message: 'Your iPhone has no room for more. Turn off another alarm, or choose fewer days.',
    actionLabel: 'Try again',
    permissionKinds: [],
  },
  systemError: {
    message: 'iOS didn’t accept the request. Daymark tries again each time you open it.',
    actionLabel: 'Try again',
    permissionKinds: [],
  },
};

const CAMERA_ISSUE: AlarmIssue = {
  title: 'Missions need the camera',
  message: 'Without it, you won’t be able to start the mission that stops your alarm.',
  actionLabel: 'Allow camera',
  permissionKinds: ['camera'],
};

export function getRefusalIssue(reason: RefusalReason, alarmCount: number): AlarmIssue {
  const title =
    alarmCount === 1 ? 'An alarm isn’t scheduled' : `${alarmCount} alarms aren’t scheduled`;
  return { title, ...REFUSAL_ISSUES[reason] };
}

/** Lists each reason that an enabled alarm would not ring, or its mission would not start. */
export function listAlarmIssues(
  alarms: readonly Alarm[],
  permissions: PermissionStatuses | null,
): AlarmIssue[] {
  const enabledAlarms = alarms.filter((alarm) => alarm.enabled);
  const reasons = enabledAlarms.flatMap((alarm) => alarm.refusalReason ?? []);
  const issues = [...new Set(reasons)].map((reason) =>
    getRefusalIssue(reason, reasons.filter((other) => other === reason).length),
  );
  const isCameraMissing = permissions !== null && permissions.camera !== 'granted';
  return enabledAlarms.length > 0 && isCameraMissing ? [...issues, CAMERA_ISSUE] : issues;
}
