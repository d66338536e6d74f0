import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/AppText';
import { spacing } from '~/theme/tokens';

interface PanelSectionProps {
  title: string;
  status?: string;
  /** Laid out in a wrapping row; usually PanelButtons. */
  children: ReactNode;
}

export function PanelSection({ title, status, children }: PanelSectionProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <View style={styles.header}>
        <AppText variant="overline" color="textMuted">
          {title}
        </AppText>
        {status !== undefined && (
          <AppText variant="footnote" isTabular>
            {status}
          </AppText>
        )}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
