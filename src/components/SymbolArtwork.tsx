import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '~/theme/colors';
import { radii } from '~/theme/tokens';
import { useTheme } from '~/theme/useTheme';

import { Icon, type IconName } from './Icon';

/** A large symbol in a circle: the artwork of a full-screen failure. */
export function SymbolArtwork({ icon, tone }: { icon: IconName; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: colors[tones[tone].fill] }]}>
      <Icon name={icon} size={64} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 152,
    height: 152,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
});
