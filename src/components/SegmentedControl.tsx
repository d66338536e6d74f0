import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '~/hooks/useServices';
import { opacities, radii, sizes, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const TRACK_PADDING = 2;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    haptics.playFeedback('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isDisabled && styles.disabled]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="secondaryStrong" color={isSelected ? 'text' : 'textMuted'} isCentered>
              {option.label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  disabled: { opacity: opacities.locked },
  selectedSegment: { backgroundColor: colors.surface },
}));
