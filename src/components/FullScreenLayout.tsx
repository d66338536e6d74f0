import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palettes } from '~/theme/colors';
import { columnStyle, spacing } from '~/theme/tokens';
import { ColorSchemeProvider } from '~/theme/useTheme';

interface FullScreenLayoutProps {
  /** Fills the screen behind the content: a Sky or a camera. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** An always-dark screen. Its content column fills the safe area, and scrolls if it overflows. */
export function FullScreenLayout({ backdrop, children }: FullScreenLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeProvider value="dark">
      <StatusBar style="light" />
      <View style={styles.screen}>
        <View style={StyleSheet.absoluteFill}>{backdrop}</View>
        <ScrollView
          alwaysBounceVertical={false}
          style={{ marginTop: insets.top }}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {children}
        </ScrollView>
      </View>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.background },
  content: { ...columnStyle, flexGrow: 1 },
});
