import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '~/theme/tokens';

import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="overline" color="textMuted" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs },
});
