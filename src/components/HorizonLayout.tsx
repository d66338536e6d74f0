import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { skies } from '~/theme/skies';
import { columnStyle, spacing } from '~/theme/tokens';
import { ColorSchemeProvider } from '~/theme/useTheme';

import { Sky } from './Sky';

const HORIZON_Y = 0.88;

interface HorizonLayoutProps extends Omit<ComponentProps<typeof Sky>, 'horizonY'> {
  /** Shown in the sky, from its top. */
  skyContent?: ReactNode;
  /** Shown on the ground, at the bottom of the screen. */
  children: ReactNode;
}

/**
 * An always-dark screen whose horizon sits just above `children` at any screen or text size. The
 * coordinates of `celestialBody` are fractions of the area above `children`.
 */
export function HorizonLayout({
  dayPhase,
  celestialBody,
  skyContent,
  children,
}: HorizonLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeProvider value="dark">
      <StatusBar style="light" />
      <ScrollView
        bounces={false}
        style={{ backgroundColor: skies[dayPhase].nearHill }}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.sky, { paddingTop: insets.top }]}>
          <Sky dayPhase={dayPhase} horizonY={HORIZON_Y} celestialBody={celestialBody} />
          <View style={styles.column}>{skyContent}</View>
        </View>
        <View style={[styles.column, styles.ground, { paddingBottom: insets.bottom + spacing.md }]}>
          {children}
        </View>
      </ScrollView>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sky: { flexGrow: 1, minHeight: 280, paddingBottom: 160 },
  column: { ...columnStyle, paddingHorizontal: spacing.xl },
  ground: { gap: spacing.lg },
});
