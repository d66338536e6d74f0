import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { SourceLink } from '~/features/sources/SourceLink';
import { spacing } from '~/theme/tokens';

const FINDINGS = {
  'he-2020':
    'In a small trial, people who stayed off their phone for 30 minutes before bed reported falling asleep sooner.',
  'scullin-2018':
    'In a lab study, people who spent 5 minutes on a to-do list at bedtime fell asleep sooner.',
  'watson-2015': 'Experts advise adults to sleep 7 or more hours.',
};

interface ResearchNoteProps {
  sourceId: keyof typeof FINDINGS;
  isCentered?: boolean;
}

/** A research figure with the link to its source. */
export function ResearchNote({ sourceId, isCentered }: ResearchNoteProps): ReactElement {
  return (
    <View style={[styles.note, isCentered && styles.centered]}>
      <AppText variant="footnote" color="textMuted" isCentered={isCentered}>
        {FINDINGS[sourceId]}
      </AppText>
      <View>
        <SourceLink sourceId={sourceId} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', paddingHorizontal: spacing.xxs },
  centered: { alignItems: 'center' },
});
