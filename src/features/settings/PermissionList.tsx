import { type ReactElement, useState } from 'react';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { PERMISSION_KINDS } from '~/domain/permission';
import { formatLocalTime } from '~/domain/timeFormat';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';

import { PermissionRow } from './PermissionRow';

export function PermissionList(): ReactElement {
  const context = useAppContext();
  const permissions = useAppStore((state) => state.permissions);
  const hasReadFailed = useAppStore((state) => state.stepErrors.permissions !== undefined);
  const { is24HourClock } = useAppStore((state) => state.localeSettings);
  const [checkedAt, setCheckedAt] = useState<Date | null>(null);

  async function recheckPermissions(): Promise<void> {
    await reconcileState(context);
    setCheckedAt(context.services.clock.getNow());
  }

  function formatCheckResult(): string | undefined {
    if (hasReadFailed) return 'The last check failed.';
    if (checkedAt === null) return undefined;
    return `Checked at ${formatLocalTime(checkedAt, is24HourClock)}.`;
  }

  return (
    <ListGroup>
      {permissions !== null &&
        PERMISSION_KINDS.map((kind) => (
          <PermissionRow key={kind} kind={kind} statuses={permissions} />
        ))}
      <ListRow
        icon="refresh"
        title="Re-check permissions"
        subtitle={formatCheckResult()}
        accessory={false}
        onPress={recheckPermissions}
      />
    </ListGroup>
  );
}
