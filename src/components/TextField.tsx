import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { radii, sizes, spacing } from '~/theme/tokens';
import { MAX_TEXT_SCALE, textVariants } from '~/theme/typography';
import { createThemedStyles, useTheme } from '~/theme/useTheme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  error: string | null;
  /** `row` is a row of a ListGroup. `box` has its label above an outlined input. */
  layout?: 'box' | 'row';
}

/** Never truncates its input: text past a limit stays, and `error` explains the limit. */
export function TextField({
  label,
  error,
  layout = 'box',
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const isRow = layout === 'row';
  return (
    <View
      style={[
        styles.field,
        isRow && styles.rowField,
        isRow && error !== null && styles.rowWithError,
      ]}
    >
      <View style={isRow ? styles.row : styles.field}>
        <AppText
          variant={isRow ? 'body' : 'overline'}
          color={isRow ? 'text' : 'textMuted'}
          aria-hidden
        >
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.textMuted}
          returnKeyType="done"
          selectionColor={colors.accent}
          submitBehavior="blurAndSubmit"
          style={[
            styles.input,
            isRow ? styles.rowInput : styles.boxInput,
            inputProps.multiline && styles.multilineInput,
            error !== null && styles.invalidInput,
          ]}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  rowField: { gap: 0, paddingHorizontal: spacing.md },
  rowWithError: { paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  input: { ...textVariants.body, minHeight: sizes.control, color: colors.text },
  rowInput: { flex: 1, minWidth: 0, textAlign: 'right' },
  boxInput: {
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  multilineInput: { minHeight: 92 },
  invalidInput: { borderColor: colors.error },
}));
