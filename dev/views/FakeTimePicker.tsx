import type { ReactElement } from 'react';
import { View } from 'react-native';
import { parseTimeOfDay } from '~/domain/time';
import { useAppStore } from '~/hooks/useAppStore';
import type { TimePickerProps } from '~/services/deviceViews';
import { radii } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { ROW_HEIGHT, WheelColumn } from './WheelColumn';

const MINUTES = Array.from({ length: 60 }, (_, minute) => String(minute).padStart(2, '0'));
const HOURS_24 = MINUTES.slice(0, 24);
const HOURS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const PERIODS = ['AM', 'PM'];

export function FakeTimePicker({
  value,
  onChange,
  accessibilityLabel,
}: TimePickerProps): ReactElement {
  const styles = useStyles();
  const { is24HourClock } = useAppStore((state) => state.localeSettings);
  const { hour, minute } = parseTimeOfDay(value);
  const hours = is24HourClock ? HOURS_24 : HOURS_12;
  const hourIndex = hour % hours.length;

  function changeTime(nextHour: number, nextMinute: number): void {
    onChange(`${HOURS_24[nextHour]}:${MINUTES[nextMinute]}`);
  }

  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.picker}>
      <View style={styles.selection} />
      <WheelColumn
        label="Hour"
        options={hours}
        isCyclic
        selectedIndex={hourIndex}
        onSelect={(index) => changeTime(hour - hourIndex + index, minute)}
      />
      <WheelColumn
        label="Minute"
        options={MINUTES}
        isCyclic
        selectedIndex={minute}
        onSelect={(index) => changeTime(hour, index)}
      />
      {!is24HourClock && (
        <WheelColumn
          label="AM or PM"
          options={PERIODS}
          selectedIndex={hour < 12 ? 0 : 1}
          onSelect={(index) => changeTime(hourIndex + 12 * index, minute)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT + 4,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
