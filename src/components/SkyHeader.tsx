import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayPhase } from '~/theme/skies';
import { spacing } from '~/theme/tokens';

import { AppText } from './AppText';
import { Sky } from './Sky';

interface SkyHeaderProps {
  dayPhase: DayPhase;
  title: string;
}

/** A section title over the sky of `dayPhase`. Use it as the first row of a ListGroup. */
export function SkyHeader({ dayPhase, title }: SkyHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Sky
        dayPhase={dayPhase}
        hasStars={false}
        horizonY={0.78}
        celestialBody={{ x: 0.84, y: dayPhase === 'morning' ? 0.72 : 0.38, radius: 16 }}
      />
      <AppText variant="cardTitle" color="onSky" role="heading">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: 48, paddingHorizontal: spacing.md },
});
