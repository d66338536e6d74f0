import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { ProgressRing } from '~/components/ProgressRing';
import { ESCAPE_HOLD_SECONDS } from '~/domain/escapeUse';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import type { HoldTimer } from './useHoldTimer';

const RING_SIZE = 232;
const ANNOUNCEMENT_INTERVAL_SECONDS = 10;

interface HoldButtonProps extends HoldTimer {
  /**
   * If false, the button is dimmed but pressable, so that the caller can show a validation error.
   */
  isReady: boolean;
}

/** With VoiceOver, a double tap starts the hold and another cancels it. */
export function HoldButton({
  heldSeconds,
  startHold,
  resetHold,
  isReady,
}: HoldButtonProps): ReactElement {
  const styles = useStyles();
  const isHolding = heldSeconds !== null;
  const remainingSeconds = ESCAPE_HOLD_SECONDS - (heldSeconds ?? 0);
  const announcedSeconds =
    Math.ceil(remainingSeconds / ANNOUNCEMENT_INTERVAL_SECONDS) * ANNOUNCEMENT_INTERVAL_SECONDS;
  const color = isReady ? 'morning' : 'textMuted';
  useAnnouncement(isHolding ? `${announcedSeconds} seconds left` : null);

  return (
    <Pressable
      role="button"
      aria-label={`Hold for ${ESCAPE_HOLD_SECONDS} seconds`}
      accessibilityHint={isHolding ? 'Cancels the countdown' : 'Starts the countdown'}
      onAccessibilityTap={isHolding ? resetHold : startHold}
      onPressIn={startHold}
      onPressOut={resetHold}
      style={styles.button}
    >
      <ProgressRing
        progress={1 - remainingSeconds / ESCAPE_HOLD_SECONDS}
        size={RING_SIZE}
        strokeWidth={10}
        color="morning"
        accessibilityLabel={`${remainingSeconds} seconds left`}
      >
        <View style={[styles.disc, isReady && styles.readyDisc, isHolding && styles.pressedDisc]}>
          <AppText variant="display" color={color} isTabular>
            {remainingSeconds}
          </AppText>
          <AppText variant="overline" color={color} isCentered>
            {isHolding ? 'Seconds left' : 'Press and hold'}
          </AppText>
        </View>
      </ProgressRing>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignSelf: 'center', marginVertical: spacing.xs, userSelect: 'none' },
  disc: {
    position: 'absolute',
    inset: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceMuted,
  },
  readyDisc: { backgroundColor: colors.morningMuted },
  pressedDisc: { inset: spacing.xl },
}));
