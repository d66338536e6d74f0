import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { spacing } from '~/theme/tokens';

interface HintTextProps {
  text: string;
  detail?: string;
}

export function HintText({ text, detail }: HintTextProps): ReactElement {
  useAnnouncement(text);
  return (
    <View style={styles.hint}>
      <AppText variant="heading" isCentered>
        {text}
      </AppText>
      {detail !== undefined && (
        <AppText variant="secondary" color="onSkyMuted" isCentered>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Two lines high, so that the layout does not shift between hints.
  hint: { minHeight: 72, justifyContent: 'center', gap: spacing.xxs },
});
