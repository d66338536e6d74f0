import type { ReactElement } from 'react';

import { Badge } from '~/components/Badge';
import { Icon } from '~/components/Icon';
import { ListRow } from '~/components/ListRow';
import type { PermissionKind, PermissionStatuses } from '~/domain/permission';
import {
  describePermission,
  getRetryLabel,
  PERMISSION_DETAILS,
  STATUS_BADGES,
} from '~/features/permissions/permissionPresentation';
import { enablePermissions } from '~/features/permissions/requestPermissions';
import { useAppContext } from '~/hooks/useAppContext';
import { tones } from '~/theme/colors';

interface PermissionRowProps {
  kind: PermissionKind;
  statuses: PermissionStatuses;
}

export function PermissionRow({ kind, statuses }: PermissionRowProps): ReactElement {
  const context = useAppContext();
  const status = statuses[kind];
  const { name, icon } = PERMISSION_DETAILS[kind];
  const statusBadge = STATUS_BADGES[status];
  const statusColor = tones[statusBadge.tone].text;
  const subtitle = describePermission(kind, statuses);
  const rowProps = { title: name, subtitle, icon, iconColor: statusColor };

  if (status === 'granted' || status === 'unavailable') {
    return (
      <ListRow
        {...rowProps}
        accessible
        aria-label={`${name}: ${subtitle}`}
        accessory={<Icon name={statusBadge.icon} size={22} color={statusColor} />}
      />
    );
  }
  const actionLabel = status === 'denied' ? getRetryLabel([kind]) : 'Allow';
  return (
    <ListRow
      {...rowProps}
      aria-label={`${name}: ${subtitle} ${actionLabel}`}
      accessory={<Badge tone="accent" label={actionLabel} />}
      onPress={() => enablePermissions(context, [kind])}
    />
  );
}
