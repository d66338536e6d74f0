import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '~/theme/colors';
import { radii, spacing } from '~/theme/tokens';
import { useTheme } from '~/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

interface BannerProps {
  /** What happened. */
  title: string;
  /** What it means, and what to do. */
  message: string;
  action?: { label: string; onPress: () => void };
  tone?: Tone;
  icon?: IconName;
}

export function Banner({
  title,
  message,
  action,
  tone = 'morning',
  icon = 'warning',
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { text, fill } = tones[tone];
  return (
    <View
      style={[styles.banner, action && styles.bannerWithAction, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={text} />
      <View style={styles.body}>
        <View accessible role="alert" style={styles.text}>
          <AppText variant="bodyStrong" color={text}>
            {title}
          </AppText>
          <AppText variant="secondary">{message}</AppText>
        </View>
        {action && <TextButton variant="secondaryStrong" color={text} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.list },
  bannerWithAction: { paddingBottom: spacing.xxs },
  body: { flex: 1, alignItems: 'flex-start' },
  text: { alignSelf: 'stretch', gap: spacing.xxs },
});
