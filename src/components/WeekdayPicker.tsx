import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getWeekdayInitial, getWeekdayName, listWeekdays } from '~/domain/weekdays';
import { useServices } from '~/hooks/useServices';
import { radii, sizes } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface WeekdayPickerProps {
  weekdays: readonly number[];
  firstWeekday: number;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  weekdays,
  firstWeekday,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function toggleWeekday(weekday: number): void {
    haptics.playFeedback('selection');
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter((selected) => selected !== weekday)
        : [...weekdays, weekday].sort(),
    );
  }

  return (
    <View style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <PressableScale
            key={weekday}
            role="checkbox"
            aria-label={getWeekdayName(weekday)}
            aria-checked={isSelected}

            onPress={() => toggleWeekday(weekday)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText variant="secondaryStrong" color={isSelected ? 'onAccent' : 'textMuted'}>
              {getWeekdayInitial(weekday)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.surfaceMuted,
  },
  selectedDay: { backgroundColor: colors.accent },
}));
