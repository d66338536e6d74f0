import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { spacing } from '~/theme/tokens';

import { AppText } from './AppText';

interface ResultHeadlineProps {
  title: string;
  value: string;
  unit: string;
}

/** The large figure in the sky of a completion screen. */
export function ResultHeadline({ title, value, unit }: ResultHeadlineProps): ReactElement {
  const summary = `${title}. ${value} ${unit}`;
  useAnnouncement(summary);
  return (
    <View accessible role="heading" aria-label={summary} style={styles.headline}>
      <AppText variant="heading" color="onSky" isCentered>
        {title}
      </AppText>
      <AppText
        variant="displayLarge"
        allowFontScaling={false}
        color="onSky"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
      <AppText variant="cardTitle" color="onSky" isCentered>
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingTop: spacing.xxl },
});
