import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { spacing } from '~/theme/tokens';

export interface PromptText {
  title: string;
  message: string;
}

interface NightPromptProps extends PromptText {
  artwork: ReactNode;
  overline?: string;
  /** The button that resolves a failure, directly under the message. */
  recoveryAction?: ReactNode;
  /** The actions, at the bottom of the screen. */
  children?: ReactNode;
}

/** One instruction under its artwork. Fills a NightLayout. */
export function NightPrompt({
  artwork,
  overline,
  title,
  message,
  recoveryAction,
  children,
}: NightPromptProps): ReactElement {
  useAnnouncement(title);
  return (
    <>
      <View style={styles.prompt}>
        {artwork}
        <View style={styles.text}>
          {overline !== undefined && (
            <AppText variant="overline" color="night" isCentered>
              {overline}
            </AppText>
          )}
          <AppText variant="heading" role="heading" isCentered>
            {title}
          </AppText>
          <AppText variant="secondary" color="onSkyMuted" isCentered>
            {message}
          </AppText>
        </View>
        {recoveryAction}
      </View>
      <View style={styles.actions}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 2,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xl,
    paddingTop: spacing.md,
  },
  // The minimum heights keep the artwork still when the text or the actions change.
  text: { minHeight: 96, alignSelf: 'stretch', gap: spacing.xs, paddingHorizontal: spacing.md },
  actions: {
    flexGrow: 2,
    minHeight: 88,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
