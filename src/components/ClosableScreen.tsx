import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnStyle, spacing } from '~/theme/tokens';

import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

interface ClosableScreenProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  isScrollEnabled?: boolean;
  /** Shown at the bottom of the screen, or after `children` if they overflow it. */
  footer: ReactNode;
  children: ReactNode;
}

/** A full-screen route with a close button. Its controls stay usable with the keyboard open. */
export function ClosableScreen({
  title,
  subtitle,
  onClose,
  isScrollEnabled = true,
  footer,
  children,
}: ClosableScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        scrollEnabled={isScrollEnabled}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          action={<IconButton icon="close" label="Close" onPress={onClose} />}
        />
        {children}
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...columnStyle, flexGrow: 1, gap: spacing.sm },
  footer: { marginTop: 'auto' },
});
