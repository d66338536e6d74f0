import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

/** Groups rows on one surface, with a separator between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separatedRow}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    overflow: 'hidden',
    borderRadius: radii.list,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  separatedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
