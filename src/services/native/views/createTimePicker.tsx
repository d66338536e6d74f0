import type NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getRecordedTime } from '~/domain/time';
import type { TimePickerProps } from '~/services/deviceViews';

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

/** The wheel runs in UTC on a fixed date, so no time zone rule can skip or shift a time. */
export function createTimePicker(
  DateTimePicker: typeof NativeDateTimePicker,
): ComponentType<TimePickerProps> {
  return function TimePicker(props: TimePickerProps): ReactElement {
    const { value, onChange, colorScheme, accessibilityLabel } = props;
    return (
      <DateTimePicker
        mode="time"
        display="spinner"
        timeZoneName="UTC"
        value={new Date(`2001-01-01T${value}:00Z`)}
        onValueChange={(_event, date) => onChange(getRecordedTime(date.toISOString()))}
        themeVariant={colorScheme}
        accessibilityLabel={accessibilityLabel}
        style={styles.picker}
      />
    );
  };
}
