import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { radii } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

/** The artwork of a prompt that reports a failure. */
export function SymbolArtwork({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Icon name={icon} size={64} color="night" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { padding: 44, borderRadius: radii.capsule, backgroundColor: colors.nightMuted },
}));
