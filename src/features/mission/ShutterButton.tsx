import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '~/components/Icon';
import { PressableScale } from '~/components/PressableScale';
import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles, useTheme } from '~/theme/useTheme';

interface ShutterButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, onPress }: ShutterButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-label="Take photo"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy ? (
          <ActivityIndicator color={colors.onSkyInverse} />
        ) : (
          <Icon name="camera" size={28} color="onSkyInverse" />
        )}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    padding: spacing.xxs,
    borderWidth: 4,
    borderRadius: radii.capsule,
    borderColor: colors.onSky,
  },
  disc: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.onSky,
  },
}));
