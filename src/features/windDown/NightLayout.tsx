import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullScreenLayout } from '~/components/FullScreenLayout';
import { IconButton } from '~/components/IconButton';
import { Sky } from '~/components/Sky';
import { spacing } from '~/theme/tokens';

const NIGHT_SKY = (
  <Sky dayPhase="night" horizonY={0.83} celestialBody={{ x: 0.87, y: 0.155, radius: 18 }} />
);

interface NightLayoutProps {
  /** Shown beside the close button. */
  header?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function NightLayout({ header, onClose, children }: NightLayoutProps): ReactElement {
  return (
    <FullScreenLayout backdrop={NIGHT_SKY}>
      <View style={styles.header}>
        <IconButton icon="close" label="Close" fill="onSkyFill" onPress={onClose} />
        {header}
      </View>
      {children}
    </FullScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xxs,
    paddingRight: spacing.xs,
  },
});
