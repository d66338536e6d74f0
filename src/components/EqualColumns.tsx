import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '~/hooks/useIsLargeText';
import { spacing } from '~/theme/tokens';

interface EqualColumnsProps {
  children: ReactNode;
  gap?: number;
}

/** Gives each child an equal share of the row, and stacks them at large text sizes. */
export function EqualColumns({ children, gap = spacing.sm }: EqualColumnsProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[{ gap }, !isLargeText && styles.row]}>
      {Children.map(children, (child) => (
        <View style={!isLargeText && styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
