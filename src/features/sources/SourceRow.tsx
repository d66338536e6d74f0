import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { PressableScale } from '~/components/PressableScale';
import { formatCitation, type Source } from '~/domain/source';
import { spacing } from '~/theme/tokens';

import { formatByline } from './sourcePresentation';

interface SourceRowProps {
  source: Source;
  onPress: () => void;
}

export function SourceRow({ source, onPress }: SourceRowProps): ReactElement {
  return (
    <PressableScale
      aria-label={`${source.claim} ${source.title}. ${formatCitation(source)}`}
      onPress={onPress}
      style={styles.row}
    >
      <AppText>{source.claim}</AppText>
      <View style={styles.footer}>
        <View style={styles.reference}>
          <AppText variant="footnoteStrong" color="accent">
            {source.title}
          </AppText>
          <AppText variant="footnote" color="textMuted">
            {formatByline(source)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={17} color="textMuted" />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reference: { flex: 1, gap: 2 },
});
