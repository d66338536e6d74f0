import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '~/theme/tokens';

import { AppText } from './AppText';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Usually an IconButton. */
  action?: ReactNode;
}

export function ScreenHeader({ title, subtitle, action }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingTop: spacing.xxs,
  },
  titles: { flex: 1 },
});
