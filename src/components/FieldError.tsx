import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { spacing } from '~/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={16} color="error" />
      <AppText variant="footnoteStrong" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flexShrink: 1 },
});
