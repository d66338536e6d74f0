import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { TextButton } from '~/components/TextButton';
import { spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { usePolledDevice } from '../device/device';

export function FakeConfirmDialog(): ReactElement | null {
  const styles = useStyles();
  const { confirmDialog } = usePolledDevice(50).services;
  const request = confirmDialog.openRequest;
  if (request === null) return null;
  return (
    <View style={styles.backdrop}>
      <View role="alertdialog" style={styles.dialog}>
        <AppText variant="bodyStrong">{request.title}</AppText>
        <AppText variant="secondary" color="textMuted" style={styles.message}>
          {request.message}
        </AppText>
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'destructive' : 'primary'}
          onPress={() => confirmDialog.closeDialog(true)}
        />
        <TextButton
          label={request.cancelLabel}
          color="text"
          onPress={() => confirmDialog.closeDialog(false)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000080',
  },
  dialog: {
    width: 300,
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: 32,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: spacing.xs },
}));
