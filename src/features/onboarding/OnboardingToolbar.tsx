import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { IconButton } from '~/components/IconButton';
import { TextButton } from '~/components/TextButton';
import { spacing } from '~/theme/tokens';

interface OnboardingToolbarProps {
  /** If absent, the app's name replaces the back button. */
  onBack?: () => void;
  onSkip?: () => void;
}

export function OnboardingToolbar({ onBack, onSkip }: OnboardingToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      {onBack ? (
        <IconButton
          icon="chevron-back"
          label="Back"
          color="onSky"
          fill="onSkyFill"
          onPress={onBack}
        />
      ) : (
        <AppText variant="bodyStrong" color="onSky">
          Daymark
        </AppText>
      )}
      {onSkip && <TextButton label="Skip" variant="body" color="onSky" onPress={onSkip} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xxs,
  },
});
