import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { TorchButton } from '~/components/TorchButton';
import { useDeviceViews } from '~/hooks/useDeviceViews';
import type { CodeScannerProps } from '~/services/deviceViews';
import { sizes } from '~/theme/tokens';
import { createThemedStyles, useTheme } from '~/theme/useTheme';

const VIEWFINDER_SIZE = 240;
const CORNERS_PATH =
  'M18 62V42q0-24 24-24h20M178 18h20q24 0 24 24v20M222 178v20q0 24-24 24h-20M62 222H42q-24 0-24-24v-20';

/** The scanner in a small window, so that the rest of the screen stays dark. */
export function CodeViewfinder(scannerProps: Omit<CodeScannerProps, 'isTorchOn'>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { CodeScanner } = useDeviceViews();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View style={styles.viewfinder}>
      <View style={styles.preview}>
        <CodeScanner isTorchOn={isTorchOn} {...scannerProps} />
        <Svg
          width={VIEWFINDER_SIZE}
          height={VIEWFINDER_SIZE}
          aria-hidden
          style={StyleSheet.absoluteFill}
        >
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.onSky}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: { alignItems: 'center' },
  preview: {
    width: VIEWFINDER_SIZE,
    height: VIEWFINDER_SIZE,
    marginBottom: -sizes.control / 2,
    borderRadius: 40,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
