import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '~/components/Badge';
import type { WindDownRun } from '~/domain/windDownRun';
import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

/** One segment per step and one for the proof, with a badge if the run is practice. */
export function RunProgress({ run }: { run: WindDownRun }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={styles.track}>
        {Array.from({ length: run.steps.length + 1 }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index <= run.stepIndex && styles.reachedSegment]}
          />
        ))}
      </View>
      {run.nightDate === null && <Badge label="Practice" tone="night" icon="school" />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flex: 1, flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: spacing.xxs,
    borderRadius: radii.capsule,
    backgroundColor: colors.onSkyFill,
  },
  reachedSegment: { backgroundColor: colors.night },
}));
