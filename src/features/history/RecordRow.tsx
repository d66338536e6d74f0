import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { spacing } from '~/theme/tokens';

import { OUTCOME_MARK_SIZE } from './OutcomeMark';

interface RecordRowProps {
  symbol: ReactNode;
  title: string;
  detail: string;
}

/** One record in a day's details. */
export function RecordRow({ symbol, title, detail }: RecordRowProps): ReactElement {
  return (
    <View accessible aria-label={`${title}. ${detail}`} style={styles.row}>
      <View style={styles.symbol}>{symbol}</View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  symbol: { width: OUTCOME_MARK_SIZE, height: 40, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1, gap: 2 },
});
