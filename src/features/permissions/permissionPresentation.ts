import type { IconName } from '~/components/Icon';
import type { PermissionKind, PermissionStatus, PermissionStatuses } from '~/domain/permission';
import { HOLD_SECONDS } from '~/features/mission/exerciseSession';
import type { Tone } from '~/theme/colors';

interface PermissionDetails {
  name: string;
  icon: IconName;
  purpose: string;
  /** The app's behaviour while the permission is missing. */
  limitation: string;
}

export const PERMISSION_DETAILS: Record<PermissionKind, PermissionDetails> = {
  camera: {
    name: 'Camera',
    icon: 'camera',
    purpose: 'Sees your missions.',
    limitation: 'Missions can’t start.',
  },
  motion: {
    name: 'Motion',
    icon: 'pulse',
    purpose: 'Counts your reps.',
    limitation: `Exercises become a ${HOLD_SECONDS}-second hold.`,
  },
  notifications: {
    name: 'Notifications',
    icon: 'notifications',
    purpose: 'Reminds you to wind down.',
    limitation: 'You get no wind-down reminder.',
  },
  alarms: {
    name: 'System alarms',
    icon: 'alarm',
    purpose: 'Rings in silent mode.',
    limitation: 'Alarms can’t ring in silent mode.',
  },
  screenTime: {
    name: 'Screen Time',
    icon: 'shield',
    purpose: 'Shields the apps you choose.',
    limitation: 'Blocks aren’t enforced.',
  },
};

export const STATUS_BADGES: Record<
  PermissionStatus,
  { label: string; icon: IconName; tone: Tone }
> = {
  granted: { label: 'Allowed', icon: 'checkmark-circle', tone: 'accent' },
  denied: { label: 'Not allowed', icon: 'close-circle', tone: 'morning' },
  undetermined: { label: 'Not asked yet', icon: 'help-circle', tone: 'neutral' },
  unavailable: { label: 'Not on this iPhone', icon: 'remove-circle', tone: 'neutral' },
};

function describeEffect(kind: PermissionKind, statuses: PermissionStatuses): string {
  const { purpose, limitation } = PERMISSION_DETAILS[kind];
  if (statuses[kind] === 'granted') return purpose;
  // iOS delivers accelerometer samples until the motion permission is denied.
  if (kind === 'motion' && statuses.motion === 'undetermined') return purpose;
  if (kind === 'alarms' && statuses.notifications !== 'granted') {
    return 'Alarms can’t ring while Daymark is closed.';
  }
  return limitation;
}

/** Returns the status of `kind`, followed by its effect on the app. */
export function describePermission(kind: PermissionKind, statuses: PermissionStatuses): string {
  return `${STATUS_BADGES[statuses[kind]].label}. ${describeEffect(kind, statuses)}`;
}

/** Names what enablePermissions does for denied `kinds`. Only Screen Time prompts again. */
export function getRetryLabel(kinds: readonly PermissionKind[]): string {
  return kinds.includes('screenTime') ? 'Ask again' : 'Open Settings';
}
