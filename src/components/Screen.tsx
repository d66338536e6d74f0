import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnStyle, spacing } from '~/theme/tokens';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** A scrolling tab or pushed screen with a large title. */
export function Screen({
  children,
  onBack,
  ...headerProps
}: ScreenFrameProps & ScreenHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  // On a tab screen, the tab bar covers the bottom inset.
  const paddingBottom = spacing.xl + (onBack ? insets.bottom : 0);
  return (
    <ScreenFrame onBack={onBack}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <ScreenHeader {...headerProps} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...columnStyle, gap: spacing.sm },
});
