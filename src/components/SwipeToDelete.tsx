import type { ReactElement, ReactNode } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface SwipeToDeleteProps {
  /** The accessible name of the revealed button. */
  label: string;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ label, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, swipeable) => (
        <PressableScale
          aria-label={label}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={styles.action}
        >
          <Icon name="trash" size={22} color="onAccent" />
          <AppText variant="footnoteStrong" color="onAccent">
            Delete
          </AppText>
        </PressableScale>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'visible' },
  action: {
    width: 92,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    marginLeft: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
}));
