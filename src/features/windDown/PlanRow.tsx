import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon, type IconName } from '~/components/Icon';
import { radii, sizes, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

interface PlanRowProps {
  /** A step number, or an icon. */
  marker: number | IconName;
  title: string;
  value?: string;
  accessory?: ReactNode;
}

/** One step or the proof, as a row of a ListGroup. */
export function PlanRow({ marker, title, value, accessory }: PlanRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.marker}>
        {typeof marker === 'number' ? (
          <AppText variant="footnoteStrong" color="night">
            {marker}
          </AppText>
        ) : (
          <Icon name={marker} size={15} color="night" />
        )}
      </View>
      <AppText style={styles.title}>{title}</AppText>
      {value !== undefined && (
        <AppText variant="secondary" color="textMuted" isTabular>
          {value}
        </AppText>
      )}
      {accessory}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.nightMuted,
  },
  title: { flex: 1 },
}));
