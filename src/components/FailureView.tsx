import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { columnStyle, spacing } from '~/theme/tokens';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenFrame } from './ScreenFrame';

interface FailureViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Replaces the whole app when it cannot run. */
export function FailureView({ title, message, onRetry }: FailureViewProps): ReactElement {
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState dayPhase="night" title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    ...columnStyle,
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: 2 * spacing.xxl,
  },
});
