import { type ReactElement, type ReactNode, useState } from 'react';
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
  /** While `isSwiped` is true the row must ignore presses: releasing a swipe is not a press. */
  children: (isSwiped: boolean) => ReactNode;
}

export function SwipeToDelete({ label, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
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
      {children(isSwiped)}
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
