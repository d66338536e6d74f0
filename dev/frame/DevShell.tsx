import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type ColorScheme, palettes } from '~/theme/colors';
import { spacing } from '~/theme/tokens';
import { ColorSchemeProvider, useSystemColorScheme } from '~/theme/useTheme';

import { PhoneScreen } from './PhoneScreen';
import { StatusIsland } from './StatusIsland';
import { ControlPanel } from '../panel/ControlPanel';

const MIN_FRAMED_WINDOW_WIDTH = 860;
const PHONE_SIZE = { width: 393, height: 852 };
const BEZEL_WIDTH = 10;
const MAX_HOME_BUTTON_PHONE_HEIGHT = 700;
const FACE_ID_INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** A phone frame beside the control panel on a wide window; the bare screen at phone size. */
export function DevShell(): ReactElement {
  const { width, height } = useWindowDimensions();
  const systemScheme = useSystemColorScheme();
  const [schemeOverride, setSchemeOverride] = useState<ColorScheme | null>(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const colorScheme = schemeOverride ?? systemScheme;
  const isFramed = width >= MIN_FRAMED_WINDOW_WIDTH;
  const insets =
    !isFramed && height <= MAX_HOME_BUTTON_PHONE_HEIGHT ? HOME_BUTTON_INSETS : FACE_ID_INSETS;

  return (
    <ColorSchemeProvider value={colorScheme}>
      <View
        style={[
          styles.window,
          isFramed && styles.framedWindow,
          { backgroundColor: palettes[colorScheme].border },
        ]}
      >
        <View testID="phone" style={isFramed ? styles.framedPhone : styles.window}>
          <PhoneScreen insets={insets} />
          <StatusIsland
            topInset={insets.top}
            onPress={isFramed ? undefined : () => setIsPanelOpen(!isPanelOpen)}
          />
        </View>
        {(isFramed || isPanelOpen) && (
          <View style={isFramed ? styles.sidePanel : styles.bottomPanel}>
            <ControlPanel
              onChangeColorScheme={setSchemeOverride}
              onClose={isFramed ? undefined : () => setIsPanelOpen(false)}
            />
          </View>
        )}
      </View>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  framedWindow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.sm,
  },
  framedPhone: {
    width: PHONE_SIZE.width + 2 * BEZEL_WIDTH,
    height: '100%',
    maxHeight: PHONE_SIZE.height + 2 * BEZEL_WIDTH,
    overflow: 'hidden',
    borderWidth: BEZEL_WIDTH,
    borderRadius: 60,
    borderColor: '#05070A',
  },
  sidePanel: { width: 380, height: '100%', maxHeight: PHONE_SIZE.height + 2 * BEZEL_WIDTH },
  bottomPanel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '50%',
    borderRadius: 24,
    boxShadow: '0 0 40px #00000066',
  },
});
