import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnStyle, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { IconButton } from './IconButton';

export interface ScreenFrameProps {
  children: ReactNode;
  /** Set on a pushed screen; shows a back button above the content. */
  onBack?: () => void;
}

/** The background and top inset of a screen. Use it directly around a virtualized list. */
export function ScreenFrame({ children, onBack }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      {onBack && (
        <View style={styles.backBar}>
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  backBar: { ...columnStyle, paddingVertical: spacing.xxs },
}));
