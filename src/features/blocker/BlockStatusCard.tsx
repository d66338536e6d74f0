import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Badge } from '~/components/Badge';
import { Card } from '~/components/Card';
import { ProgressRing } from '~/components/ProgressRing';
import { useIsLargeText } from '~/hooks/useIsLargeText';
import { tones } from '~/theme/colors';
import { spacing } from '~/theme/tokens';

import { type BlockStatus, presentStatusBadge, presentStatusRing } from './blockStatusPresentation';

interface BlockStatusCardProps {
  status: BlockStatus;
  /** Shown under the badge. */
  children?: ReactNode;
}

export function BlockStatusCard({ status, children }: BlockStatusCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { value, caption, progress } = presentStatusRing(status);
  const badge = presentStatusBadge(status);
  return (
    <Card style={styles.card}>
      <ProgressRing
        progress={progress}
        size={isLargeText ? 288 : 216}
        strokeWidth={12}
        color={tones[badge.tone].text}
        accessibilityLabel={`${value}, ${caption}`}
      >
        <View style={styles.ringContent}>
          <AppText
            variant="displaySmall"
            isTabular
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
          <AppText variant="overline" color="textMuted" isCentered>
            {caption}
          </AppText>
        </View>
      </ProgressRing>
      <View style={styles.badge}>
        <Badge {...badge} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.lg },
  ringContent: { alignSelf: 'stretch', paddingHorizontal: spacing.md },
  badge: { alignItems: 'center' },
});
