import type { ReactElement, ReactNode } from 'react';

import { useIsLargeText } from '~/hooks/useIsLargeText';
import { useServices } from '~/hooks/useServices';
import type { ColorRole } from '~/theme/colors';
import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface ChoiceTileProps {
  label: string;
  renderGlyph: (color: ColorRole) => ReactNode;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a single choice. Lay the options out with EqualColumns. */
export function ChoiceTile({
  label,
  renderGlyph,
  isSelected,
  onSelect,
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const color = isSelected ? 'accent' : 'textMuted';

  function handlePress(): void {
    haptics.playFeedback('selection');
    onSelect();
  }

  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.tile, isLargeText && styles.wideTile, isSelected && styles.selectedTile]}
    >
      {renderGlyph(color)}
      <AppText variant="footnoteStrong" color={color} isCentered>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.list,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideTile: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
}));
