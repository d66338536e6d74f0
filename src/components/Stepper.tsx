import type { ReactElement } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { parseWholeNumber } from '~/domain/text';
import { useServices } from '~/hooks/useServices';
import { sizes, spacing } from '~/theme/tokens';
import { MAX_NUMERAL_SCALE, textVariants } from '~/theme/typography';
import { createThemedStyles, useTheme } from '~/theme/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

const DIGIT_WIDTH = 31;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StepperProps {
  /** The accessible name of the input. */
  label: string;
  unit: string;
  /** The text as typed. The buttons keep it within `min` and `max`; the caller validates typing. */
  text: string;
  onChangeText: (text: string) => void;
  min: number;
  max: number;
  step?: number;
  error: string | null;
}

/** A card with a number that can be stepped or typed. */
export function Stepper({
  label,
  unit,
  text,
  onChangeText,
  min,
  max,
  step = 1,
  error,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { haptics } = useServices();
  const numeralScale = Math.min(useWindowDimensions().fontScale, MAX_NUMERAL_SCALE);
  const value = parseWholeNumber(text);

  function adjustValue(delta: number): void {
    const nextValue = value === null ? min : Math.min(max, Math.max(min, value + delta));
    haptics.playFeedback(nextValue === value ? 'warning' : 'selection');
    onChangeText(String(nextValue));
  }

  return (
    <Card style={styles.card}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={`Adjust ${label.toLowerCase()}`}
        aria-valuetext={`${text} ${unit}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          adjustValue(nativeEvent.actionName === 'increment' ? step : -step)
        }
        style={styles.row}
      >
        <IconButton
          icon="remove"
          label={`Fewer ${unit}`}
          size={sizes.control}
          onPress={() => adjustValue(-step)}
        />
        <View style={styles.value}>
          <TextInput
            aria-label={label}
            inputMode="numeric"
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={MAX_NUMERAL_SCALE}
            returnKeyType="done"
            selectionColor={colors.accent}
            selectTextOnFocus
            value={text}
            onChangeText={onChangeText}
            style={[
              styles.input,
              { width: text.length * DIGIT_WIDTH * numeralScale + spacing.xxs },
            ]}
          />
          <AppText variant="secondary" color="textMuted" style={styles.unit}>
            {unit}
          </AppText>
        </View>
        <IconButton
          icon="add"
          label={`More ${unit}`}
          size={sizes.control}
          onPress={() => adjustValue(step)}
        />
      </View>
      {(value === min || value === max) && (
        <AppText
          variant="footnote"
          color="textMuted"
        >{`${value} is the ${value === min ? 'minimum' : 'maximum'}`}</AppText>
      )}
      <FieldError message={error} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center' },
  input: {
    ...textVariants.displaySmall,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
  },
  unit: { paddingBottom: spacing.xs },
}));
