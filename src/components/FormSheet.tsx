import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { columnStyle, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { TextButton } from './TextButton';

interface FormSheetProps {
  title: string;
  onCancel: () => void;
  onSave: () => void;
  /** Why Save was refused. It stays under the title while the form scrolls. */
  saveError?: string | null;
  children: ReactNode;
}

/** The content of an editor route. Cancel and Save stay above the keyboard. */
export function FormSheet({
  title,
  onCancel,
  onSave,
  saveError = null,
  children,
}: FormSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // SafeAreaView measures the sheet itself, whose top inset differs from the window's.
    <SafeAreaView edges={['top']} style={styles.sheet}>
      <View style={styles.header}>
        <View style={styles.toolbar}>
          <View style={styles.leadingAction}>
            <TextButton label="Cancel" variant="body" onPress={onCancel} />
          </View>
          <AppText variant="bodyStrong" role="heading" isCentered style={styles.title}>
            {title}
          </AppText>
          <View style={styles.trailingAction}>
            <TextButton label="Save" onPress={onSave} />
          </View>
        </View>
        <FieldError message={saveError} />
      </View>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      >
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { flex: 1, backgroundColor: colors.background },
  header: { ...columnStyle, paddingVertical: spacing.xs },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  leadingAction: { minWidth: 64, alignItems: 'flex-start' },
  trailingAction: { minWidth: 64, alignItems: 'flex-end' },
  title: { flex: 1 },
  content: { ...columnStyle, gap: spacing.sm },
}));
