import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '~/theme/colors';
import { sizes } from '~/theme/tokens';
import type { TextVariant } from '~/theme/typography';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorRole;
  variant?: TextVariant;
}

export function TextButton({
  label,
  onPress,
  color = 'accent',
  variant = 'bodyStrong',
}: TextButtonProps): ReactElement {
  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={styles.button}>
      <AppText variant={variant} color={color}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
