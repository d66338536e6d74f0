import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { PressableScale } from '~/components/PressableScale';
import { tones } from '~/theme/colors';
import { radii, spacing } from '~/theme/tokens';
import { useTheme } from '~/theme/useTheme';

import type { PickerItem } from '../sampleData/sampleApps';

const TONE_BY_STATE = { Open: tones.accent, Shielded: tones.night, Free: tones.neutral };

interface FakeAppButtonProps extends PickerItem {
  /** `Free` is an app outside the selection. */
  state: keyof typeof TONE_BY_STATE;
  onPress: () => void;
}

export function FakeAppButton({ name, icon, state, onPress }: FakeAppButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = TONE_BY_STATE[state];
  return (
    <PressableScale
      aria-label={`${name}, ${state.toLowerCase()}`}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill] }]}
    >
      <Icon name={state === 'Shielded' ? 'lock-closed' : icon} size={22} color={text} />
      <AppText variant="footnoteStrong">{name}</AppText>
      <AppText variant="footnote" color={text}>
        {state}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexBasis: '22%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
