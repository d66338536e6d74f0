import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import type { PermissionKind, PermissionStatuses } from '~/domain/permission';
import {
  describePermission,
  PERMISSION_DETAILS,
  STATUS_BADGES,
} from '~/features/permissions/permissionPresentation';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { spacing } from '~/theme/tokens';

interface PermissionResultProps {
  kind: PermissionKind;
  statuses: PermissionStatuses;
}

export function PermissionResult({ kind, statuses }: PermissionResultProps): ReactElement {
  const status = statuses[kind];
  const { name } = PERMISSION_DETAILS[kind];
  const isGranted = status === 'granted';
  const message = isGranted ? `${name} allowed` : `${name}: ${describePermission(kind, statuses)}`;
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name={STATUS_BADGES[status].icon} size={22} color={isGranted ? 'accent' : 'sunlight'} />
      <AppText variant="secondaryStrong" color="onSky" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
