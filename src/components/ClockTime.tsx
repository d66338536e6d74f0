import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ClockTimeParts } from '~/domain/timeFormat';
import type { ColorRole } from '~/theme/colors';

import { AppText } from './AppText';

interface ClockTimeProps {
  parts: ClockTimeParts;
  variant: 'display' | 'displaySmall';
  color: ColorRole;
}

/** A time in large numerals, with a small AM or PM. */
export function ClockTime({ parts, variant, color }: ClockTimeProps): ReactElement {
  return (
    <AppText variant={variant} color={color}>
      {parts.digits}
      {parts.period !== null && (
        <AppText
          color={color}
          style={variant === 'display' && styles.largePeriod}
        >{` ${parts.period}`}</AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  largePeriod: { fontSize: 22 },
});
